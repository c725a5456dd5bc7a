import { z } from 'zod';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Services } from '@/services/services';
import { getDeviceStorage } from '@/sync/storageKeys';

/** Each `catch` gives the default, which also replaces an invalid stored value. */
const preferencesSchema = z.object({
  colorScheme: z.enum(['system', 'light', 'dark']).catch('system'),
  isLockEnabled: z.boolean().catch(false),
  areAlarmsEnabled: z.boolean().catch(true),
  areFastingRemindersEnabled: z.boolean().catch(true),
});

/** Settings of this device, which are not synchronized. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

export function createPreferencesStore(services: Services) {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => getDeviceStorage(services.storage)),
      merge: (stored, defaults) => preferencesSchema.catch(defaults).parse(stored),
      skipHydration: true,
    }),
  );
}
