import { createContext, use } from 'react';

import type { Services } from '@/services/services';

import { createAuthStore, type AuthStore } from './authStore';
import { createLockStore } from './lockStore';
import { createNotificationScheduler, type NotificationScheduler } from './notificationScheduler';
import { dismissTransientOverlays } from './overlays';
import { createPreferencesStore, DEFAULT_PREFERENCES } from './preferencesStore';

export interface Stores {
  auth: AuthStore;
  notifications: NotificationScheduler;
  lock: ReturnType<typeof createLockStore>;
  preferences: ReturnType<typeof createPreferencesStore>;
}

export function createStores(services: Services): Stores {
  const auth = createAuthStore(services);
  const preferences = createPreferencesStore(services);

  preferences.subscribe(({ colorScheme }) => services.appearance.setColorScheme(colorScheme));

  const notifications = createNotificationScheduler(services);
  auth.subscribe(({ session, status }, previous) => {
    services.crashReporter.setUserId(session?.userId ?? null);
    if (previous.status === 'signedIn' && status !== 'signedIn') dismissTransientOverlays();
    // A 401 keeps the session, so its alarms still ring.
    const isAccountClosed =
      previous.session !== null && previous.session.userId !== session?.userId;
    if (isAccountClosed) void notifications.setSource(null);
    if (isAccountClosed || status === 'signedOut') {
      preferences.setState(DEFAULT_PREFERENCES);
      services.fileSharing.deleteSharedFiles();
    }
  });
  return { notifications, auth, lock: createLockStore(services), preferences };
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
