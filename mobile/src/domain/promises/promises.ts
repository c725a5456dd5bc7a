import type { RecordOf, Schemas } from '@/api/types';

import { shiftDate, type LocalDate } from '../dates';
import { deriveDailyId, type RecordFields } from '../records';
import { findWeekdayDate, getWeekday } from '../weekdays';

export type DailyPromise = RecordOf<'promises'>;
export type PromiseFields = RecordFields<'promises'>;
export type PromiseCheck = RecordOf<'promiseChecks'>;
export type Mission = Schemas['Mission'];

export function isPromiseDue(promise: PromiseFields, date: LocalDate): boolean {
  if (!promise.active || date < promise.startDate) return false;
  if (promise.repeatDays.length === 0) return date === promise.startDate;
  return promise.repeatDays.includes(getWeekday(date));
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

/** The server has the same rule; see contract/promise-streaks.json. */
export function isStreakUnbroken(
  repeatDays: readonly number[],
  lastDoneDate: LocalDate,
  date: LocalDate,
): boolean {
  const nextDate = shiftDate(lastDoneDate, 1);
  const [nextDueDate] = repeatDays.map((weekday) => findWeekdayDate(nextDate, weekday)).sort();
  return date <= (nextDueDate ?? lastDoneDate);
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
  return isStreakUnbroken(promise.repeatDays, latestCheck.date, date) ? latestCheck.streak : 0;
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
