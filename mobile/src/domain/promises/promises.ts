import { min as getEarliestTime } from 'date-fns/min';
import isDeepEqual from 'fast-deep-equal';

import type { RecordOf, Schemas } from '@/api/types';

import { getLocalDate, type LocalDate } from '../dates';
import { deriveDailyId, type RecordFields } from '../records';
import { changeSchedule, isPromiseDue, isStreakUnbroken } from './schedules';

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

export function sortByTime(promises: readonly DailyPromise[]): DailyPromise[] {
  return [...promises].sort((first, second) =>
    first.time + first.id < second.time + second.id ? -1 : 1,
  );
}

export function listDuePromises(
  promises: readonly DailyPromise[],
  date: LocalDate,
): DailyPromise[] {
  return sortByTime(promises.filter((promise) => isPromiseDue(promise, date)));
}

export function isPromiseDone(
  promiseId: string,
  checks: readonly PromiseCheck[],
  date: LocalDate,
): boolean {
  return listDoneChecks(promiseId, checks).some((check) => check.date === date);
}

export function countPromises(
  promises: readonly DailyPromise[],
  checks: readonly PromiseCheck[],
  date: LocalDate,
): { dueCount: number; doneCount: number } {
  const duePromises = listDuePromises(promises, date);
  const donePromises = duePromises.filter(({ id }) => isPromiseDone(id, checks, date));
  return { dueCount: duePromises.length, doneCount: donePromises.length };
}

/**
 * Returns the streak as of `date`, which does not break it while it is still pending. Each check
 * stores the streak that ends with it, so only the latest one is needed.
 */
export function countStreak(
  promise: PromiseFields,
  checks: readonly PromiseCheck[],
  date: LocalDate,
): number {
  const [latestCheck] = listDoneChecks(promise.id, checks)
    .filter((check) => check.date <= date)
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
  if (!latestCheck) return 0;
  return isStreakUnbroken(promise, latestCheck.date, date) ? latestCheck.streak : 0;
}

/** Previews the streak that the server derives. A null `doneAt` unchecks the promise. */
export function buildCheckFields(
  promise: PromiseFields,
  checks: readonly PromiseCheck[],
  { date, doneAt }: Pick<PromiseCheck, 'date' | 'doneAt'>,
): RecordFields<'promiseChecks'> {
  const earlierChecks = checks.filter((check) => check.date < date);
  return {
    id: deriveDailyId(promise.id, 'promiseChecks', date),
    promiseId: promise.id,
    date,
    doneAt,
    streak: doneAt ? countStreak(promise, earlierChecks, date) + 1 : 0,
  };
}

/** A stored mission applies only to an alarm, and only while the tier includes missions. */
export function getActiveMission(promise: PromiseFields, hasMissionFeature: boolean): Mission {
  return promise.alarm && hasMissionFeature ? promise.mission : 'none';
}

function listDoneChecks(promiseId: string, checks: readonly PromiseCheck[]): PromiseCheck[] {
  return checks.filter((check) => check.promiseId === promiseId && check.doneAt !== null);
}
