import { v5 as createUuidV5 } from 'uuid';

import {
  getNextStartDate,
  isGoalOpen,
  type Goal,
  type GoalDay,
  type GoalProposal,
} from '@/domain/goals/goals';
import { deriveDailyId, type RecordFields } from '@/domain/records';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

/**
 * The returned function rejects if the device cannot store a write. During onboarding it replaces
 * the set of any earlier attempt.
 */
export function useSaveGoalSet(setId: string): (proposals: GoalProposal[]) => Promise<void> {
  const { writer } = useAccountSession();
  const { updateProfile } = useWrites();
  const isOnboarded = useAccount((account) => account.profile !== null);
  const waterTarget = useAccount((account) => account.targets.waterTargetGlasses);
  const allGoals = useRecords('goals');
  const storedGoals = allGoals.filter((goal) =>
    isOnboarded ? goal.setId === setId : isGoalOpen(goal),
  );
  const startDate = getNextStartDate(allGoals, useToday());

  // A goal's id follows from its set and index, so saving twice writes the same records.
  function buildGoal(
    { title, metric, target }: GoalProposal,
    index: number,
  ): RecordFields<'goals'> {
    const id = createUuidV5(String(index), setId);
    return {
      id,
      setId,
      title,
      metric,
      target,
      startDate,
      state: 'active',
      metDays: [],
      pastTargets: [],
      isProvisional: false,
    };
  }

  return async (proposals) => {
    const goals = proposals.map(buildGoal);
    const removedGoals = storedGoals.filter(({ id }) => !goals.some((goal) => goal.id === id));
    for (const goal of removedGoals) await writer.deleteRecord('goals', goal);
    for (const goal of goals) await writer.saveRecord('goals', goal);
    // The server aligns the water target too; this write shows it while offline.
    const waterGoal = goals.find(({ metric }) => metric === 'water_glasses');
    if (isOnboarded && waterGoal && waterGoal.target !== waterTarget) {
      await updateProfile({ waterTargetGlasses: waterGoal.target });
    }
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
