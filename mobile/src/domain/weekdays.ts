import { shiftDate, type LocalDate } from './dates';

/** ISO weekdays: Monday is 1 and Sunday is 7. */
export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function findWeekdayDate(date: LocalDate, weekday: number): LocalDate {
  return shiftDate(date, (weekday - getWeekday(date) + 7) % 7);
}

export function listWeekdaysFrom(firstWeekday: number): number[] {
  return [...EVERY_WEEKDAY.slice(firstWeekday - 1), ...EVERY_WEEKDAY.slice(0, firstWeekday - 1)];
}
