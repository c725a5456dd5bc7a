import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { RecordCardData } from '@/domain/chat/cards';
import type { CardState } from '@/domain/chat/cardState';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import type { Tone } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export interface CardStatusTexts {
  /** Replaces "Saved". */
  savedText?: string;
  /** What an update changed, as it was before. */
  previousValue?: string;
  /** A second line, hidden once the record is removed. */
  note?: string;
}

const SETTLED_TEXT_KEYS: Partial<
  Record<RecordCardData['outcome'], 'cards.superseded' | 'cards.kept'>
> = { updated: 'cards.superseded', delete_requested: 'cards.kept' };

interface Status {
  text: string;
  icon?: IconName;
  iconTone?: Tone;
}

interface CardStatusProps extends CardStatusTexts {
  card: RecordCardData;
  record: { id: string };
  state: CardState;
}

export function CardStatus(props: CardStatusProps) {
  const { card, savedText, previousValue, note } = props;
  const { t } = useTranslation();
  const syncState = useRecordSyncState(props.record.id);
  const statusesByState: Record<CardState, Status> = {
    saved: savedText
      ? { text: savedText }
      : { text: t('entries.saved'), icon: 'check-circle', iconTone: 'success' },
    updated: previousValue
      ? { text: t('cards.updatedFrom', { value: previousValue }) }
      : {
          text: t(card.previousValues?.isDraft ? 'cards.confirmed' : 'cards.updated'),
          icon: 'check-circle',
          iconTone: 'success',
        },
    settled: { text: t(SETTLED_TEXT_KEYS[card.outcome] ?? 'cards.unchanged') },
    draft: { text: t(card.missingField ? 'cards.assumed' : 'entries.draft') },
    deleteRequested: {
      text: t('cards.deleteQuestion'),
      icon: 'trash-can-outline',
      iconTone: 'danger',
    },
    removed: { text: t('entries.removed'), icon: 'close-circle-outline' },
  };
  const status: Status =
    syncState === 'synced' || props.state === 'removed'
      ? statusesByState[props.state]
      : { text: t(`sync.states.${syncState}`), icon: 'cloud-off-outline' };

  return (
    <Column style={styles.status}>
      <Row gap="xs">
        {status.icon && <Icon name={status.icon} size="xs" tone={status.iconTone ?? 'textMuted'} />}
        <Text variant="caption" tone="textMuted" style={styles.text}>
          {status.text}
        </Text>
      </Row>
      {note !== undefined && props.state !== 'removed' && (
        <Text variant="caption" tone="textMuted">
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, paddingVertical: spacing.sm },
  text: { flexShrink: 1 },
});
