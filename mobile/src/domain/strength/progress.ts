import type { LocalDate } from '../dates';
import type { Performance } from './performances';
import {
  estimateOneRepMaxKg,
  findBestSet,
  isAssistedExercise,
  sumVolumeKg,
  type ExerciseSet,
} from './sets';

export type ProgressMetric = 'oneRepMax' | 'volume' | 'reps' | 'seconds';

export interface ProgressPoint {
  workoutId: string;
  date: LocalDate;
  value: number;
}

const VALUE_READERS: Record<
  ProgressMetric,
  (sets: ExerciseSet[], exerciseId: string) => number | null | undefined
> = {
  oneRepMax(sets, exerciseId) {
    const bestSet = findBestSet(sets, exerciseId);
    return bestSet && estimateOneRepMaxKg(bestSet, exerciseId);
  },
  volume: sumVolumeKg,
  reps: (sets, exerciseId) => findBestSet(sets, exerciseId)?.reps,
  seconds: (sets, exerciseId) => findBestSet(sets, exerciseId)?.seconds,
};

/** Returns the metrics that apply to an exercise whose best set is `bestSet`. */
export function listProgressMetrics(
  bestSet: ExerciseSet,
  exerciseId: string,
): [ProgressMetric, ...ProgressMetric[]] {
  if (bestSet.seconds) return ['seconds'];
  return bestSet.loadKg && !isAssistedExercise(exerciseId) ? ['oneRepMax', 'volume'] : ['reps'];
}

/** Beyond `maxPointCount` performances, a point is the highest of several consecutive ones. */
export function listProgressPoints(
  performances: readonly Performance[],
  metric: ProgressMetric,
  maxPointCount: number,
): ProgressPoint[] {
  const points = performances
    .map(({ workoutId, localDate, sets, exerciseId }) => ({
      workoutId,
      date: localDate,
      value: VALUE_READERS[metric](sets, exerciseId) ?? 0,
    }))
    .filter(({ value }) => value > 0);
  const groupSize = Math.ceil(points.length / maxPointCount) || 1;
  return Array.from({ length: Math.ceil(points.length / groupSize) }, (_, index) =>
    points
      .slice(index * groupSize, (index + 1) * groupSize)
      .reduce((highest, point) => (point.value > highest.value ? point : highest)),
  );
}
