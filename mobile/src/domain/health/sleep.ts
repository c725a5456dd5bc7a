import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getLocalDate, type LocalDate } from '../dates';

/** `start` is inclusive and `end` is exclusive. */
export interface TimeInterval {
  start: Date;
  end: Date;
}

interface SleepSession {
  endMs: number;
  asleepMs: number;
}

/** A shorter time awake belongs to the same night. */
const MIN_SESSION_GAP_MS = 2 * millisecondsInHour;

/** Returns the minutes in the union of `asleepIntervals`, by the date on which each sleep ended. */
export function sumSleepByWakeDate(
  asleepIntervals: readonly TimeInterval[],
  timezone: string,
): Map<LocalDate, number> {
  const minutesByDate = new Map<LocalDate, number>();
  for (const { endMs, asleepMs } of groupSleepSessions(asleepIntervals)) {
    const wakeDate = getLocalDate(new Date(endMs), timezone);
    const minutes = Math.round(asleepMs / millisecondsInMinute);
    minutesByDate.set(wakeDate, (minutesByDate.get(wakeDate) ?? 0) + minutes);
  }
  return minutesByDate;
}

function groupSleepSessions(intervals: readonly TimeInterval[]): SleepSession[] {
  const sortedIntervals = intervals
    .map(({ start, end }) => ({ startMs: start.getTime(), endMs: end.getTime() }))
    .sort((first, second) => first.startMs - second.startMs);
  const sessions: SleepSession[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const session = sessions.at(-1);
    if (!session || startMs - session.endMs >= MIN_SESSION_GAP_MS) {
      sessions.push({ endMs, asleepMs: endMs - startMs });
    } else if (endMs > session.endMs) {
      session.asleepMs += endMs - Math.max(startMs, session.endMs);
      session.endMs = endMs;
    }
  }
  return sessions;
}
