import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { readData } from '@/api/client';
import type { Exercise, NamedExercise } from '@/domain/strength/exercises';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';

const NO_EXERCISES: Exercise[] = [];

/** Returns the exercise table, which is empty until it has been fetched once. */
export function useExercises(): Exercise[] {
  const { api } = useAccountSession();
  const query = useQuery({
    queryKey: ['catalog', 'exercises'],
    queryFn: () => readData(api.GET('/exercises')),
    staleTime: millisecondsInDay,
  });
  return query.data ?? NO_EXERCISES;
}

/** The returned function names an exercise of the table in the account's language. */
export function useExerciseName(): (exercise: NamedExercise) => string {
  const catalog = useExercises();
  const locale = useAccount((account) => account.locale);
  return ({ exerciseId, name }) =>
    catalog.find(({ id }) => id === exerciseId)?.names[locale] ?? name;
}
