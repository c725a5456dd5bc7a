import { useQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import type { LocalDate } from '@/domain/dates';
import { buildHistory } from '@/domain/promises/checks';
import type { TrackedPromise } from '@/domain/promises/habitDays';
import { getFirstDate } from '@/domain/promises/schedules';
import type { DateRange } from '@/domain/stats/periods';
import { useAccountSession } from '@/hooks/useAuth';
import { useHasFeature } from '@/hooks/useFeature';
import { getRetentionStart } from '@/sync/replica/retention';

/** Adds the month's checks that are older than the device's, which only the full history has. */
export function useMonthHistory(
  { promise, history }: TrackedPromise,
  month: DateRange,
  today: LocalDate,
) {
  const { api } = useAccountSession();
  const hasFullHistory = useHasFeature('full_history');
  const retentionStart = getRetentionStart(today);
  const hasOlderDates = month.start < retentionStart && getFirstDate(promise) < retentionStart;
  const params = { path: { id: promise.id }, query: { date: month.start } };
  const { data, error, refetch } = useQuery({
    queryKey: ['user', 'promiseChecks', promise.id, month.start],
    queryFn: () => readData(api.GET('/promises/{id}/checks', { params })),
    enabled: hasOlderDates && hasFullHistory,
  });
  const isComplete = !hasOlderDates || (hasFullHistory && data !== undefined);
  const olderChecks = (data ?? []).filter(({ date }) => isComplete && date < retentionStart);
  const olderHistory = buildHistory(promise, olderChecks, history.firstWeekday);
  return {
    history: { ...history, checks: new Map([...olderHistory.checks, ...history.checks]) },
    /** The result of an earlier date is unknown. */
    firstKnownDate: isComplete ? month.start : retentionStart,
    isLocked: hasOlderDates && !hasFullHistory,
    failure: !isComplete && hasFullHistory && error ? toFailure(error) : null,
    retry: () => void refetch(),
  };
}
