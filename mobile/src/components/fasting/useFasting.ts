import { useMemo } from 'react';

import {
  findActiveFast,
  getFastProgress,
  type Fast,
  type FastPlan,
  type FastProgress,
} from '@/domain/fasting/fasting';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';

const DEFAULT_PLAN: FastPlan = '16:8';
const PROGRESS_INTERVAL_MS = 15_000;

export function useActiveFast(): Fast | undefined {
  const fasts = useRecords('fasts');
  return useMemo(() => findActiveFast(fasts), [fasts]);
}

/** Returns the plan of the next fast. */
export function useFastingPlan(): FastPlan {
  return useAccount((account) => account.profile?.fastingPlan ?? DEFAULT_PLAN);
}

/** Re-renders the caller often enough for a display in whole minutes. */
export function useFastProgress(fast: Fast): FastProgress {
  return getFastProgress(fast, useNow(PROGRESS_INTERVAL_MS));
}
