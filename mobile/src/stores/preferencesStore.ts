import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorSchemePreference } from '@/services/appearance';
import type { Services } from '@/services/services';
import { getDeviceStorage } from '@/sync/storageKeys';

/** Settings of this device, which do not follow the account. */
export interface Preferences {
  colorScheme: ColorSchemePreference;
  isLockEnabled: boolean;
  areAlarmsEnabled: boolean;
  areFastingRemindersEnabled: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  colorScheme: 'system',
  areAlarmsEnabled: true,
  areFastingRemindersEnabled: true,
  isLockEnabled: false,
};

export function createPreferencesStore(services: Services) {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => getDeviceStorage(services.storage)),
      skipHydration: true,
    }),
  );
}
