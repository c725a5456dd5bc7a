import type { Workout } from '@/api/types';

import type { LoggedDays } from './loggedDays';
import { listDates } from './periods';
import { shiftDate, type LocalDate } from '../dates';

/** Every device holds this many days of entries, on every tier. */
export const SUMMARY_DAY_COUNT = 30;

interface LoggingSummary {
  /** Fewer than `SUMMARY_DAY_COUNT` for a new account, and at least 1. */
  countedDayCount: number;
  loggedDayCount: number;
  workoutCount: number;
}

/** Counts the logged days and confirmed workouts of the `SUMMARY_DAY_COUNT` days up to `today`. */
export function summarizeLogging(
  { loggedDates, firstCountedDate }: LoggedDays,
  workouts: readonly Workout[],
  today: LocalDate,
): LoggingSummary {
  const dates = listDates({ start: shiftDate(today, 1 - SUMMARY_DAY_COUNT), end: today });
  const isCounted = ({ isDraft, localDate }: Workout) => !isDraft && dates.includes(localDate);
  return {
    countedDayCount: Math.max(1, dates.filter((date) => date >= firstCountedDate).length),
    loggedDayCount: dates.filter((date) => loggedDates.has(date)).length,
    workoutCount: workouts.filter(isCounted).length,
  };
}
