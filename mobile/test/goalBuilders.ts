import type { Schemas } from '@/api/types';
import type { Goal, GoalProposal } from '@/domain/goals/goals';

import { buildSyncColumns, TODAY } from './builders';

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    ...buildSyncColumns(),
    setId: '7b0c1f3e-5a52-4c7e-9d1a-2f6e8b4c0a11',
    title: 'Drink 8 glasses a day',
    metric: 'water_glasses',
    target: 8,
    startDate: TODAY,
    state: 'active',
    metDays: [],
    pastTargets: [],
    isProvisional: false,
    ...overrides,
  };
}

/** The progress of a goal whose entries reached its target on day 1. */
export function buildReachedProgress(goal: Goal): Schemas['GoalWeek'] {
  const { setId, startDate } = goal;
  const days = [
    { date: startDate, value: goal.target, target: goal.target, isTargetReached: true, met: true },
  ];
  return {
    setId,
    startDate,
    dayNumber: 1,
    state: 'active',
    goals: [{ ...goal, metDayCount: 1, days }],
  };
}

const WATER_PROPOSAL: GoalProposal = {
  title: 'Drink 8 glasses a day',
  metric: 'water_glasses',
  target: 8,
  targetRange: { minimum: 2, maximum: 30, step: 1, displayUnitSize: 1 },
  adjustment: null,
};

const SLEEP_PROPOSAL: GoalProposal = {
  title: 'Sleep 7 hours a night',
  metric: 'sleep_minutes',
  target: 420,
  targetRange: { minimum: 300, maximum: 720, step: 30, displayUnitSize: 60 },
  adjustment: null,
};

export const GOAL_PROPOSALS: Schemas['GoalProposals'] = {
  proposals: [WATER_PROPOSAL, SLEEP_PROPOSAL],
  catalog: [WATER_PROPOSAL, SLEEP_PROPOSAL],
};
