import { set as setTimeParts } from 'date-fns/set';

import type { Meal } from '@/api/types';

import { getLocalDate, toCalendarDate, toZonedDate, type LocalDate } from '../dates';
import { getEntryTime, type Entry } from './entries';

/** A weight is a measurement, so it cannot be copied. Chat's copy operation has the same rule. */
export type CopyableEntry = Entry<'meals' | 'workouts' | 'water'>;

export interface CopyDestination {
  date: LocalDate;
  /** Defaults to the meal type of each source. */
  mealType?: Meal['mealType'];
}

export function isCopyable(entry: Entry): entry is CopyableEntry {
  return ['meals', 'workouts', 'water'].includes(entry.collection) && !entry.record.isDraft;
}

/** Returns `now` if `date` is today, else the wall time of `source` on `date`. */
export function resolveCopyTime(source: Entry, date: LocalDate, now: Date, timezone: string): Date {
  if (date === getLocalDate(now, timezone)) return now;
  const calendarDate = toCalendarDate(date);
  const sourceTime = toZonedDate(getEntryTime(source), source.record.timezone);
  const copyTime = setTimeParts(toZonedDate(now, timezone), {
    year: calendarDate.getFullYear(),
    month: calendarDate.getMonth(),
    date: calendarDate.getDate(),
    hours: sourceTime.getHours(),
    minutes: sourceTime.getMinutes(),
  });
  return new Date(copyTime.getTime());
}
