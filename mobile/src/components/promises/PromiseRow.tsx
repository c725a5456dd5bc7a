import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LocalDate } from '@/domain/dates';
import { countStreak, getActiveMission, type DailyPromise } from '@/domain/promises/promises';
import { isPromiseDue } from '@/domain/promises/schedules';
import { joinDetails } from '@/domain/text';
import { useHasFeature } from '@/hooks/useFeature';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import { spacing } from '@/theme/tokens';

import { MISSION_ICONS } from './missionIcons';
import { openPromiseForm } from './openPromiseForm';
import { PromiseCheckbox } from './PromiseCheckbox';
import { usePromiseSummary } from './usePromiseSummary';

interface PromiseRowProps {
  promise: DailyPromise;
  today: LocalDate;
  showsDays?: boolean;
}

/** Has a checkbox if the promise is due today. Its text opens the editor. */
export function PromiseRow({ promise, today, showsDays }: PromiseRowProps) {
  const { t } = useTranslation();
  const { formatNumber, formatWallTime } = useFormat();
  const { describeSchedule } = usePromiseSummary();
  const mission = getActiveMission(promise, useHasFeature('mission_alarms'));
  const streak = countStreak(promise, useRecords('promiseChecks'), today);
  const syncState = useRecordSyncState(promise.id);
  const details = [
    showsDays ? describeSchedule(promise) : formatWallTime(promise.time),
    mission !== 'none' && t(`missions.names.${mission}`),
    syncState !== 'synced' && t(`sync.states.${syncState}`),
  ];

  return (
    <Row gap="xs" style={styles.row}>
      {isPromiseDue(promise, today) && (
        <PromiseCheckbox promise={promise} date={today} hasMission={mission !== 'none'} />
      )}
      <Touchable
        accessibilityHint={t('common.edit')}
        onPress={() => openPromiseForm(promise)}
        style={styles.fill}
      >
        <Text weight="semibold" numberOfLines={2}>
          {promise.title}
        </Text>
        <Row gap="xs">
          <Icon
            name={promise.alarm ? MISSION_ICONS[mission] : 'alarm-off'}
            size="xs"
            tone="textMuted"
          />
          <Text variant="caption" tone="textMuted" style={styles.fill}>
            {joinDetails(details)}
          </Text>
        </Row>
      </Touchable>
      {streak > 0 && promise.repeatDays.length > 0 && (
        <View accessible role="img" aria-label={t('promises.streak', { count: streak })}>
          <Badge icon="fire" area="weight" label={formatNumber(streak)} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xxs }, fill: { flex: 1 } });
