import { createContext, use } from 'react';

import type { Services } from '@/services/services';

import { createAuthStore, type AuthStore } from './authStore';
import { createPreferencesStore } from './preferencesStore';

export interface Stores {
  auth: AuthStore;
  preferences: ReturnType<typeof createPreferencesStore>;
}

export function createStores(services: Services): Stores {
  return { auth: createAuthStore(services), preferences: createPreferencesStore(services) };
}

export async function loadStores(stores: Stores): Promise<void> {
  await stores.preferences.persist.rehydrate();
  await stores.auth.getState().restoreSession();
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider.');
  return stores;
}
