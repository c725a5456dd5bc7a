import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import type { Collection } from '@/api/types';
import { getLocalDate, type LocalDate } from '@/domain/dates';
import { getDiaryDate, type DiaryZone } from '@/domain/diary/diaryDate';
import { subscribeToAppState } from '@/services/appState';
import type { Clock } from '@/services/clock';

import { useAccount } from './useAccount';
import { useAccountSession } from './useAuth';

const DATE_CHECK_INTERVAL_MS = 15_000;
const CALENDAR_COLLECTIONS: readonly Collection[] = [
  'cycleDays',
  'healthDays',
  'promises',
  'promiseChecks',
];

/** Calls `listener` on an interval, and on resume because timers stop in the background. */
function subscribeToTicks(intervalMs: number, listener: () => void): () => void {
  const timer = setInterval(listener, intervalMs);
  const unsubscribe = subscribeToAppState(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Returns the server's current time, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  return useClockTime(useAccountSession().clock, intervalMs);
}

export function useClockTime(clock: Clock, intervalMs: number): Date {
  const [now, setNow] = useState(() => clock.getTime());
  useEffect(() => subscribeToTicks(intervalMs, () => setNow(clock.getTime())), [clock, intervalMs]);
  return now;
}

/** Returns the account's day starts with `timezone`, which defaults to the account's. */
export function useDiaryZone(timezone?: string): DiaryZone {
  const accountTimezone = useAccount((account) => account.timezone);
  const dayStartChanges = useAccount((account) => account.dayStartChanges);
  return useMemo(
    () => ({ timezone: timezone ?? accountTimezone, dayStartChanges }),
    [timezone, accountTimezone, dayStartChanges],
  );
}

/** Returns the current diary date, for entries, totals, goals and streaks. */
export function useToday(): LocalDate {
  const zone = useDiaryZone();
  return useCurrentDate((now) => getDiaryDate(now, zone));
}

/** Returns the current local date, for promises, cycle days, steps, sleep and the AI allowance. */
export function useCalendarDate(): LocalDate {
  const timezone = useAccount((account) => account.timezone);
  return useCurrentDate((now) => getLocalDate(now, timezone));
}

/** Returns the current date of the kind that the records of `collection` have. */
export function useCollectionToday(collection: Collection): LocalDate {
  const diaryDate = useToday();
  const calendarDate = useCalendarDate();
  return CALENDAR_COLLECTIONS.includes(collection) ? calendarDate : diaryDate;
}

const subscribeToDateChecks = (listener: () => void) =>
  subscribeToTicks(DATE_CHECK_INTERVAL_MS, listener);

/** Re-renders the caller only when the result of `getDate` changes. */
function useCurrentDate(getDate: (now: Date) => LocalDate): LocalDate {
  const { clock } = useAccountSession();
  return useSyncExternalStore(subscribeToDateChecks, () => getDate(clock.getTime()));
}
