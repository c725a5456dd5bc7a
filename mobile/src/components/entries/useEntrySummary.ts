import { useTranslation } from 'react-i18next';

import type { Workout } from '@/api/types';
import type { Entry } from '@/domain/entries/entries';
import { useFormat } from '@/hooks/useFormat';

export interface EntrySummary {
  title: string;
  details: string[];
  value: string;
  unit: string;
}

/** Returns the words for an entry, wherever it is listed. */
export function useEntrySummary({ collection, record }: Entry): EntrySummary {
  const { t } = useTranslation();
  const format = useFormat();

  function describeWorkout(workout: Workout): string[] {
    const { distanceKm, sets, reps, durationMin } = workout;
    const details: string[] = [];
    if (distanceKm) details.push(format.formatDistance(distanceKm));
    if (reps) {
      details.push(
        sets ? t('entries.setsOfReps', { sets, reps }) : t('entries.reps', { count: reps }),
      );
    }
    if (durationMin) {
      const duration = format.formatDuration(durationMin);
      details.push(
        workout.isDurationEstimated ? t('entries.estimatedDuration', { duration }) : duration,
      );
    }
    return details;
  }

  switch (collection) {
    case 'meals':
      return {
        title: record.description,
        details: [t(`entries.mealTypes.${record.mealType}`)],
        value: format.formatNumber(record.kcal),
        unit: t('units.kcal'),
      };
    case 'workouts':
      return {
        title: record.activity,
        details: describeWorkout(record),
        value: format.formatNumber(record.kcalBurned),
        unit: t('entries.kcalBurned'),
      };
    case 'water':
      return {
        title: t('entries.types.water'),
        details: [],
        value: format.formatNumber(record.glasses),
        unit: t('units.glasses', { count: record.glasses }),
      };
    case 'weights':
      return {
        title: t('entries.types.weights'),
        details: [],
        value: format.formatWeightValue(record.kg),
        unit: t(`units.${format.weightUnit.name}`),
      };
  }
}
