import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readData } from '@/api/client';
import { buildOpenWeek, isGoalOpen, type OpenWeek } from '@/domain/goals/goals';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecords, useStatsRecords } from '@/hooks/useRecords';
import { getRetentionStart } from '@/sync/retention';

export function useHasOpenGoals(): boolean {
  return useRecords('goals').some(isGoalOpen);
}

/** Returns the open set of goals with each day's result, or null if no set is open. */
export function useOpenWeek(): OpenWeek | null {
  const { api } = useAccountSession();
  const goals = useRecords('goals');
  const checkIns = useRecords('goalCheckIns');
  const records = useStatsRecords();
  const today = useToday();
  const retentionStart = getRetentionStart(today);
  const { data: progress } = useQuery({
    queryKey: ['user', 'goalProgress'],
    queryFn: () => readData(api.GET('/goals/progress')),
    enabled: goals.some((goal) => isGoalOpen(goal) && goal.startDate < retentionStart),
  });
  return useMemo(
    () => buildOpenWeek({ goals, checkIns, records, retentionStart, progress, today }),
    [goals, checkIns, records, retentionStart, progress, today],
  );
}
