import { getLocalDate, shiftDate, type LocalDate } from '../dates';
import { isWallTimeUnique, resolveWallTime, type WallTime } from '../wallTime';
import { EVERY_WEEKDAY, findWeekdayDate } from '../weekdays';
import type { NotificationData, Trigger } from './notification';

/** An alert at the same wall time on one or more weekdays. */
export interface Recurrence {
  data: NotificationData;
  time: WallTime;
  timezone: string;
  weekdays: readonly number[];
  /** No alert is due before this date. Its `time` is in the future. */
  firstDate: LocalDate;
}

/** Returns the first date on which the wall time `time` occurs after `instant`. */
export function findNextDate(time: WallTime, instant: Date, timezone: string): LocalDate {
  const date = getLocalDate(instant, timezone);
  return resolveWallTime(date, time, timezone) > instant ? date : shiftDate(date, 1);
}

export function getNextAlertTime({ weekdays, firstDate, time, timezone }: Recurrence): Date {
  const [date = firstDate] = weekdays.map((weekday) => findWeekdayDate(firstDate, weekday)).sort();
  return resolveWallTime(date, time, timezone);
}

/** The fewest triggers that ring indefinitely. They cannot omit the dates before `firstDate`. */
export function buildRepeatingTriggers(time: WallTime, weekdays: readonly number[]): Trigger[] {
  if (weekdays.length === EVERY_WEEKDAY.length) return [{ type: 'daily', time }];
  return weekdays.map((weekday) => ({ type: 'weekly', time, weekday }));
}

/**
 * Like `buildRepeatingTriggers`, but a weekday whose next alert would be wrong gets `weekCount`
 * dated triggers instead. An alert is wrong before `firstDate`, and unreliable at a time that DST
 * skips or repeats, where the platforms differ.
 */
export function buildExactTriggers(
  recurrence: Recurrence,
  now: Date,
  weekCount: number,
): Trigger[] {
  const { time, timezone, weekdays, firstDate } = recurrence;
  const nextDate = findNextDate(time, now, timezone);
  const repeatingWeekdays = weekdays.filter((weekday) => {
    const date = findWeekdayDate(nextDate, weekday);
    return date >= firstDate && isWallTimeUnique(date, time, timezone);
  });
  const datedTriggers = weekdays
    .filter((weekday) => !repeatingWeekdays.includes(weekday))
    .map((weekday) => findWeekdayDate(firstDate, weekday))
    .flatMap((date) => Array.from({ length: weekCount }, (_, index) => shiftDate(date, index * 7)))
    .map((date): Trigger => ({
      type: 'date',
      at: resolveWallTime(date, time, timezone).toISOString(),
    }));
  return [...buildRepeatingTriggers(time, repeatingWeekdays), ...datedTriggers];
}
