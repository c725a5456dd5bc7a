// A performance is one exercise of one workout. Every list of them is oldest first.

import type { Schemas, Workout } from '@/api/types';

import { findBestSet, isBetterSet, type ExerciseSet } from './sets';

export type Performance = Schemas['PerformanceRead'];

/** The device's copy of a workout, even a deleted one, replaces the server's performances of it. */
export function mergePerformances(
  serverPerformances: readonly Performance[],
  workoutsById: Readonly<Record<string, Workout>>,
): Performance[] {
  const devicePerformances = Object.values(workoutsById)
    .filter((workout) => !workout.deletedAt && !workout.isDraft)
    .flatMap(({ id, at, localDate, exercises }) =>
      (exercises ?? []).map((exercise) => ({ ...exercise, workoutId: id, at, localDate })),
    );
  return [
    ...serverPerformances.filter(({ workoutId }) => !(workoutId in workoutsById)),
    ...devicePerformances,
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

export function listEarlierPerformances(
  performances: readonly Performance[],
  exerciseId: string,
  workout: Pick<Workout, 'id' | 'at'>,
): Performance[] {
  return performances.filter(
    (item) =>
      item.exerciseId === exerciseId && item.workoutId !== workout.id && item.at <= workout.at,
  );
}

/** Returns the last performance of each exercise, the latest first. */
export function listLastPerformances(performances: readonly Performance[]): Performance[] {
  const lastByExercise = new Map(performances.map((item) => [item.exerciseId, item]));
  return [...lastByExercise.values()].sort((first, second) => second.at.localeCompare(first.at));
}

/** Returns the set of each of one exercise's `performances` that beat every earlier one. */
export function listNewBestSets(performances: readonly Performance[]): ExerciseSet[] {
  const bestSets: ExerciseSet[] = [];
  for (const { sets, exerciseId } of performances) {
    const set = findBestSet(sets, exerciseId);
    const previousBest = bestSets.at(-1);
    if (set && (!previousBest || isBetterSet(set, previousBest, exerciseId))) bestSets.push(set);
  }
  return bestSets.slice(1);
}

/** Returns a key that is equal for workouts of the same exercises. */
function buildRoutineKey({ exercises }: Workout): string {
  return (exercises ?? [])
    .map(({ exerciseId }) => exerciseId)
    .sort()
    .join();
}

/** Returns the latest workout of each combination of exercises, the latest first. */
export function listRoutines(workouts: readonly Workout[]): Workout[] {
  const latestByExercises = new Map(
    workouts
      .filter((workout) => workout.exercises?.length && !workout.isDraft)
      .sort((first, second) => first.at.localeCompare(second.at))
      .map((workout) => [buildRoutineKey(workout), workout]),
  );
  return [...latestByExercises.values()].sort((first, second) => second.at.localeCompare(first.at));
}

export function isMostlyStrength(workouts: readonly Workout[]): boolean {
  return workouts.filter((workout) => workout.exercises).length > workouts.length / 2;
}
