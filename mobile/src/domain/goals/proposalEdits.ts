import isDeepEqual from 'fast-deep-equal';

import { MAX_GOALS_PER_SET } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

import type { GoalProposal } from './goals';

export function isSameGoal(first: GoalProposal, second: GoalProposal): boolean {
  return first.metric === 'manual' ? first.title === second.title : first.metric === second.metric;
}

/**
 * Carries the edits that turned `baseGoals` into `editedGoals` over to new `proposals`. An
 * untouched goal follows the proposals, and a measurable goal that left the catalog is dropped.
 */
export function rebaseProposalEdits(
  baseGoals: readonly GoalProposal[],
  editedGoals: readonly GoalProposal[],
  { proposals, catalog }: Schemas['GoalProposals'],
): GoalProposal[] {
  const keptGoals = editedGoals.flatMap((goal) => {
    const isUntouched = baseGoals.some((base) => isDeepEqual(base, goal));
    if (isUntouched) return proposals.filter((proposal) => isSameGoal(proposal, goal));
    return goal.metric === 'manual' || includesGoal(catalog, goal) ? [goal] : [];
  });
  const newGoals = proposals.filter((goal) => !includesGoal([...baseGoals, ...keptGoals], goal));
  const goals = [...keptGoals, ...newGoals].slice(0, MAX_GOALS_PER_SET);
  return goals.length > 0 ? goals : proposals;
}

function includesGoal(goals: readonly GoalProposal[], goal: GoalProposal): boolean {
  return goals.some((other) => isSameGoal(other, goal));
}
