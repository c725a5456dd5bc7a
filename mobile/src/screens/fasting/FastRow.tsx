import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openFastForm } from '@/components/fasting/openFastForm';
import { useFastFormat } from '@/components/fasting/useFastFormat';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getFastProgress, type EndedFast } from '@/domain/fasting/fasting';
import { capitalizeText, joinDetails } from '@/domain/text';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import { useWrites } from '@/hooks/useWrites';
import { useToneColor } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** A tap edits the fast, and a swipe offers to delete it. */
export function FastRow({ fast }: { fast: EndedFast }) {
  const { t } = useTranslation();
  const { formatDay, formatResult } = useFastFormat();
  const { deleteWithUndo } = useWrites();
  const color = useToneColor('fasting');
  const syncState = useRecordSyncState(fast.id);
  const day = capitalizeText(formatDay(fast.localDate, 'long'));
  return (
    <SwipeRow onDelete={() => deleteWithUndo('fasts', fast)}>
      <Touchable onPress={() => openFastForm(fast)} style={styles.row}>
        <Column gap="xs">
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="label">{day}</Text>
            <Text variant="caption" tone={syncState === 'rejected' ? 'danger' : 'textMuted'}>
              {joinDetails([
                formatResult(fast),
                syncState !== 'synced' && t(`sync.states.${syncState}`),
              ])}
            </Text>
          </Row>
          <ProgressBar progress={getFastProgress(fast, new Date(fast.endAt)).ratio} color={color} />
        </Column>
      </Touchable>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
