import { CUSTOM_EXERCISE_ID_PREFIX, STRENGTH_ACTIVITY_ID } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

export type Exercise = Schemas['ExerciseRead'];
export type MuscleGroup = Schemas['MuscleGroup'];
export type SetMeasure = Schemas['SetMeasure'];
export type WorkoutExercise = Schemas['WorkoutExerciseRead'];
export type ExerciseIdentity = Omit<WorkoutExercise, 'sets'>;
export type NamedExercise = Pick<WorkoutExercise, 'exerciseId' | 'name'>;

export const MUSCLE_GROUPS = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'core',
  'full_body',
] as const satisfies readonly MuscleGroup[];

/** Derives the id from `name`, so that offline devices and chat agree on it. */
export function buildCustomExerciseId(name: string): string {
  const words = name.normalize('NFKC').toLowerCase().trim().split(/\s+/);
  return CUSTOM_EXERCISE_ID_PREFIX + words.join(' ');
}

export function isCustomExercise(exerciseId: string): boolean {
  return exerciseId.startsWith(CUSTOM_EXERCISE_ID_PREFIX);
}

/** Returns the activity that all of `exercises` share, or else general strength training. */
export function chooseActivityId(
  catalog: readonly Exercise[],
  exercises: readonly ExerciseIdentity[],
): string {
  const [firstId = STRENGTH_ACTIVITY_ID, ...otherIds] = exercises.map(
    ({ exerciseId }) =>
      catalog.find(({ id }) => id === exerciseId)?.activityId ?? STRENGTH_ACTIVITY_ID,
  );
  return otherIds.every((id) => id === firstId) ? firstId : STRENGTH_ACTIVITY_ID;
}
