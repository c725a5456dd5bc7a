/** The server has the same rules; see contract/promise-streaks.json. */
import { daysInWeek } from 'date-fns/constants';

import { RETAINED_DAY_COUNT } from '@/api/generated/constants';

import { countDaysBetween, shiftDate, type LocalDate } from '../dates';
import {
  getSchedule,
  isPromiseDue,
  isStreakUnbroken,
  isWeekly,
  type ScheduleHistory,
} from './schedules';
import { getPeriodRange, listDates } from '../stats/periods';

/** A date that was done, or that is a rest day. */
interface Check {
  isRest: boolean;
  /** The streak as of this date. */
  streak: number;
}

export interface PromiseHistory {
  schedules: ScheduleHistory;
  checks: ReadonlyMap<LocalDate, Check>;
  firstWeekday: number;
}

export interface WeekProgress {
  doneCount: number;
  targetCount: number;
}

/** Returns the stored streak of `date`, or counts it if `date` has no check. */
export function getStreak(history: PromiseHistory, date: LocalDate): number {
  return history.checks.get(date)?.streak ?? countStreak(history, date);
}

/** Returns `history` with a check on `date` and its streak. Later checks are not recounted. */
export function addCheck(
  history: PromiseHistory,
  date: LocalDate,
  isRest: boolean,
): PromiseHistory {
  const checks = new Map(history.checks).set(date, { isRest, streak: 0 });
  const streak = countStreak({ ...history, checks }, date);
  return { ...history, checks: checks.set(date, { isRest, streak }) };
}

/** Returns the progress as of `date`. The target is prorated for rest days and inactive dates. */
export function getWeekProgress(history: PromiseHistory, date: LocalDate): WeekProgress {
  const { schedules, checks } = history;
  const elapsedDates = listWeekDatesUntil(history, date);
  const excusedCount = elapsedDates.filter(
    (day) => checks.get(day)?.isRest || !isPromiseDue(schedules, day),
  ).length;
  const timesPerWeek = getSchedule(schedules, date).timesPerWeek ?? daysInWeek;
  return {
    doneCount: elapsedDates.filter((day) => isDone(history, day)).length,
    targetCount: Math.ceil((timesPerWeek * (daysInWeek - excusedCount)) / daysInWeek),
  };
}

export function isTargetReached({ doneCount, targetCount }: WeekProgress): boolean {
  return doneCount >= targetCount;
}

/**
 * Returns the streak as of `date`: in weeks if the schedule is weekly, and otherwise in days. It
 * reads the stored streak of one earlier check. A pending day or week does not end a streak.
 */
function countStreak(history: PromiseHistory, date: LocalDate): number {
  return isWeekly(history.schedules, date)
    ? countEarlierWeeks(history, date) + Number(isWeekKept(history, date))
    : countEarlierDays(history, date) + Number(isDone(history, date));
}

function countEarlierDays(history: PromiseHistory, date: LocalDate): number {
  const lastDate = findLastCheckDate(history, date);
  if (!lastDate || isWeekly(history.schedules, lastDate)) return 0;
  return isStreakUnbroken(history.schedules, lastDate, date) ? getStreak(history, lastDate) : 0;
}

function countEarlierWeeks(history: PromiseHistory, date: LocalDate): number {
  const weekStart = getWeekStart(history, date);
  const lastDate = findLastCheckDate(history, weekStart);
  if (!lastDate || !isWeekly(history.schedules, lastDate)) return 0;
  const lastWeekStart = getWeekStart(history, lastDate);
  if (countDaysBetween(lastWeekStart, date) >= RETAINED_DAY_COUNT) return 0;
  for (
    let end = shiftDate(weekStart, -1);
    end >= lastWeekStart;
    end = shiftDate(end, -daysInWeek)
  ) {
    if (!isWeekKept(history, end) && !isTargetReached(getWeekProgress(history, end))) return 0;
  }
  return getStreak(history, lastDate);
}

/** A check that reached the target of its own date keeps the week, whatever changes later. */
function isWeekKept(history: PromiseHistory, date: LocalDate): boolean {
  return listWeekDatesUntil(history, date)
    .filter((day) => history.checks.has(day) && isWeekly(history.schedules, day))
    .map((day) => getWeekProgress(history, day))
    .some((progress) => progress.doneCount > 0 && isTargetReached(progress));
}

function isDone({ checks }: PromiseHistory, date: LocalDate): boolean {
  return checks.get(date)?.isRest === false;
}

function findLastCheckDate({ checks }: PromiseHistory, before: LocalDate): LocalDate | undefined {
  return [...checks.keys()]
    .filter((date) => date < before)
    .sort()
    .at(-1);
}

function getWeekStart({ firstWeekday }: PromiseHistory, date: LocalDate): LocalDate {
  return getPeriodRange('week', date, firstWeekday).start;
}

function listWeekDatesUntil(history: PromiseHistory, date: LocalDate): LocalDate[] {
  return listDates({ start: getWeekStart(history, date), end: date });
}
