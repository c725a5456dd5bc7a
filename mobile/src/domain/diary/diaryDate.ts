import { millisecondsInMinute } from 'date-fns/constants';

import type { Account } from '@/api/types';

import { getLocalDate, shiftDate, toZonedDate, type LocalDate } from '../dates';
import { getWallTime, resolveWallTime, type WallTime } from '../wallTime';

/** What an instant's diary date depends on. An `Account` has both fields. */
export type DiaryZone = Pick<Account, 'timezone' | 'dayStartChanges'>;

/**
 * Returns the date that `instant` counts toward. It uses the day start that was effective at
 * `instant`, so no later change alters the result. See contract/diary-dates.json.
 */
export function getDiaryDate(instant: Date | string, zone: DiaryZone): LocalDate {
  const zonedTime = toZonedDate(instant, zone.timezone);
  const change = zone.dayStartChanges
    .filter(({ since }) => Date.parse(since) <= zonedTime.getTime())
    .at(-1);
  const calendarDate = getLocalDate(instant, zone.timezone);
  return change && zonedTime.getHours() < change.hour ? shiftDate(calendarDate, -1) : calendarDate;
}

/**
 * Returns the instant of `time` in the diary date `date`, which can end after midnight. See
 * contract/diary-times.json.
 */
export function resolveDiaryTime(date: LocalDate, time: WallTime, zone: DiaryZone): Date {
  const onNextDate = resolveWallTime(shiftDate(date, 1), time, zone.timezone);
  if (getDiaryDate(onNextDate, zone) === date) return onNextDate;
  return resolveWallTime(date, time, zone.timezone);
}

/** Returns the wall time of `instant` in the diary date `date`; `instant` if it is already in it. */
export function moveToDiaryDate(instant: Date, date: LocalDate, zone: DiaryZone): Date {
  if (getDiaryDate(instant, zone) === date) return instant;
  const minuteStart = resolveDiaryTime(date, getWallTime(instant, zone.timezone), zone);
  return new Date(minuteStart.getTime() + (instant.getTime() % millisecondsInMinute));
}
