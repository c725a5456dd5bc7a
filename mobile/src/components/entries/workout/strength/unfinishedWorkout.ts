// A new strength workout is stored on every change, so that it survives a restart.

import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useExercises } from '@/components/strength/useExercises';
import type { NamedExercise } from '@/domain/strength/exercises';
import { useAccountSession } from '@/hooks/useAuth';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';
import { useServices } from '@/services/services';
import { reportUnexpectedError } from '@/sync/errorReporting';

import { renameExercise, type StrengthValues } from './strengthValues';

export interface UnfinishedWorkout {
  at: string;
  values: StrengthValues;
}

const STORAGE_KEY = 'unfinishedWorkout';
const STORED_SCHEMA = z.object({
  at: z.iso.datetime(),
  values: z.object({ exercises: z.array(z.object({ sets: z.array(z.unknown()) })) }),
});

/** Returns undefined while the storage is read, and null if it has no workout. */
export function useStoredWorkout(): UnfinishedWorkout | null | undefined {
  const { storage } = useAccountSession();
  const [workout, setWorkout] = useState<UnfinishedWorkout | null>();
  useEffect(() => {
    void readStoredWorkout(storage).then(setWorkout);
  }, [storage]);
  return workout;
}

export function useStoreWorkout(
  { at, values }: UnfinishedWorkout,
  { isEnabled }: { isEnabled: boolean },
): void {
  const { storage } = useAccountSession();
  const { crashReporter } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    const write =
      values.exercises.length > 0
        ? writeStoredWorkout(storage, { at, values })
        : removeStoredWorkout(storage);
    write.catch((error: unknown) => reportUnexpectedError(crashReporter, error));
  }, [at, values, isEnabled, storage, crashReporter]);
}

/** The returned function applies the server's rename of `exerciseId` to the stored workout. */
export function useRenameStoredExercise() {
  const { storage } = useAccountSession();
  const catalog = useExercises();
  return async (exerciseId: string, renamed: NamedExercise): Promise<void> => {
    const workout = await readStoredWorkout(storage);
    if (!workout) return;
    const muscleGroup = catalog.find(({ id }) => id === renamed.exerciseId)?.muscleGroup;
    const identity = muscleGroup ? { ...renamed, muscleGroup } : renamed;
    const exercises = renameExercise(workout.values.exercises, exerciseId, identity);
    await writeStoredWorkout(storage, { ...workout, values: { ...workout.values, exercises } });
  };
}

function readStoredWorkout(storage: KeyValueStorage): Promise<UnfinishedWorkout | null> {
  return readJson<UnfinishedWorkout>(storage, STORAGE_KEY, STORED_SCHEMA);
}

function writeStoredWorkout(storage: KeyValueStorage, workout: UnfinishedWorkout): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(workout));
}

export function removeStoredWorkout(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
