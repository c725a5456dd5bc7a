import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readData } from '@/api/client';
import { toFailure, type Failure } from '@/api/errors';
import type { Schemas } from '@/api/types';
import type { LocalDate } from '@/domain/dates';
import { getEarlierDate } from '@/domain/stats/loggedDays';
import { listDates, type DateRange, type Period } from '@/domain/stats/periods';
import {
  averageByMonth,
  buildEmptyDay,
  computeDayMetrics,
  type StatsDay,
} from '@/domain/stats/statsDays';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useLoggedDays } from '@/hooks/useLoggedDays';
import { useStatsRecords } from '@/hooks/useRecords';
import { useHasSynced } from '@/hooks/useSyncStatus';
import { getRetentionStart } from '@/sync/replica/retention';

import { removeWeightMetrics, useIsTrendOutdated } from './outdatedTrend';

export interface Stats {
  period: Period;
  range: DateRange;
  status: 'locked' | 'loading' | 'failed' | 'ready';
  days: StatsDay[];
  /** What a chart plots: `days`, or for a year the daily means of each month. */
  columns: StatsDay[];
  /** Earlier days precede both sign-up and the first record, so they do not count as missed. */
  firstCountedDate: LocalDate;
  /** The targets that are effective at the end of the period. */
  targets: Schemas['TargetsRead'];
  /** The server's metrics. Undefined until a response for this period has been cached. */
  response: Schemas['StatsRead'] | undefined;
  /** Why there is no `response`. With status `ready`, `days` then holds only the device's data. */
  failure: Failure | null;
  /** True while an unsent write changes the weight trend. `response` then has no weight metrics. */
  isTrendOutdated: boolean;
  refetch(): void;
}

export function useStats(period: Period, range: DateRange): Stats {
  const { api } = useAccountSession();
  const today = useToday();
  const hasSynced = useHasSynced();
  const hasFullHistory = useHasFeature('full_history');
  const currentTargets = useAccount((account) => account.targets);
  const retentionStart = getRetentionStart(today);
  const historyWindowStart = getHistoryWindowStart(today);
  const isLocked = !hasFullHistory && range.end < historyWindowStart;
  const { data, error, refetch } = useQuery({
    queryKey: ['user', 'stats', period, range.start],
    queryFn: () =>
      readData(api.GET('/stats', { params: { query: { period, date: range.start } } })),
    enabled: !isLocked,
    // Every write invalidates this query. Without a subscriber, it is refetched on the next focus.
    subscribed: useIsFocused(),
  });
  const isTrendOutdated = useIsTrendOutdated();
  const response = useMemo(
    () => (data && isTrendOutdated ? removeWeightMetrics(data) : data),
    [data, isTrendOutdated],
  );
  const failure = useMemo(() => (error && !response ? toFailure(error) : null), [error, response]);

  function getStatus(): Stats['status'] {
    const hasSomeDays = range.end >= retentionStart;
    const firstUnlockedDate =
      hasFullHistory || range.start >= historyWindowStart ? range.start : historyWindowStart;
    const hasAllDays = hasSynced && firstUnlockedDate >= retentionStart;
    if (isLocked) return 'locked';
    if (response || hasAllDays) return 'ready';
    if (!failure) return 'loading';
    return hasSomeDays ? 'ready' : 'failed';
  }

  const status = getStatus();
  const { loggedDates, firstCountedDate: deviceFirstDate } = useLoggedDays();
  const days = useMergedDays(range, loggedDates, response?.days);
  const columns = useMemo(() => (period === 'year' ? averageByMonth(days) : days), [period, days]);
  const serverFirstDate = response?.firstCountedDate ?? deviceFirstDate;
  const firstCountedDate = getEarlierDate(deviceFirstDate, serverFirstDate);
  const targets = range.end < today && response ? response.targets : currentTargets;
  // Every change of focus runs this hook, and must not re-render the entries and charts.
  return useMemo(
    () => ({
      period,
      range: { start: range.start, end: range.end },
      status,
      days,
      columns,
      firstCountedDate,
      targets,
      response,
      failure,
      isTrendOutdated,
      refetch: () => void refetch(),
    }),
    [
      period,
      range.start,
      range.end,
      status,
      days,
      columns,
      firstCountedDate,
      targets,
      response,
      failure,
      isTrendOutdated,
      refetch,
    ],
  );
}

/** Retained days are computed from local records, so that they include queued writes. */
function useMergedDays(
  { start, end }: DateRange,
  loggedDates: ReadonlySet<LocalDate>,
  serverDays?: StatsDay[],
): StatsDay[] {
  const today = useToday();
  const hasFullHistory = useHasFeature('full_history');
  const { calorieTarget, waterTargetGlasses } = useAccount((account) => account.targets);
  const records = useStatsRecords();

  return useMemo(() => {
    const retentionStart = getRetentionStart(today);
    const historyWindowStart = getHistoryWindowStart(today);
    const serverDaysByDate = new Map(serverDays?.map((day) => [day.date, day]));
    return listDates({ start, end }).map((date) => {
      if (!hasFullHistory && date < historyWindowStart) {
        return { ...buildEmptyDay(date), isLocked: true };
      }
      const serverDay = serverDaysByDate.get(date);
      if (date < retentionStart) return serverDay ?? buildEmptyDay(date);
      const day = {
        ...(serverDay ?? buildEmptyDay(date)),
        ...computeDayMetrics(records, date),
        isLogged: loggedDates.has(date),
      };
      return serverDay && date < today ? day : { ...day, calorieTarget, waterTargetGlasses };
    });
  }, [
    start,
    end,
    serverDays,
    today,
    hasFullHistory,
    calorieTarget,
    waterTargetGlasses,
    records,
    loggedDates,
  ]);
}
