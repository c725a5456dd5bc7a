import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Alert } from '@/domain/notifications/alerts';
import { hasTriggerElapsed } from '@/domain/notifications/notification';
import { readJson } from '@/services/keyValueStorage';
import type { LocalNotification, PushLabels, PushPermissions } from '@/services/push/push';
import type { Services } from '@/services/services';
import { reportUnexpectedError } from '@/sync/errorReporting';
import { createRetryLoop } from '@/sync/retryLoop';
import { getDeviceStorage } from '@/sync/storageKeys';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

/** Supplies the signed-in account's labels and plan. */
export interface NotificationSource {
  labels: PushLabels;
  planNotifications(pendingAlerts: Alert[]): LocalNotification[];
}

interface SchedulerState extends PushPermissions {
  hasPlannedNotifications: boolean;
  /** True once this installation has shown the system's prompt, for any account. */
  hasRequestedPermission: boolean;
}

/** Synchronizes the system's pending notifications with the plan. A failed run is retried. */
export interface NotificationScheduler {
  store: StoreApi<SchedulerState>;
  /** Replans from `source`. Null cancels and dismisses every notification. */
  setSource(source: NotificationSource | null): Promise<void>;
  /** Rereads the permissions and the time, and replans. */
  replan(): Promise<void>;
  /** Shows the system's prompt and replans. Resolves to true if notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Schedules a snooze or a test alarm. */
  addAlert(alert: Alert): Promise<void>;
}

export function createNotificationScheduler(services: Services): NotificationScheduler {
  const { push, clock, device, crashReporter } = services;
  const store = createStore<SchedulerState>(() => ({
    status: 'undetermined',
    hasExactAlarms: true,
    hasPlannedNotifications: false,
    hasRequestedPermission: false,
  }));
  const deviceStorage = getDeviceStorage(services.storage);
  // Kept in memory, so that each launch schedules everything again: a force stop cancels Android's
  // alarms although they are still listed as pending.
  const signaturesById = new Map<string, string>();
  const requestedAlerts: Alert[] = [];
  let source: NotificationSource | null | undefined;

  const loop = createRetryLoop(crashReporter, async () => {
    if (source) await applyPlan(source);
    else if (source === null) await removeAllNotifications();
  });

  async function applyPlan({ labels, planNotifications }: NotificationSource): Promise<void> {
    await push.registerChannelsAndActions(labels);
    const permissions = await push.getPermissions();
    const hasRequestedPermission =
      (await readJson(deviceStorage, PERMISSION_REQUESTED_KEY, z.literal(true))) !== null;
    const scheduled = await push.listScheduled();
    const pendingAlerts = scheduled.flatMap(({ data, at }) => (data && at ? { data, at } : []));
    const requestCount = requestedAlerts.length;
    const plan = planNotifications([...pendingAlerts, ...requestedAlerts]);
    store.setState({
      ...permissions,
      hasRequestedPermission,
      hasPlannedNotifications: plan.length > 0,
    });

    const scheduledIds = scheduled.map(({ id }) => id);
    await cancelNotifications(scheduledIds.filter((id) => !plan.some((next) => next.id === id)));
    if (permissions.status === 'granted') {
      const { timezone } = device.getSettings();
      await Promise.all(
        plan.map((next) => scheduleIfChanged(next, scheduledIds.includes(next.id), timezone)),
      );
    }
    requestedAlerts.splice(0, requestCount);
  }

  async function scheduleIfChanged(
    notification: LocalNotification,
    isPending: boolean,
    timezone: string,
  ) {
    // Android fixes an alarm's instant and exactness when it is scheduled.
    const conditions = [timezone, store.getState().hasExactAlarms];
    const signature = JSON.stringify([notification, conditions]);
    const isUnchanged = isPending && signaturesById.get(notification.id) === signature;
    if (isUnchanged || hasTriggerElapsed(notification.trigger, clock.getTime())) return;
    await push.scheduleNotification(notification);
    signaturesById.set(notification.id, signature);
  }

  async function cancelNotifications(ids: string[]): Promise<void> {
    await Promise.all(ids.map((id) => push.cancelNotification(id)));
  }

  async function removeAllNotifications(): Promise<void> {
    await cancelNotifications((await push.listScheduled()).map(({ id }) => id));
    await push.dismissNotifications(() => true);
    store.setState({ hasPlannedNotifications: false });
  }

  return {
    store,
    replan: loop.trigger,
    setSource(nextSource) {
      source = nextSource;
      return loop.trigger();
    },
    async requestPermission() {
      const status = await push.requestPermission();
      await deviceStorage
        .setItem(PERMISSION_REQUESTED_KEY, 'true')
        .catch((error) => reportUnexpectedError(crashReporter, error));
      await loop.trigger();
      return status === 'granted';
    },
    addAlert(alert) {
      requestedAlerts.push(alert);
      return loop.trigger();
    },
  };
}
