import type { Schemas } from '@/api/types';

type Row = Schemas['AccountExport']['tables'][string][number];

/** The export has the `exercises` column as it is stored, with snake-case keys. */
interface StoredExercise {
  exercise_id: string;
  name: string;
  muscle_group: string | null;
  sets: {
    reps: number | null;
    seconds: number | null;
    load_kg: number | null;
    is_warm_up: boolean;
  }[];
}

/** Returns one row per set of `workouts`, which a spreadsheet can read without parsing JSON. */
export function listExerciseSetRows(workouts: readonly Row[]): Row[] {
  return workouts.flatMap((workout) =>
    ((workout.exercises ?? []) as StoredExercise[]).flatMap((exercise) =>
      exercise.sets.map((set, index) => ({
        localDate: workout.localDate,
        workout: workout.activity,
        exercise: exercise.name,
        muscleGroup: exercise.muscle_group,
        setNumber: index + 1,
        loadKg: set.load_kg,
        reps: set.reps,
        seconds: set.seconds,
        isWarmUp: set.is_warm_up,
        exerciseId: exercise.exercise_id,
        workoutId: workout.id,
      })),
    ),
  );
}
