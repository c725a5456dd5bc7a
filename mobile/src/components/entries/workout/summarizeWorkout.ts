import type { Workout } from '@/api/types';

import type { EntrySummary, SummaryContext } from '../useSummaryContext';

export function summarizeWorkout(
  workout: Workout,
  { t, format, formatActivity }: SummaryContext,
): EntrySummary {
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
  return {
    title: formatActivity(workout.activity),
    details,
    value: format.formatNumber(workout.kcalBurned),
    unit: t('entries.kcalBurned'),
  };
}
