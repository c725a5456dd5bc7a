import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readData } from '@/api/client';
import { useMergedPerformances } from '@/components/strength/usePerformances';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';

/** Until the server has answered, `performances` has only the device's workouts. */
export function useExerciseHistory(exerciseId: string) {
  const { api } = useAccountSession();
  const hasFullHistory = useHasFeature('full_history');
  const windowStart = getHistoryWindowStart(useToday());
  const { data, error, isPending, refetch } = useQuery({
    // Years of sets would not fit in the stored query cache.
    queryKey: ['transient', 'exerciseHistory', exerciseId, hasFullHistory],
    queryFn: () => readData(api.GET('/exercises/history', { params: { query: { exerciseId } } })),
    staleTime: 0,
  });
  const mergedPerformances = useMergedPerformances(data?.performances);
  const performances = useMemo(
    () =>
      mergedPerformances.filter(
        (item) =>
          item.exerciseId === exerciseId && (hasFullHistory || item.localDate >= windowStart),
      ),
    [mergedPerformances, exerciseId, hasFullHistory, windowStart],
  );
  return {
    performances,
    hasLockedDays: data?.hasLockedDays ?? false,
    isPending,
    error: data ? null : error,
    refetch: () => void refetch(),
  };
}
