import type {
  NotificationData,
  PlannedNotification,
  ReceivedData,
} from '@/domain/notifications/notification';

import type { PermissionStatus } from '../permission';

/** Android's channels. The server sends its pushes to `messages`. */
export type Channel = 'alarms' | 'reminders' | 'messages';
export type AlarmAction = 'done' | 'snooze';

export interface PushLabels {
  channels: Record<Channel, string>;
  actions: Record<AlarmAction, string>;
}

export interface PushPermissions {
  status: PermissionStatus;
  /** False while Android is allowed to delay alarms. */
  hasExactAlarms: boolean;
}

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface LocalNotification extends PlannedNotification {
  title: string;
  body: string;
  channel: Channel;
  hasAlarmActions: boolean;
}

export interface ScheduledNotification {
  id: string;
  data: NotificationData | null;
  /** Null for a repeating trigger. */
  at: Date | null;
}

export interface PushEvent {
  /** `arrive` is a delivery while the app is open. The others are the user's responses. */
  action: 'arrive' | 'open' | AlarmAction;
  data: ReceivedData;
  deliveredAt: Date;
}

/** Local and remote notifications. */
export interface Push {
  /** Creates or renames the channels and actions. Call it before requesting permission or scheduling. */
  registerChannelsAndActions(labels: PushLabels): Promise<void>;
  getPermissions(): Promise<PushPermissions>;
  /** Shows the system's prompt, if it still allows one. */
  requestPermission(): Promise<PermissionStatus>;
  openExactAlarmSettings(): void;
  /** The APNs or FCM token. */
  getToken(): Promise<PushToken>;
  /** Returns an unsubscribe function. */
  onTokenChange(listener: (token: PushToken) => void): () => void;
  /** Also reports the response that launched the app, once. Returns an unsubscribe function. */
  onReceive(listener: (event: PushEvent) => void): () => void;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes delivered notifications from the system's list. */
  dismissNotifications(isMatch: (data: NotificationData) => boolean): Promise<void>;
  /** Drops matching notifications that arrive in the foreground. Returns an unmute function. */
  muteNotifications(isMatch: (data: NotificationData) => boolean): () => void;
}
