import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type LocalDate } from '@/domain/dates';
import type { Clock } from '@/services/clock';

import { useAccount } from './useAccount';
import { useAccountSession } from './useAuth';

const DATE_CHECK_INTERVAL_MS = 15_000;

/** Calls `listener` on an interval, and on resume because timers stop in the background. */
function subscribeToTicks(intervalMs: number, listener: () => void): () => void {
  const timer = setInterval(listener, intervalMs);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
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

/** Returns the user's local date, and re-renders the caller only when it changes. */
export function useToday(): LocalDate {
  const { clock } = useAccountSession();
  const timezone = useAccount((account) => account.timezone);
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTicks(DATE_CHECK_INTERVAL_MS, listener),
    [],
  );
  return useSyncExternalStore(subscribe, () => getLocalDate(clock.getTime(), timezone));
}
