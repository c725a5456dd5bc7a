import { TZDate } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date as YYYY-MM-DD. Such strings sort chronologically. */
export type LocalDate = string;

export function getLocalDate(instant: Date | string, timezone: string): LocalDate {
  return formatISO(toZonedDate(instant, timezone), { representation: 'date' });
}

export function toZonedDate(instant: Date | string, timezone: string): TZDate {
  return new TZDate(new Date(instant), timezone);
}

/** Returns midnight UTC of `date`, for calendar arithmetic that no time zone can shift. */
export function toCalendarDate(date: LocalDate): TZDate {
  return toZonedDate(date, 'UTC');
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(earlierDate: LocalDate, laterDate: LocalDate): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}
