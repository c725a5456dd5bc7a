import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readData } from '@/api/client';
import {
  buildOpenGoal,
  buildOpenWeek,
  isGoalOpen,
  type Goal,
  type OpenGoal,
  type OpenWeek,
} from '@/domain/goals/goals';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecords, useStatsRecords } from '@/hooks/useRecords';
import { getRetentionStart } from '@/sync/replica/retention';

import { useGoals } from './useGoals';

export function useHasOpenGoals(): boolean {
  return useRecords('goals').some(isGoalOpen);
}

/** Returns the open set of goals with each day's result, or null if no set is open. */
export function useOpenWeek(): OpenWeek | null {
  const sources = useWeekSources();
  return useMemo(() => buildOpenWeek(sources), [sources]);
}

/** Returns a goal with each day's result, or undefined if it accepts no check-ins. */
export function useOpenGoal(goalId: string): OpenGoal | undefined {
  const sources = useWeekSources();
  const goal = sources.goals.find(({ id }) => id === goalId);
  return goal && acceptsCheckIns(goal) ? buildOpenGoal(goal, sources) : undefined;
}

/** Returns every goal, with each day's result if it accepts check-ins. */
export function useGoalResults(): (Goal | OpenGoal)[] {
  const sources = useWeekSources();
  return useMemo(
    () =>
      sources.goals.map((goal) => (acceptsCheckIns(goal) ? buildOpenGoal(goal, sources) : goal)),
    [sources],
  );
}

function acceptsCheckIns(goal: Goal): boolean {
  return isGoalOpen(goal) || goal.isProvisional;
}

function useWeekSources() {
  const { api } = useAccountSession();
  const goals = useGoals();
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
    () => ({ goals, checkIns, records, retentionStart, progress, today }),
    [goals, checkIns, records, retentionStart, progress, today],
  );
}
