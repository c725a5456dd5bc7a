import { millisecondsInMinute } from 'date-fns/constants';

import type { LocalDate } from '@/domain/dates';
import { isMissionExpired } from '@/domain/promises/checks';
import { getActiveMission, type DailyPromise } from '@/domain/promises/promises';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';

/** Returns whether `promise` has a mission, and whether it can still be solved for `date`. */
export function useMissionState(
  promise: DailyPromise | undefined,
  date: LocalDate,
): 'none' | 'open' | 'expired' {
  const hasMissionFeature = useHasFeature('mission_alarms');
  const timezone = useAccount((account) => account.timezone);
  const now = useNow(millisecondsInMinute);
  if (!promise || getActiveMission(promise, hasMissionFeature) === 'none') return 'none';
  return isMissionExpired(date, now, timezone) ? 'expired' : 'open';
}
