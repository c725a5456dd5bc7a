import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DEFAULT_MET } from '@/api/generated/constants';
import type { Workout } from '@/api/types';
import { useExercises } from '@/components/strength/useExercises';
import { usePerformances } from '@/components/strength/usePerformances';
import { deriveWorkoutEnergy, findExcessiveAmount } from '@/domain/entries/workoutEnergy';
import {
  chooseActivityId,
  type ExerciseIdentity,
  type SetMeasure,
} from '@/domain/strength/exercises';
import { listEarlierPerformances } from '@/domain/strength/performances';
import { listAllSets } from '@/domain/strength/sets';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';

import { openNewBests } from './NewBestSheet';
import { buildExerciseValues, buildStrengthValues, type StrengthValues } from './strengthValues';
import { removeStoredWorkout } from './unfinishedWorkout';
import { useStrengthSchemas } from './useStrengthSchemas';
import { useActivities } from '../useActivities';
import { useBodyWeightKg, type WorkoutInput } from '../workoutInput';

export type StrengthForm = ReturnType<typeof useStrengthForm>;
export type ExerciseState = StrengthForm['exerciseStates'][number];

export function useStrengthForm({ editor, record, time }: WorkoutInput, restored?: StrengthValues) {
  const { t } = useTranslation();
  const format = useFormat();
  const { storage } = useAccountSession();
  const catalog = useExercises();
  const activities = useActivities();
  const bodyWeightKg = useBodyWeightKg(record);
  const { performances, findNewBest } = usePerformances();
  const [initialValues] = useState(() => buildStrengthValues(record, format));
  const [values, setValues] = useState(restored ?? initialValues);
  const [expandedId, setExpandedId] = useState(values.exercises[0]?.exerciseId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { parseSet, detailsSchema } = useStrengthSchemas(values.loadUnit);
  const sharedFields = { ...editor.buildSharedFields(time), at: time.toISOString() };

  const findLastSets = (exerciseId: string) =>
    listEarlierPerformances(performances, exerciseId, sharedFields).at(-1)?.sets;

  const exerciseStates = values.exercises.map((exerciseValues) => {
    const { exerciseId, name, muscleGroup } = exerciseValues;
    const parsedSets = exerciseValues.sets.map(parseSet);
    const sets = parsedSets.flatMap(({ set }) => set ?? []);
    const exercise = { exerciseId, name, muscleGroup, sets };
    return {
      values: exerciseValues,
      parsedSets,
      /** Has only the valid sets. */
      exercise,
      isValid: sets.length === parsedSets.length,
      lastSets: findLastSets(exerciseId) ?? [],
      newBestSet: findNewBest(exercise, sharedFields),
    };
  });
  const details = detailsSchema.safeParse(values);
  const workout = buildWorkout();
  const isExcessive = findExcessiveAmount(workout) !== null;

  function buildWorkout() {
    const exercises = exerciseStates.map(({ exercise }) => exercise);
    const activityId = chooseActivityId(catalog, exercises);
    const activity = activities.find(({ id }) => id === activityId);
    const onlyName = exercises.length === 1 ? exercises[0]?.name : undefined;
    return {
      ...sharedFields,
      activity: values.name.trim() || (onlyName ?? t('strength.defaultName')),
      activityId,
      distanceKm: null,
      sets: null,
      reps: null,
      exercises,
      ...deriveWorkoutEnergy({
        exerciseSets: listAllSets(exercises),
        secondsPerRep: activity?.secondsPerRep,
        met: activity?.met ?? DEFAULT_MET,
        bodyWeightKg,
        durationMin: details.data?.durationMin ?? null,
        kcalBurned: details.data?.kcalBurned ?? null,
      }),
    };
  }

  /** An edit celebrates only the exercises that were not already a best. */
  function listUncelebratedBests() {
    const celebratedIds = (record?.exercises ?? [])
      .filter((exercise) => record && findNewBest(exercise, record))
      .map(({ exerciseId }) => exerciseId);
    return exerciseStates.flatMap(({ exercise, newBestSet }) =>
      newBestSet && !celebratedIds.includes(exercise.exerciseId)
        ? { exercise, set: newBestSet }
        : [],
    );
  }

  function changeValues(changes: Partial<StrengthValues>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  return {
    values,
    exerciseStates,
    workout,
    /** Undefined until `workout` has a valid set. */
    preview: listAllSets(workout.exercises).length > 0 ? workout : undefined,
    expandedId,
    setExpandedId,
    changeValues,
    isSubmitted,
    isExcessive,
    isDirty: !isDeepEqual(values, initialValues),
    detailErrors: isSubmitted && details.error ? z.flattenError(details.error).fieldErrors : {},
    clearValues: () => setValues(initialValues),

    addExercise(exercise: ExerciseIdentity, measure: SetMeasure): void {
      const lastSets = findLastSets(exercise.exerciseId);
      const loadFormat = { ...format, weightUnit: values.loadUnit };
      const added = buildExerciseValues(exercise, lastSets, loadFormat, measure);
      changeValues({ exercises: [...values.exercises, added] });
      setExpandedId(exercise.exerciseId);
      setIsSubmitted(false);
    },

    /** Each exercise gets its latest sets, which can be from a later workout than `routine`. */
    repeatWorkout(routine: Workout): void {
      const exercises = (routine.exercises ?? []).map((exercise) =>
        buildExerciseValues(exercise, findLastSets(exercise.exerciseId) ?? exercise.sets, format),
      );
      setValues({ ...initialValues, name: buildStrengthValues(routine, format).name, exercises });
      setExpandedId(exercises[0]?.exerciseId);
    },

    async saveWorkout(): Promise<void> {
      setIsSubmitted(true);
      const invalidState = exerciseStates.find(({ isValid }) => !isValid);
      if (invalidState) setExpandedId(invalidState.exercise.exerciseId);
      if (invalidState || !details.success || isExcessive) return;
      const newBests = listUncelebratedBests();
      if (!(await editor.saveEntry(workout, workout.activity))) return;
      if (newBests.length > 0) openNewBests(newBests);
      if (!record) await removeStoredWorkout(storage);
    },
  };
}
