import { addMinutes } from 'date-fns/addMinutes';

import type { LocalDate } from '../dates';
import { sumBy } from '../numbers';
import {
  getAlarmDate,
  listMissionOccurrences,
  listRepeatTimes,
  MAX_DELIVERY_DELAY_MINUTES,
  type Occurrence,
} from './alarms';
import { listNextAlerts, type Alert, type AlertState } from './alerts';
import {
  buildDatedNotification,
  buildNotification,
  type PlannedNotification,
  type Trigger,
} from './notification';
import { buildExactTriggers, buildRepeatingTriggers, type Recurrence } from './recurrence';
import { isDateSettled } from '../promises/checks';
import { hasUpcomingAlarm, type PromiseFields } from '../promises/promises';

/** iOS silently discards pending notifications beyond this count. */
export const MAX_PENDING_COUNT = 64;
/** Reserves capacity for a mission's repeats, an early completion, snoozes and fasting reminders. */
const MAX_FIRST_ALERT_COUNT = 42;
const MISSION_LOOKAHEAD_DAYS = 14;
/** A weekday without its repeating trigger gets the largest of these counts within the limit. */
const DATED_WEEK_COUNTS = [1, 3, 8];

export interface PlanInput extends AlertState {
  /** The dated notifications that are pending in the system, and any that the user has just requested. */
  pendingAlerts: readonly Alert[];
}

/** Returns every local notification that should be pending. Earlier steps have priority. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const { now } = input;
  const plan = new Map<Alert | Occurrence, PlannedNotification[]>();
  const retainedAlerts = input.pendingAlerts.filter((alert) => shouldRetainAlert(alert, input));
  const nextAlerts = listNextAlerts(input);
  const missions = listMissionOccurrences(input, MISSION_LOOKAHEAD_DAYS);

  /** Replaces the notifications of `source`, unless the plan would exceed the limit. */
  function addNotificationsWithinLimit(
    source: Alert | Occurrence,
    notifications: PlannedNotification[],
  ): void {
    const otherCount = sumBy([...plan], ([key, group]) => (key === source ? 0 : group.length));
    if (otherCount + notifications.length <= MAX_PENDING_COUNT) plan.set(source, notifications);
  }

  function addAlert(alert: Alert): void {
    addNotificationsWithinLimit(alert, [buildDatedNotification(alert.data, alert.at)]);
  }

  function addRecurrences(buildTriggers: (recurrence: Recurrence) => Trigger[]): void {
    for (const alert of nextAlerts) {
      if (!alert.recurrence) continue;
      const triggers = buildTriggers(alert.recurrence);
      const notifications = triggers.map((trigger) => buildNotification(alert.data, trigger));
      addNotificationsWithinLimit(alert, notifications);
    }
  }

  function addRepeats(occurrence: Occurrence): void {
    addNotificationsWithinLimit(occurrence, buildMissionRepeats(occurrence, now));
  }

  retainedAlerts.forEach(addAlert);
  nextAlerts.forEach(addAlert);
  missions.slice(0, 1).forEach(addRepeats);
  addRecurrences(({ time, weekdays }) => buildRepeatingTriggers(time, weekdays));
  missions.filter(isFirstOfPromise).forEach(addRepeats);
  for (const weekCount of DATED_WEEK_COUNTS) {
    addRecurrences((recurrence) => buildExactTriggers(recurrence, now, weekCount));
  }
  missions.forEach(addRepeats);
  return [...plan.values()].flat();
}

/** True if, with `promise` saved, every alarm can ring without the app being opened. */
export function canScheduleAlarm(
  promise: PromiseFields,
  storedPromises: readonly PromiseFields[],
  today: LocalDate,
): boolean {
  if (!hasUpcomingAlarm(promise, today)) return true;
  const others = storedPromises.filter(
    (other) => other.id !== promise.id && hasUpcomingAlarm(other, today),
  );
  const triggerCount = sumBy([promise, ...others], ({ time, repeatDays }) =>
    Math.max(1, buildRepeatingTriggers(time, repeatDays).length),
  );
  return triggerCount <= MAX_FIRST_ALERT_COUNT;
}

/** Snoozes, test alarms and late deliveries are not derived from the records, so they are retained. */
function shouldRetainAlert({ data, at }: Alert, input: PlanInput): boolean {
  const { now, timezone, promises } = input;
  const isRequested = data.kind === 'snooze' || data.kind === 'test_alarm';
  const isExpired = addMinutes(at, MAX_DELIVERY_DELAY_MINUTES) <= now;
  if (isExpired || (at > now && !isRequested)) return false;
  if (!('promiseId' in data)) return true;

  const promise = promises.find(({ id }) => id === data.promiseId);
  if (!promise?.active || !promise.alarm) return false;
  const date = 'date' in data ? data.date : getAlarmDate(promise, at, timezone);
  return !isDateSettled(promise, date, input);
}

function buildMissionRepeats(
  { promiseId, date, at }: Occurrence,
  now: Date,
): PlannedNotification[] {
  return listRepeatTimes(at, now).map((repeatTime) =>
    buildDatedNotification({ kind: 'mission_repeat', promiseId, date }, repeatTime),
  );
}

function isFirstOfPromise(occurrence: Occurrence, index: number, all: Occurrence[]): boolean {
  return all.findIndex(({ promiseId }) => promiseId === occurrence.promiseId) === index;
}
