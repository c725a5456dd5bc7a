import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  parseNotificationData,
  parseReceivedData,
  type NotificationData,
} from '@/domain/notifications/notification';

import type { PermissionStatus } from '../permission';
import type {
  AlarmAction,
  Channel,
  LocalNotification,
  Push,
  PushEvent,
  PushLabels,
  PushToken,
} from './push';
import { canScheduleExactAlarms, openExactAlarmSettings } from '../../../modules/exact-alarms';
import { trackSystemDialog } from '../systemDialog';

const { AndroidAudioUsage, AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const ALARM_CATEGORY = 'alarm';
const ALARM_ACTIONS: AlarmAction[] = ['done', 'snooze'];
const ALARM_VIBRATION_PATTERN_MS = [0, 600, 300, 600, 300, 600];
/** The expo-notifications plugin in app.json bundles this file. */
const ALARM_SOUND_FILE = 'alarm.wav';

/** Android keeps an existing channel's settings, so changing more than a name needs a new id. */
const CHANNEL_IDS: Record<Channel, string> = {
  alarms: 'alarms_v2',
  reminders: 'reminders',
  messages: 'messages',
};
/** The first release's alarm channel, which has the default sound. */
const OBSOLETE_CHANNEL_ID = 'alarms';

export function createExpoPush(): Push {
  const muteFilters = new Set<(data: NotificationData) => boolean>();

  // Without a handler, a notification that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const data = parseNotificationData(request.content.data);
      const isMuted = data !== null && [...muteFilters].some((isMatch) => isMatch(data));
      return {
        shouldShowBanner: !isMuted,
        shouldShowList: !isMuted,
        shouldPlaySound: !isMuted,
        shouldSetBadge: false,
      };
    },
  });

  return {
    registerChannelsAndActions,
    onReceive,
    openExactAlarmSettings,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    getPermissions: async () => ({
      status: toPermissionStatus(await Notifications.getPermissionsAsync()),
      hasExactAlarms: canScheduleExactAlarms(),
    }),
    async requestPermission() {
      return toPermissionStatus(await trackSystemDialog(Notifications.requestPermissionsAsync()));
    },
    getToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),
    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    },
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content: { data } }) => ({
        id: identifier,
        data: parseNotificationData(data),
        at: typeof data?.scheduledAt === 'string' ? new Date(data.scheduledAt) : null,
      }));
    },
    async scheduleNotification(notification) {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: buildContent(notification),
        trigger: buildTrigger(notification),
      });
    },
    async dismissNotifications(isMatch) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        const data = parseNotificationData(request.content.data);
        if (data && isMatch(data)) await Notifications.dismissNotificationAsync(request.identifier);
      }
    },
    muteNotifications(isMatch) {
      muteFilters.add(isMatch);
      return () => void muteFilters.delete(isMatch);
    },
  };
}

async function registerChannelsAndActions({ channels, actions }: PushLabels): Promise<void> {
  if (Platform.OS === 'android') await createChannels(channels);
  await Notifications.setNotificationCategoryAsync(
    ALARM_CATEGORY,
    ALARM_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: actions[action],
      // A background action reaches no listener once the app has been terminated.
      options: { opensAppToForeground: true },
    })),
  );
}

async function createChannels(names: PushLabels['channels']): Promise<void> {
  await Notifications.deleteNotificationChannelAsync(OBSOLETE_CHANNEL_ID);
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.alarms, {
    name: names.alarms,
    importance: AndroidImportance.MAX,
    sound: ALARM_SOUND_FILE,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.reminders, {
    name: names.reminders,
    importance: AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.messages, {
    name: names.messages,
    importance: AndroidImportance.DEFAULT,
  });
}

/** Android 13 reports `denied` before its first prompt, and `granted: true` when disabled. */
function toPermissionStatus(response: Notifications.PermissionResponse): PermissionStatus {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

function buildContent(notification: LocalNotification): Notifications.NotificationContentInput {
  const { title, body, data, trigger } = notification;
  const isAlarm = notification.channel === 'alarms';
  return {
    title,
    body,
    // iOS lists a dated trigger as an interval, so the instant is stored in the data.
    data: trigger.type === 'date' ? { ...data, scheduledAt: trigger.at } : data,
    sound: isAlarm ? ALARM_SOUND_FILE : true,
    interruptionLevel: isAlarm ? 'timeSensitive' : 'active',
    ...(notification.hasAlarmActions && { categoryIdentifier: ALARM_CATEGORY }),
  };
}

function buildTrigger(notification: LocalNotification): Notifications.NotificationTriggerInput {
  const { trigger } = notification;
  const channelId = CHANNEL_IDS[notification.channel];
  if (trigger.type === 'date') {
    return { type: SchedulableTriggerInputTypes.DATE, date: new Date(trigger.at), channelId };
  }
  const hour = Number(trigger.time.slice(0, 2));
  const minute = Number(trigger.time.slice(3));
  if (trigger.type === 'daily') {
    return { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId };
  }
  // The library counts weekdays from Sunday.
  const weekday = (trigger.weekday % 7) + 1;
  return { type: SchedulableTriggerInputTypes.WEEKLY, weekday, hour, minute, channelId };
}

function onReceive(listener: (event: PushEvent) => void): () => void {
  function emitEvent(action: PushEvent['action'], { request, date }: Notifications.Notification) {
    const data = parseReceivedData(request.content.data);
    // `date` is in seconds on iOS and in milliseconds on Android.
    const deliveredAt = new Date(Platform.OS === 'ios' ? date * 1000 : date);
    if (data) listener({ action, data, deliveredAt });
  }

  function handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    // Android does not dismiss a notification when one of its actions is pressed.
    void Notifications.dismissNotificationAsync(notification.request.identifier);
    emitEvent(ALARM_ACTIONS.find((action) => action === actionIdentifier) ?? 'open', notification);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((received) => emitEvent('arrive', received)),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
