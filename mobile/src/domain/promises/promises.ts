import { min as getEarliestTime } from 'date-fns/min';
import isDeepEqual from 'fast-deep-equal';

import type { RecordOf, Schemas } from '@/api/types';

import { getLocalDate, type LocalDate } from '../dates';
import type { RecordFields } from '../records';
import { changeSchedule } from './schedules';

export type DailyPromise = RecordOf<'promises'>;
export type PromiseFields = RecordFields<'promises'>;
export type PromiseCheck = RecordOf<'promiseChecks'>;
export type Mission = Schemas['Mission'];

const ALARM_FIELDS = ['time', 'repeatDays', 'startDate', 'alarm', 'mission', 'active'] as const;

/** Previews the history that the server derives when `fields` replace `stored` at `now`. */
export function applyPromiseChange(
  stored: PromiseFields | undefined,
  fields: PromiseFields,
  now: Date,
  timezone: string,
): PromiseFields {
  const isAlarmKept =
    stored && ALARM_FIELDS.every((name) => isDeepEqual(stored[name], fields[name]));
  return {
    ...fields,
    ...changeSchedule(stored ?? fields, fields, getLocalDate(now, timezone)),
    alarmChangedAt: isAlarmKept ? stored.alarmChangedAt : now.toISOString(),
  };
}

/** A deleted promise counts as paused from the date of its deletion. */
export function pauseIfDeleted(promise: DailyPromise, timezone: string): DailyPromise {
  if (promise.deletedAt === null) return promise;
  // For an offline deletion, `deletedAt` is the time of its arrival at the server.
  const deletionDate = getLocalDate(
    getEarliestTime([promise.updatedAt, promise.deletedAt]),
    timezone,
  );
  return { ...promise, ...changeSchedule(promise, { ...promise, active: false }, deletionDate) };
}

/** True for a one-time promise whose date is before `date`. */
export function hasPromiseEnded(promise: PromiseFields, date: LocalDate): boolean {
  return promise.repeatDays.length === 0 && promise.startDate < date;
}

export function hasUpcomingAlarm(promise: PromiseFields, today: LocalDate): boolean {
  return promise.active && promise.alarm && !hasPromiseEnded(promise, today);
}

/** Promises without a time come last. */
export function sortByTime(promises: readonly DailyPromise[]): DailyPromise[] {
  const getKey = ({ isAnyTime, time, title, id }: DailyPromise) =>
    (isAnyTime ? `24:00${title}` : time) + id;
  return [...promises].sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

export function isPromiseDone(
  promiseId: string,
  checks: readonly PromiseCheck[],
  date: LocalDate,
): boolean {
  return checks.some(
    (check) => check.promiseId === promiseId && check.date === date && check.doneAt !== null,
  );
}

/** A stored mission applies only to an alarm, and only while the tier includes missions. */
export function getActiveMission(promise: PromiseFields, hasMissionFeature: boolean): Mission {
  return promise.alarm && hasMissionFeature ? promise.mission : 'none';
}
