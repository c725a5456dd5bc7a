import { useEffect } from 'react';

import { readData } from '@/api/client';
import { useNotificationPermission } from '@/components/notifications/useNotificationPermission';
import { useAccountSession, useAuth } from '@/hooks/useAuth';
import type { PushToken } from '@/services/push/push';
import { useServices } from '@/services/services';
import { createRetryLoop } from '@/sync/retryLoop';

/** Sends the push token to the server once notifications are allowed, and whenever it changes. */
export function useDeviceRegistration(): void {
  const { push, crashReporter } = useServices();
  const { api } = useAccountSession();
  const isSignedIn = useAuth((state) => state.status === 'signedIn');
  const isGranted = useNotificationPermission().status === 'granted';

  useEffect(() => {
    if (!isSignedIn || !isGranted) return;
    let changedToken: PushToken | undefined;
    const loop = createRetryLoop(crashReporter, async () => {
      // `getToken` also calls the change listener, so calling it after a change would loop forever.
      const body = changedToken ?? (await push.getToken());
      await readData(api.PUT('/devices', { body }));
    });
    const unsubscribe = push.onTokenChange((token) => {
      changedToken = token;
      void loop.trigger();
    });
    void loop.trigger();
    return () => {
      unsubscribe();
      loop.stop();
    };
  }, [api, crashReporter, isGranted, isSignedIn, push]);
}
