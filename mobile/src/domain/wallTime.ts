import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import { toZonedDate, type LocalDate } from './dates';

/** A time of day as HH:MM, in whichever time zone the user is. Such strings sort chronologically. */
export type WallTime = string;

export function getWallTime(instant: Date, timezone: string): WallTime {
  return lightFormat(toZonedDate(instant, timezone), 'HH:mm');
}

/**
 * Returns the instant at which the clock shows `time` on `date`. A time that DST repeats gives its
 * first instant, and one that DST skips gives the end of the gap.
 */
export function resolveWallTime(date: LocalDate, time: WallTime, timezone: string): Date {
  for (let wallMs = toWallMs(date, time); ; wallMs += millisecondsInMinute) {
    const [firstInstantMs] = listInstants(wallMs, timezone);
    if (firstInstantMs !== undefined) return new Date(firstInstantMs);
  }
}

/** False for a time that a DST transition skips or repeats. */
export function isWallTimeUnique(date: LocalDate, time: WallTime, timezone: string): boolean {
  return listInstants(toWallMs(date, time), timezone).length === 1;
}

function toWallMs(date: LocalDate, time: WallTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Tries the UTC offsets of the day before and the day after, which differ around a transition. */
function listInstants(wallMs: number, timezone: string): number[] {
  const offsetBeforeMs = getOffsetMs(wallMs - millisecondsInDay, timezone);
  const offsetAfterMs = getOffsetMs(wallMs + millisecondsInDay, timezone);
  if (offsetBeforeMs === offsetAfterMs) return [wallMs - offsetBeforeMs];
  return [wallMs - offsetBeforeMs, wallMs - offsetAfterMs].filter(
    (instantMs) => instantMs + getOffsetMs(instantMs, timezone) === wallMs,
  );
}

function getOffsetMs(instantMs: number, timezone: string): number {
  const offsetMinutes = tzOffset(timezone, new Date(instantMs));
  if (Number.isNaN(offsetMinutes)) throw new RangeError(`No UTC offset for timezone=${timezone}.`);
  return offsetMinutes * millisecondsInMinute;
}
