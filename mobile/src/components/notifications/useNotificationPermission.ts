import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PushPermissions } from '@/services/push/push';
import { useServices } from '@/services/services';
import { askConfirmation } from '@/stores/overlays';
import { useStores } from '@/stores/stores';

/** Follows changes that the user makes in the system's settings. */
export function useNotificationPermission(): PushPermissions {
  return useStore(useStores().notifications.store);
}

export function useCanAlarmsRing(): boolean {
  const areAlarmsEnabled = useStore(useStores().preferences, (state) => state.areAlarmsEnabled);
  return useNotificationPermission().status === 'granted' && areAlarmsEnabled;
}

/**
 * Returns a function that asks for notifications and then, on Android, for exact alarms. It
 * resolves to true if notifications are allowed.
 */
export function useRequestAlarmPermissions(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { push } = useServices();
  const { notifications } = useStores();

  async function offerExactAlarms(): Promise<void> {
    const isAccepted = await askConfirmation({
      title: t('notifications.exact.title'),
      message: t('notifications.exact.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isAccepted) push.openExactAlarmSettings();
  }

  return async () => {
    const isGranted = await notifications.requestPermission();
    if (isGranted && !notifications.store.getState().hasExactAlarms) await offerExactAlarms();
    return isGranted;
  };
}
