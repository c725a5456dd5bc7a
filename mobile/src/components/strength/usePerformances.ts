import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readData, type ApiClient } from '@/api/client';
import type { Workout } from '@/api/types';
import type { WorkoutExercise } from '@/domain/strength/exercises';
import {
  listEarlierPerformances,
  mergePerformances,
  type Performance,
} from '@/domain/strength/performances';
import { findNewBestSet, listAllSets, type ExerciseSet } from '@/domain/strength/sets';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecordTables } from '@/hooks/useRecords';

export function buildBaselinesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['user', 'exerciseBaselines'] as const,
    queryFn: () => readData(api.GET('/exercises/baselines')),
  });
}

export function useMergedPerformances(serverPerformances: Performance[] | undefined) {
  const { workouts } = useRecordTables(['workouts']);
  return useMemo(
    () => mergePerformances(serverPerformances ?? [], workouts),
    [serverPerformances, workouts],
  );
}

/** Returns the history window's performances, and each exercise's best and last one before it. */
export function usePerformances() {
  const today = useToday();
  const baselines = useQuery(buildBaselinesQuery(useAccountSession().api)).data;
  const performances = useMergedPerformances(baselines);

  /** Claims no best where the earlier sets are unknown: without baselines, or before the window. */
  function findNewBest(
    { exerciseId, sets }: Pick<WorkoutExercise, 'exerciseId' | 'sets'>,
    workout: Pick<Workout, 'id' | 'at' | 'localDate'>,
  ): ExerciseSet | undefined {
    if (!baselines || workout.localDate < getHistoryWindowStart(today)) return undefined;
    const earlierPerformances = listEarlierPerformances(performances, exerciseId, workout);
    return findNewBestSet(sets, listAllSets(earlierPerformances), exerciseId);
  }

  return { performances, findNewBest };
}
