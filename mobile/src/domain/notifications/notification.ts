import { z } from 'zod';

import type { WallTime } from '../wallTime';

const promiseId = z.string();
const date = z.string();

const notificationDataSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alarm'), promiseId }),
  z.object({ kind: z.literal('mission_repeat'), promiseId, date }),
  z.object({ kind: z.literal('snooze'), promiseId, date }),
  z.object({ kind: z.literal('test_alarm') }),
  z.object({ kind: z.literal('fast_start') }),
  z.object({ kind: z.literal('fast_goal') }),
  z.object({ kind: z.literal('fast_overdue') }),
  z.object({ kind: z.literal('period_reminder') }),
]);

const serverPushDataSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('coach_message') }),
  z.object({ kind: z.literal('report'), reportId: z.uuid() }),
]);

/** A notification's payload, which the system includes in the response event. */
export type NotificationData = z.infer<typeof notificationDataSchema>;
/** The data of a local notification or of a push from the server. */
export type ReceivedData = NotificationData | z.infer<typeof serverPushDataSchema>;
export type PromiseNotificationData = Extract<NotificationData, { promiseId: string }>;

/** Repeating triggers follow the device's wall time. `weekday` is ISO; `at` is an ISO instant. */
export type Trigger =
  | { type: 'daily'; time: WallTime }
  | { type: 'weekly'; time: WallTime; weekday: number }
  | { type: 'date'; at: string };

export interface PlannedNotification {
  /** Derived from the subject and the trigger, so that a replan gives the same id. */
  id: string;
  data: NotificationData;
  trigger: Trigger;
}

/** Returns null for data that this version of the app does not recognize. */
export function parseNotificationData(data: unknown): NotificationData | null {
  return notificationDataSchema.safeParse(data).data ?? null;
}

export function parseReceivedData(data: unknown): ReceivedData | null {
  return serverPushDataSchema.safeParse(data).data ?? parseNotificationData(data);
}

export function isFastingReminder({ kind }: NotificationData): boolean {
  return kind === 'fast_start' || kind === 'fast_goal' || kind === 'fast_overdue';
}

export function buildNotification(data: NotificationData, trigger: Trigger): PlannedNotification {
  const subject = 'promiseId' in data ? `${data.kind}.${data.promiseId}` : data.kind;
  return { id: `${subject}.${formatTriggerKey(trigger)}`, data, trigger };
}

export function buildDatedNotification(data: NotificationData, at: Date): PlannedNotification {
  return buildNotification(data, { type: 'date', at: at.toISOString() });
}

export function hasTriggerElapsed(trigger: Trigger, now: Date): boolean {
  return trigger.type === 'date' && new Date(trigger.at) <= now;
}

function formatTriggerKey(trigger: Trigger): string {
  switch (trigger.type) {
    case 'daily':
      return `daily.${trigger.time}`;
    case 'weekly':
      return `weekday${trigger.weekday}.${trigger.time}`;
    case 'date':
      return trigger.at;
  }
}
