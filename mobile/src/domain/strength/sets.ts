// The server has the same rules. Both sides are tested on contract/strength-sets.json.

import { EPLEY_DIVISOR, MAX_ESTIMATED_REPS } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

import { sumBy } from '../numbers';

export type ExerciseSet = Schemas['ExerciseSetRead'];

/** Applies Epley's formula. Returns null for a set without a load or reps. */
export function estimateOneRepMaxKg({ loadKg, reps }: ExerciseSet): number | null {
  if (!loadKg || !reps) return null;
  return reps === 1 ? loadKg : loadKg * (1 + Math.min(reps, MAX_ESTIMATED_REPS) / EPLEY_DIVISOR);
}

export function isBetterSet(set: ExerciseSet, other: ExerciseSet): boolean {
  const differences = [
    computeLoadRank(set) - computeLoadRank(other),
    (set.reps ?? 0) - (other.reps ?? 0),
    (set.seconds ?? 0) - (other.seconds ?? 0),
  ];
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

/** In tenths of a kg, so that a unit conversion is not an improvement. */
function computeLoadRank(set: ExerciseSet): number {
  return Math.round((estimateOneRepMaxKg(set) ?? set.loadKg ?? 0) * 10);
}

export function listWorkingSets(sets: readonly ExerciseSet[]): ExerciseSet[] {
  return sets.filter((set) => !set.isWarmUp);
}

/** Returns the first working set of the highest rank. */
export function findBestSet(sets: readonly ExerciseSet[]): ExerciseSet | undefined {
  return listWorkingSets(sets).reduce<ExerciseSet | undefined>(
    (best, set) => (best && !isBetterSet(set, best) ? best : set),
    undefined,
  );
}

/** Returns the best of `sets` if it beats `earlierSets`. A first attempt is not a new best. */
export function findNewBestSet(
  sets: readonly ExerciseSet[],
  earlierSets: readonly ExerciseSet[],
): ExerciseSet | undefined {
  const best = findBestSet(sets);
  const earlierBest = findBestSet(earlierSets);
  return best && earlierBest && isBetterSet(best, earlierBest) ? best : undefined;
}

export function sumVolumeKg(sets: readonly ExerciseSet[]): number {
  return sumBy(listWorkingSets(sets), ({ loadKg, reps }) => (loadKg ?? 0) * (reps ?? 0));
}

export function listAllSets(exercises: readonly { sets: ExerciseSet[] }[]): ExerciseSet[] {
  return exercises.flatMap((exercise) => exercise.sets);
}
