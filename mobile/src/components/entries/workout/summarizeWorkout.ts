import type { Workout } from '@/api/types';
import { describeSets } from '@/components/strength/describeSets';
import { formatPace } from '@/domain/entries/pace';
import { preventLineBreaks } from '@/domain/typography/lineBreaks';

import type { EntrySummary, SummaryContext } from '../useSummaryContext';

export function summarizeWorkout(
  workout: Workout,
  { t, format, formatActivity, tracking }: SummaryContext,
): EntrySummary {
  const { distanceKm, sets, reps, durationMin } = workout;
  const details: string[] = [];
  const [exercise, ...otherExercises] = workout.exercises ?? [];
  if (exercise) {
    details.push(
      otherExercises.length > 0
        ? t('strength.exerciseCount', { count: otherExercises.length + 1 })
        : describeSets(exercise.sets, { t, format }),
    );
  }
  if (distanceKm) details.push(format.formatDistance(distanceKm));
  if (reps) {
    details.push(
      sets ? t('entries.setsOfReps', { sets, reps }) : t('entries.reps', { count: reps }),
    );
  }
  if (durationMin) {
    const duration = preventLineBreaks(format.formatDuration(durationMin));
    details.push(
      workout.isDurationEstimated ? t('entries.estimatedDuration', { duration }) : duration,
    );
  }
  const pace = formatPace(workout, format.distanceUnit);
  if (pace) {
    details.push(t('strength.paceValue', { pace, unit: t(`units.${format.distanceUnit.name}`) }));
  }
  return {
    title: formatActivity(workout.activity),
    details,
    value: tracking.calories ? format.formatNumber(workout.kcalBurned) : '',
    unit: tracking.calories ? t('entries.kcalBurned') : '',
  };
}
