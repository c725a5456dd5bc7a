import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import type { Tone } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import type { CardState } from './cardState';

export interface CardStatusTexts {
  /** Replaces "Saved". */
  savedText?: string;
  /** What an update changed, as it was before. */
  previousValue?: string;
  /** A second line, hidden once the record is removed. */
  note?: string;
}

interface Status {
  text: string;
  icon?: IconName;
  iconTone?: Tone;
}

export function CardStatus(props: CardStatusTexts & { state: CardState; recordId: string }) {
  const { savedText, previousValue, note } = props;
  const { t } = useTranslation();
  const syncState = useRecordSyncState(props.recordId);
  const statusesByState: Record<CardState, Status> = {
    saved: savedText
      ? { text: savedText }
      : { text: t('entries.saved'), icon: 'check-circle', iconTone: 'success' },
    updated: {
      text: previousValue ? t('cards.updatedFrom', { value: previousValue }) : t('cards.updated'),
      icon: 'history',
    },
    draft: { text: t('entries.draft') },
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
