import { subMilliseconds } from 'date-fns/subMilliseconds';

import { BACKFILL_DAY_COUNT, MISSION_GRACE_PERIOD_MS } from '@/api/generated/constants';

import { countDaysBetween, getLocalDate, type LocalDate } from '../dates';
import { deriveDailyId, type RecordFields } from '../records';
import type { DailyPromise, PromiseCheck } from './promises';
import { isPromiseDue, isWeekly } from './schedules';
import {
  addCheck,
  getStreak,
  getWeekProgress,
  isTargetReached,
  type PromiseHistory,
} from './streaks';

export type CheckState = 'done' | 'rest' | 'open';

/** `optional` is an open date of a weekly promise, and `off` a date that is not due. */
export type DayStatus = CheckState | 'optional' | 'off';

export function buildHistory(
  promise: DailyPromise,
  checks: readonly PromiseCheck[],
  firstWeekday: number,
): PromiseHistory {
  const entries = checks
    .filter((check) => check.promiseId === promise.id && getCheckState(check) !== 'open')
    .map(({ date, doneAt, streak }) => [date, { isRest: doneAt === null, streak }] as const);
  return { schedules: promise, checks: new Map(entries), firstWeekday };
}

/** Also previews the streaks that the server recounts after a backfill or a change of schedule. */
export function previewHistory(
  promise: DailyPromise,
  checks: readonly PromiseCheck[],
  { firstWeekday, today }: { firstWeekday: number; today: LocalDate },
): PromiseHistory {
  const recentChecks = checks
    .filter((check) => check.promiseId === promise.id && !isBackfillExpired(check.date, today))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  const staleIndex = recentChecks.findIndex((check) => isStale(check, promise, recentChecks));
  return (staleIndex < 0 ? [] : recentChecks.slice(staleIndex))
    .filter((check) => getCheckState(check) !== 'open')
    .reduce(
      (history, { date, doneAt }) => addCheck(history, date, doneAt === null),
      buildHistory(promise, checks, firstWeekday),
    );
}

/** Previews the streak that the server derives. */
export function buildCheckFields(
  promiseId: string,
  history: PromiseHistory,
  { date, state, now }: { date: LocalDate; state: CheckState; now: Date },
): RecordFields<'promiseChecks'> {
  const isRest = state === 'rest';
  return {
    id: deriveDailyId(promiseId, 'promiseChecks', date),
    promiseId,
    date,
    doneAt: state === 'done' ? now.toISOString() : null,
    isRest,
    streak: state === 'open' ? 0 : getStreak(addCheck(history, date, isRest), date),
  };
}

export function getCheckState({ doneAt, isRest }: PromiseCheck): CheckState {
  if (doneAt) return 'done';
  return isRest ? 'rest' : 'open';
}

export function getDayStatus({ schedules, checks }: PromiseHistory, date: LocalDate): DayStatus {
  const check = checks.get(date);
  if (check) return check.isRest ? 'rest' : 'done';
  if (!isPromiseDue(schedules, date)) return 'off';
  return isWeekly(schedules, date) ? 'optional' : 'open';
}

/** True if `date` needs no alarm: it is done, is a rest day, or its week's target is reached. */
export function isDateSettled(
  promise: DailyPromise,
  date: LocalDate,
  { checks, firstWeekday }: { checks: readonly PromiseCheck[]; firstWeekday: number },
): boolean {
  const history = buildHistory(promise, checks, firstWeekday);
  const status = getDayStatus(history, date);
  if (status === 'optional') return isTargetReached(getWeekProgress(history, date));
  return status === 'done' || status === 'rest';
}

export function isBackfillExpired(date: LocalDate, today: LocalDate): boolean {
  return countDaysBetween(date, today) > BACKFILL_DAY_COUNT;
}

export function isMissionExpired(date: LocalDate, now: Date, timezone: string): boolean {
  return getLocalDate(subMilliseconds(now, MISSION_GRACE_PERIOD_MS), timezone) > date;
}

/** True if a check of an earlier date, or the schedule of its own date, was written after `check`. */
function isStale(check: PromiseCheck, promise: DailyPromise, checks: PromiseCheck[]): boolean {
  const previousScheduleEnd = promise.pastSchedules?.at(-1)?.endDate;
  const isRescheduled = previousScheduleEnd !== undefined && previousScheduleEnd < check.date;
  return (
    (isRescheduled && promise.updatedAt > check.updatedAt) ||
    checks.some((other) => other.date < check.date && other.updatedAt > check.updatedAt)
  );
}
