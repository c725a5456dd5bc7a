// The strength form's input as typed. It is plain JSON, so that an unfinished workout can be stored.

import type { Workout } from '@/api/types';
import { formatLoadValue } from '@/components/strength/describeSets';
import type { ExerciseIdentity, NamedExercise, SetMeasure } from '@/domain/strength/exercises';
import type { ExerciseSet } from '@/domain/strength/sets';
import type { DisplayUnit } from '@/domain/units';
import type { Formatter } from '@/i18n/createFormatter';

export interface SetValues {
  load: string;
  /** The load that `load` was prefilled from. An untouched field saves it, unrounded. */
  prefilledLoadKg: number | null;
  /** Seconds if `isTimed`, and otherwise reps. */
  amount: string;
  isTimed: boolean;
  isWarmUp: boolean;
}

export interface ExerciseValues extends ExerciseIdentity {
  hasLoad: boolean;
  sets: SetValues[];
}

export interface StrengthValues {
  name: string;
  durationMin: string;
  kcalBurned: string;
  /** The unit of every `load`. It outlasts a change of the account's units. */
  loadUnit: DisplayUnit;
  exercises: ExerciseValues[];
}

const EMPTY_SET = { load: '', prefilledLoadKg: null, amount: '', isWarmUp: false };

export function buildStrengthValues(
  workout: Workout | undefined,
  format: Formatter,
): StrengthValues {
  const exercises = workout?.exercises ?? [];
  const isNamedAfterExercise = exercises.length === 1 && exercises[0]?.name === workout?.activity;
  return {
    name: isNamedAfterExercise ? '' : (workout?.activity ?? ''),
    durationMin: workout?.isDurationEstimated ? '' : format.formatInputNumber(workout?.durationMin),
    kcalBurned: workout?.isKcalComputed ? '' : format.formatInputNumber(workout?.kcalBurned),
    loadUnit: format.weightUnit,
    exercises: exercises.map((exercise) => buildExerciseValues(exercise, exercise.sets, format)),
  };
}

/** Without `sets`, the exercise gets one empty set of `measure`. */
export function buildExerciseValues(
  { exerciseId, name, muscleGroup }: ExerciseIdentity,
  sets: readonly ExerciseSet[] | undefined,
  format: Formatter,
  measure: SetMeasure = 'load',
): ExerciseValues {
  return {
    exerciseId,
    name,
    muscleGroup,
    hasLoad: sets ? sets.some((set) => set.loadKg) : measure === 'load',
    sets: sets?.map((set) => buildSetValues(set, format)) ?? [
      { ...EMPTY_SET, isTimed: measure === 'seconds' },
    ],
  };
}

function buildSetValues(set: ExerciseSet, format: Formatter): SetValues {
  return {
    load: set.loadKg ? formatLoadValue(set.loadKg, format) : '',
    prefilledLoadKg: set.loadKg,
    amount: format.formatInputNumber(set.seconds ?? set.reps),
    isTimed: set.seconds !== null,
    isWarmUp: set.isWarmUp,
  };
}

/** If `exercises` already has the id of `renamed`, the first of the two gets the sets of both. */
export function renameExercise(
  exercises: readonly ExerciseValues[],
  exerciseId: string,
  renamed: NamedExercise & Partial<ExerciseIdentity>,
): ExerciseValues[] {
  const exercisesById = new Map<string, ExerciseValues>();
  for (const original of exercises) {
    const exercise = original.exerciseId === exerciseId ? { ...original, ...renamed } : original;
    const first = exercisesById.get(exercise.exerciseId);
    exercisesById.set(exercise.exerciseId, first ? mergeSets(first, exercise) : exercise);
  }
  return [...exercisesById.values()];
}

function mergeSets(first: ExerciseValues, second: ExerciseValues): ExerciseValues {
  const hasLoad = first.hasLoad || second.hasLoad;
  return { ...first, hasLoad, sets: [...first.sets, ...second.sets] };
}

/** Appends a working set with the values of the last set. */
export function appendSet(sets: readonly SetValues[]): SetValues[] {
  return [...sets, ...sets.slice(-1).map((set) => ({ ...set, isWarmUp: false }))];
}
