import { daysInWeek } from 'date-fns/constants';
import { useMemo } from 'react';

import { useGoalResults } from '@/components/goals/useOpenWeek';
import { useGetPromiseHistory } from '@/components/promises/usePromiseChecks';
import { shiftDate } from '@/domain/dates';
import { buildHabitDay, hasHabits, type HabitDay } from '@/domain/promises/habitDays';
import { pauseIfDeleted, sortByTime } from '@/domain/promises/promises';
import { isLive } from '@/domain/records';
import { listDates } from '@/domain/stats/periods';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate, useToday } from '@/hooks/useClock';
import { useRecordTables } from '@/hooks/useRecords';
import { getRetentionStart } from '@/sync/replica/retention';

export interface HabitDays {
  today: HabitDay;
  /** The last seven days, or the seven from the first of them that has a habit. */
  week: HabitDay[];
  /** The number of retained days on which something was kept. */
  keptDayCount: number;
  /** True while the account has no promise and no goal. */
  isFirstVisit: boolean;
}

/** A deleted promise counts until its deletion. */
export function useHabitDays(): HabitDays {
  const calendarDate = useCalendarDate();
  const diaryDate = useToday();
  const timezone = useAccount((account) => account.timezone);
  const promiseTable = useRecordTables(['promises']).promises;
  const getHistory = useGetPromiseHistory();
  const goals = useGoalResults();

  return useMemo(() => {
    const promises = sortByTime(Object.values(promiseTable))
      .map((promise) => pauseIfDeleted(promise, timezone))
      .map((promise) => ({ promise, history: getHistory(promise) }));
    const buildDay = (date: string) =>
      buildHabitDay({ promises, goals }, date, date === calendarDate ? diaryDate : date);
    const days = listDates({ start: getRetentionStart(calendarDate), end: calendarDate }).map(
      buildDay,
    );
    const start = days.slice(-daysInWeek).find(hasHabits)?.date ?? calendarDate;
    return {
      today: buildDay(calendarDate),
      week: listDates({ start, end: shiftDate(start, daysInWeek - 1) }).map(buildDay),
      keptDayCount: days.filter(({ keptCount }) => keptCount > 0).length,
      isFirstVisit: goals.length === 0 && !Object.values(promiseTable).some(isLive),
    };
  }, [calendarDate, diaryDate, getHistory, goals, promiseTable, timezone]);
}
