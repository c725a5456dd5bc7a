import { useMemo } from 'react';

import {
  compareGoals,
  computeClosedResults,
  previewWaterTarget,
  type Goal,
} from '@/domain/goals/goals';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecords, useStatsRecords } from '@/hooks/useRecords';
import { getRetentionStart } from '@/sync/replica/retention';

import { useGoalTitle } from './useGoalTitle';

/** Returns the goals in display order, with current titles, targets and closed results. */
export function useGoals(): Goal[] {
  const goals = useRecords('goals');
  const checkIns = useRecords('goalCheckIns');
  const records = useStatsRecords();
  const today = useToday();
  const getTitle = useGoalTitle();
  const queuedWaterTarget = useQueuedWaterTarget();
  return useMemo(() => {
    const sources = { checkIns, records, today, retentionStart: getRetentionStart(today) };
    return [...goals]
      .sort(compareGoals)
      .map((goal) => previewWaterTarget(goal, queuedWaterTarget, today))
      .map((goal) => ({ ...computeClosedResults(goal, sources), title: getTitle(goal) }));
  }, [goals, checkIns, records, today, getTitle, queuedWaterTarget]);
}

/** Returns the water target if it has not reached the server, and otherwise null. */
function useQueuedWaterTarget(): number | null {
  const { replica } = useAccountSession();
  return useAccount(({ targets }) =>
    targets.waterTargetGlasses === replica.getServerAccount().targets.waterTargetGlasses
      ? null
      : targets.waterTargetGlasses,
  );
}
