import { millisecondsInMinute } from 'date-fns/constants';

import type { Account } from '@/api/types';

import { getLocalDate, shiftDate, toZonedDate, type LocalDate } from '../dates';
import { getWallTime, resolveWallTime, type WallTime } from '../wallTime';

/** What an instant's diary date depends on. An `Account` has both fields. */
export type DiaryZone = Pick<Account, 'timezone' | 'dayStartChanges'>;

/**
 * Returns the date that `instant` counts toward. It uses the day start that was effective at
 * `instant`, so no later change alters the result. A change never reopens a date that had ended
 * when it was made. See contract/diary-dates.json.
 */
export function getDiaryDate(instant: Date | string, zone: DiaryZone): LocalDate {
  const { timezone, dayStartChanges } = zone;
  const zonedTime = toZonedDate(instant, timezone);
  const calendarDate = getLocalDate(instant, timezone);
  const pastChanges = dayStartChanges.filter(
    ({ since }) => Date.parse(since) <= zonedTime.getTime(),
  );
  const change = pastChanges.at(-1);
  if (!change || zonedTime.getHours() >= change.hour) return calendarDate;
  const earlierZone = { timezone, dayStartChanges: pastChanges.slice(0, -1) };
  const hadDateStarted = getDiaryDate(change.since, earlierZone) === calendarDate;
  return hadDateStarted ? calendarDate : shiftDate(calendarDate, -1);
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
