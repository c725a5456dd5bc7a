import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useGoals } from '@/components/goals/useGoals';
import { Button } from '@/components/ui/Button';
import { isGoalOpen } from '@/domain/goals/goals';
import { joinDetails } from '@/domain/text';
import { useRecord } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';

import { ActionCard } from './ActionCard';
import { useDateDetail } from './useDateDetail';

export function GoalCheckInCard({ card }: { card: Schemas['GoalCheckInCard'] }) {
  const { t } = useTranslation();
  const { saveRecord, deleteRecord } = useWrites();
  const goal = useGoals().find(({ id }) => id === card.goalId);
  const storedCheckIn = useRecord('goalCheckIns', card.checkInId);
  const dateDetail = useDateDetail('goalCheckIns', card.date);
  if (!goal?.title) return null;

  const checkIn = { id: card.checkInId, goalId: card.goalId, date: card.date, met: true };
  // Without a check-in, an `unchanged` goal was met by the day's entries.
  const isMet =
    storedCheckIn?.deletedAt === null ? storedCheckIn.met : card.outcome === 'unchanged';
  const isEditable = card.outcome === 'completed' && (isGoalOpen(goal) || goal.isProvisional);

  function toggleCheckIn() {
    if (!isMet) return saveRecord('goalCheckIns', checkIn);
    return card.wasMarkedMissed
      ? saveRecord('goalCheckIns', { ...checkIn, met: false })
      : deleteRecord('goalCheckIns', checkIn);
  }

  const label = t(isMet ? 'common.undo' : 'chatActions.check');
  return (
    <ActionCard
      area="goal"
      icon={isMet ? 'flag-checkered' : 'flag-outline'}
      variant={isMet ? 'tinted' : 'plain'}
      title={goal.title}
      subtitle={joinDetails([t(isMet ? 'chatActions.goalMet' : 'chatActions.notDone'), dateDetail])}
      action={
        isEditable && <Button variant="text" tone="goal" label={label} onPress={toggleCheckIn} />
      }
    />
  );
}
