// The server has the same rules. Both sides are tested on contract/strength-sets.json.

import {
  ASSISTED_EXERCISE_IDS,
  EPLEY_DIVISOR,
  MAX_ESTIMATED_REPS,
} from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

import { sumBy } from '../numbers';

export type ExerciseSet = Schemas['ExerciseSetRead'];

const UNKNOWN_ASSISTANCE_RANK = Number.MIN_SAFE_INTEGER;

/** The `loadKg` of an assisted exercise is a counterweight: more of it makes a set easier. */
export function isAssistedExercise(exerciseId: string): boolean {
  return ASSISTED_EXERCISE_IDS.some((id) => id === exerciseId);
}

/** Applies Epley's formula. Returns null for an assisted set, or one without a load or reps. */
export function estimateOneRepMaxKg(
  { loadKg, reps }: ExerciseSet,
  exerciseId: string,
): number | null {
  if (isAssistedExercise(exerciseId) || !loadKg || !reps) return null;
  return reps === 1 ? loadKg : loadKg * (1 + Math.min(reps, MAX_ESTIMATED_REPS) / EPLEY_DIVISOR);
}

export function isBetterSet(set: ExerciseSet, other: ExerciseSet, exerciseId: string): boolean {
  const differences = [
    computeLoadRank(set, exerciseId) - computeLoadRank(other, exerciseId),
    (set.reps ?? 0) - (other.reps ?? 0),
    (set.seconds ?? 0) - (other.seconds ?? 0),
  ];
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

/** In tenths of a kg, so that a unit conversion is not an improvement. */
function computeLoadRank(set: ExerciseSet, exerciseId: string): number {
  if (isAssistedExercise(exerciseId)) {
    return set.loadKg === null ? UNKNOWN_ASSISTANCE_RANK : -Math.round(set.loadKg * 10);
  }
  return Math.round((estimateOneRepMaxKg(set, exerciseId) ?? set.loadKg ?? 0) * 10);
}

export function listWorkingSets(sets: readonly ExerciseSet[]): ExerciseSet[] {
  return sets.filter((set) => !set.isWarmUp);
}

/** Returns the first working set of the highest rank. */
export function findBestSet(
  sets: readonly ExerciseSet[],
  exerciseId: string,
): ExerciseSet | undefined {
  return listWorkingSets(sets).reduce<ExerciseSet | undefined>(
    (best, set) => (best && !isBetterSet(set, best, exerciseId) ? best : set),
    undefined,
  );
}

/** Returns the best of `sets` if it beats `earlierSets`. A first attempt is not a new best. */
export function findNewBestSet(
  sets: readonly ExerciseSet[],
  earlierSets: readonly ExerciseSet[],
  exerciseId: string,
): ExerciseSet | undefined {
  const best = findBestSet(sets, exerciseId);
  const earlierBest = findBestSet(earlierSets, exerciseId);
  return best && earlierBest && isBetterSet(best, earlierBest, exerciseId) ? best : undefined;
}

export function sumVolumeKg(sets: readonly ExerciseSet[], exerciseId: string): number {
  if (isAssistedExercise(exerciseId)) return 0;
  return sumBy(listWorkingSets(sets), ({ loadKg, reps }) => (loadKg ?? 0) * (reps ?? 0));
}

export function listAllSets(exercises: readonly { sets: ExerciseSet[] }[]): ExerciseSet[] {
  return exercises.flatMap((exercise) => exercise.sets);
}
