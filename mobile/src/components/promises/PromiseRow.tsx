import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/dates';
import { getDayStatus, type DayStatus } from '@/domain/promises/checks';
import type { TrackedPromise } from '@/domain/promises/habitDays';
import { getActiveMission, type DailyPromise } from '@/domain/promises/promises';
import { isWeekly } from '@/domain/promises/schedules';
import { getStreak, getWeekProgress } from '@/domain/promises/streaks';
import { isLive } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { useHasFeature } from '@/hooks/useFeature';
import { useRecordSyncState } from '@/hooks/useSyncStatus';

import { REST_ICON } from './dayAppearances';
import { HabitCheckbox } from './HabitCheckbox';
import { HabitRow } from './HabitRow';
import { StreakPill } from './StreakPill';
import { useChangeCheck } from './useChangeCheck';
import { useMissionState } from './useMissionState';
import { usePromiseSummary } from './usePromiseSummary';

interface PromiseRowProps extends TrackedPromise {
  date: LocalDate;
  showsDays?: boolean;
}

/** Has a checkbox if the promise is due on `date`. Its text opens the promise's month. */
export function PromiseRow({ promise, history, date, showsDays }: PromiseRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeSchedule, describeTime, describeWeek } = usePromiseSummary();
  const mission = getActiveMission(promise, useHasFeature('mission_alarms'));
  const syncState = useRecordSyncState(promise.id);
  const status = getDayStatus(history, date);
  const hasWeeklyTarget = isWeekly(promise, date);

  function describeDate(): (string | false)[] {
    if (showsDays) return [describeSchedule(promise)];
    if (!hasWeeklyTarget) return [describeTime(promise)];
    const weekText = describeWeek(getWeekProgress(history, date), date);
    const timeText = !promise.isAnyTime && describeTime(promise);
    return [weekText, timeText, status === 'optional' && t('promises.optional')];
  }

  const details = [
    status === 'rest' && t('promises.states.rest'),
    ...describeDate(),
    mission !== 'none' && t(`missions.names.${mission}`),
    syncState !== 'synced' && t(`sync.states.${syncState}`),
  ];
  const openDetails = () => navigation.navigate('Promise', { promiseId: promise.id, date });
  return (
    <HabitRow
      title={promise.title}
      subtitle={joinDetails(details)}
      checkbox={
        status !== 'off' && <PromiseCheckbox promise={promise} date={date} status={status} />
      }
      accessory={
        promise.repeatDays.length > 0 && (
          <StreakPill count={getStreak(history, date)} isWeekly={hasWeeklyTarget} />
        )
      }
      onPress={isLive(promise) ? openDetails : undefined}
    />
  );
}

function PromiseCheckbox(props: { promise: DailyPromise; date: LocalDate; status: DayStatus }) {
  const { promise, date, status } = props;
  const { t } = useTranslation();
  const changeCheck = useChangeCheck(promise, date, status);
  const missionState = useMissionState(promise, date);
  const isDone = status === 'done';
  const lockIcon = missionState === 'expired' ? 'lock-outline' : undefined;
  return (
    <HabitCheckbox
      label={promise.title}
      isChecked={isDone}
      icon={status === 'rest' ? REST_ICON : lockIcon}
      hint={missionState === 'open' && !isDone ? t('promises.opensMission') : undefined}
      disabled={!isLive(promise)}
      onPress={() => changeCheck(isDone ? 'open' : 'done')}
    />
  );
}
