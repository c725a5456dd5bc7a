import { useMemo } from 'react';

import { findActiveFast, type Fast, type FastPlan } from '@/domain/fasting';

import { useAccount } from './useAccount';
import { useRecords } from './useRecords';

const DEFAULT_PLAN: FastPlan = '16:8';

export function useActiveFast(): Fast | undefined {
  const fasts = useRecords('fasts');
  return useMemo(() => findActiveFast(fasts), [fasts]);
}

/** Returns the plan of the next fast. */
export function useFastingPlan(): FastPlan {
  return useAccount((account) => account.profile?.fastingPlan ?? DEFAULT_PLAN);
}
