// A new strength workout is stored on every change, so that it survives a restart.

import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useAccountSession } from '@/hooks/useAuth';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';
import { useServices } from '@/services/services';
import { reportUnexpectedError } from '@/sync/errorReporting';

import type { StrengthValues } from './strengthValues';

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
    void readJson<UnfinishedWorkout>(storage, STORAGE_KEY, STORED_SCHEMA).then(setWorkout);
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
        ? storage.setItem(STORAGE_KEY, JSON.stringify({ at, values }))
        : removeStoredWorkout(storage);
    write.catch((error: unknown) => reportUnexpectedError(crashReporter, error));
  }, [at, values, isEnabled, storage, crashReporter]);
}

export function removeStoredWorkout(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
