/** The server has the same rules; see contract/promise-schedules.json. */
import isDeepEqual from 'fast-deep-equal';

import { RETAINED_DAY_COUNT } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

import { countDaysBetween, shiftDate, type LocalDate } from '../dates';
import { getWeekday } from '../weekdays';

/** Every field that decides on which dates a promise is due. */
export interface Schedule extends Omit<Schemas['PastSchedule'], 'endDate' | 'timesPerWeek'> {
  /** A schedule that an earlier release stored on the device has none. */
  timesPerWeek?: number | null;
}

type PastSchedule = Schemas['PastSchedule'];

export interface ScheduleHistory extends Schedule {
  /** Oldest first. A promise that the first release stored on the device has none. */
  pastSchedules?: PastSchedule[];
}

/** Returns `history` with `schedule` applied from `changeDate`. Earlier dates are kept. */
export function changeSchedule(
  history: ScheduleHistory,
  schedule: Schedule,
  changeDate: LocalDate,
): Required<ScheduleHistory> {
  const { pastSchedules = [] } = history;
  const [current, next] = [pickSchedule(history), pickSchedule(schedule)];
  const endDate = shiftDate(changeDate, -1);
  const hasApplied = pastSchedules.every((past) => past.endDate < endDate);
  const endedSchedules = hasApplied && !isDeepEqual(current, next) ? [{ ...current, endDate }] : [];
  return { ...next, pastSchedules: [...pastSchedules, ...endedSchedules] };
}

export function isPromiseDue(history: ScheduleHistory, date: LocalDate): boolean {
  const { active, startDate, repeatDays } = getSchedule(history, date);
  if (!active || date < startDate) return false;
  return repeatDays.length === 0 ? date === startDate : repeatDays.includes(getWeekday(date));
}

/**
 * True if no due date lies strictly between `lastDoneDate` and `date`. A streak also ends once its
 * last check is older than the checks that a device retains.
 */
export function isStreakUnbroken(
  history: ScheduleHistory,
  lastDoneDate: LocalDate,
  date: LocalDate,
): boolean {
  const elapsedDayCount = countDaysBetween(lastDoneDate, date);
  if (getSchedule(history, date).repeatDays.length === 0) return elapsedDayCount === 0;
  for (let offset = 1; offset < elapsedDayCount; offset++) {
    if (isPromiseDue(history, shiftDate(lastDoneDate, offset))) return false;
  }
  return elapsedDayCount < RETAINED_DAY_COUNT;
}

/** No date before this one was due. */
export function getFirstDate({ startDate, pastSchedules = [] }: ScheduleHistory): LocalDate {
  return pastSchedules.reduce(
    (first, past) => (past.startDate < first ? past.startDate : first),
    startDate,
  );
}

export function isWeekly(history: ScheduleHistory, date: LocalDate): boolean {
  return Boolean(getSchedule(history, date).timesPerWeek);
}

export function getSchedule(history: ScheduleHistory, date: LocalDate): Schedule {
  return history.pastSchedules?.find(({ endDate }) => date <= endDate) ?? history;
}

function pickSchedule(schedule: Schedule): Required<Schedule> {
  const { repeatDays, startDate, active, timesPerWeek = null } = schedule;
  return { repeatDays, startDate, active, timesPerWeek };
}
