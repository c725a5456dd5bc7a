import { useMemo } from 'react';

import { useExercises } from '@/components/strength/useExercises';
import { usePerformances } from '@/components/strength/usePerformances';
import type { ExerciseIdentity, SetMeasure } from '@/domain/strength/exercises';
import { listLastPerformances } from '@/domain/strength/performances';
import { useAccount } from '@/hooks/useAccount';

interface ExerciseOption extends ExerciseIdentity {
  measure: SetMeasure;
  names: Record<string, string>;
  aliases: string[];
}

/** Returns the exercises that the user has done, their own included, and then the table's others. */
export function useExerciseOptions(): ExerciseOption[] {
  const catalog = useExercises();
  const { performances } = usePerformances();
  const locale = useAccount((account) => account.locale);
  return useMemo(() => {
    const optionsById = new Map<string, ExerciseOption>();
    for (const { exerciseId, name, muscleGroup } of listLastPerformances(performances)) {
      const option = { exerciseId, name, muscleGroup, names: { [locale]: name }, aliases: [] };
      optionsById.set(exerciseId, { ...option, measure: 'load' });
    }
    // Replacing a key keeps its position in the map.
    for (const { id, ...exercise } of catalog) {
      optionsById.set(id, { ...exercise, exerciseId: id, name: exercise.names[locale] ?? id });
    }
    return [...optionsById.values()];
  }, [catalog, performances, locale]);
}
