import { useCallback, useEffect, useState } from 'react';

import { subscribeToAppState } from '@/services/appState';
import type { Permission, PermissionStatus } from '@/services/permission';

interface PermissionState {
  status: PermissionStatus;
  /** Resolves to true if access is granted. */
  requestAccess(): Promise<boolean>;
}

/** Rereads the status on every resume, as the user may have changed it in the system's settings. */
export function usePermission(permission: Permission): PermissionState {
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    const refreshStatus = () => void permission.getStatus().then(setStatus);
    refreshStatus();
    return subscribeToAppState(refreshStatus);
  }, [permission]);

  const requestAccess = useCallback(async () => {
    // On Android a request pauses the app, even if the permission is already granted.
    const isGranted = (await permission.getStatus()) === 'granted';
    const nextStatus = isGranted ? 'granted' : await permission.requestAccess();
    setStatus(nextStatus);
    return nextStatus === 'granted';
  }, [permission]);

  return { status, requestAccess };
}
