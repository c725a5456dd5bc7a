import { useMemo } from 'react';

import { useGoalResults } from '@/components/goals/useOpenWeek';
import { useGetPromiseHistory } from '@/components/promises/usePromiseChecks';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { buildHabitDay, type HabitDay } from '@/domain/promises/habitDays';
import { pauseIfDeleted, sortByTime } from '@/domain/promises/promises';
import { isLive } from '@/domain/records';
import { getPeriodRange, listDates } from '@/domain/stats/periods';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate, useToday } from '@/hooks/useClock';
import { useRecordTables } from '@/hooks/useRecords';
import { getRetentionStart } from '@/sync/replica/retention';

export interface HabitDays {
  today: HabitDay;
  /** The calendar week of `today`. */
  thisWeek: HabitDay[];
  /** Empty except on the week's first day, when yesterday is not in `thisWeek`. */
  lastWeek: HabitDay[];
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
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const promiseTable = useRecordTables(['promises']).promises;
  const getHistory = useGetPromiseHistory();
  const goals = useGoalResults();

  return useMemo(() => {
    const promises = sortByTime(Object.values(promiseTable))
      .map((promise) => pauseIfDeleted(promise, timezone))
      .map((promise) => ({ promise, history: getHistory(promise) }));
    const buildDay = (date: LocalDate) =>
      buildHabitDay({ promises, goals }, date, date === calendarDate ? diaryDate : date);
    const days = listDates({ start: getRetentionStart(calendarDate), end: calendarDate }).map(
      buildDay,
    );
    const buildWeek = (date: LocalDate) =>
      listDates(getPeriodRange('week', date, firstWeekday)).map(buildDay);
    const thisWeek = buildWeek(calendarDate);
    const isWeekStart = thisWeek[0]?.date === calendarDate;
    return {
      today: buildDay(calendarDate),
      thisWeek,
      lastWeek: isWeekStart ? buildWeek(shiftDate(calendarDate, -1)) : [],
      keptDayCount: days.filter(({ keptCount }) => keptCount > 0).length,
      isFirstVisit: goals.length === 0 && !Object.values(promiseTable).some(isLive),
    };
  }, [calendarDate, diaryDate, firstWeekday, getHistory, goals, promiseTable, timezone]);
}
