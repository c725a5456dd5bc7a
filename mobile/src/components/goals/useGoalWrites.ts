import { v5 as createUuidV5 } from 'uuid';

import type { Goal, GoalDay, GoalProposal } from '@/domain/goals/goals';
import { deriveDailyId, type RecordFields } from '@/domain/records';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

/** The returned function rejects if the device cannot store a write. */
export function useSaveGoalSet(setId: string): (proposals: GoalProposal[]) => Promise<void> {
  const { writer } = useAccountSession();
  const storedGoals = useRecords('goals').filter((goal) => goal.setId === setId);
  const startDate = useToday();

  // A goal's id follows from its set and index, so saving twice writes the same records.
  function buildGoal(
    { title, metric, target }: GoalProposal,
    index: number,
  ): RecordFields<'goals'> {
    const id = createUuidV5(String(index), setId);
    return { id, setId, title, metric, target, startDate, state: 'active', metDays: [] };
  }

  return async (proposals) => {
    const goals = proposals.map(buildGoal);
    const removedGoals = storedGoals.filter(({ id }) => !goals.some((goal) => goal.id === id));
    for (const goal of removedGoals) await writer.deleteRecord('goals', goal);
    for (const goal of goals) await writer.saveRecord('goals', goal);
  };
}

/** Toggling back to what the entries say removes the override, so later entries count again. */
export function useToggleCheckIn(): (goal: Goal, day: GoalDay) => Promise<boolean> {
  const { haptics } = useServices();
  const { saveRecord, deleteRecord } = useWrites();
  return (goal, { date, isMet, isTargetReached }) => {
    haptics.playTap();
    const id = deriveDailyId(goal.id, 'goalCheckIns', date);
    const checkIn = { id, goalId: goal.id, date, met: !isMet };
    return checkIn.met === isTargetReached
      ? deleteRecord('goalCheckIns', checkIn)
      : saveRecord('goalCheckIns', checkIn);
  };
}
