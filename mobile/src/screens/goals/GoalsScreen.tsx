import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GOAL_APPEARANCES } from '@/components/goals/goalAppearances';
import { GoalCelebration } from '@/components/goals/GoalCelebration';
import { useSaveGoalSet } from '@/components/goals/useGoalWrites';
import { useOpenWeek } from '@/components/goals/useOpenWeek';
import { usePickGoalsAction } from '@/components/goals/usePickGoalsAction';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import type { OpenWeek } from '@/domain/goals/goals';
import { useWrites } from '@/hooks/useWrites';
import { askConfirmation } from '@/stores/overlays';

import { OpenGoalCard } from './OpenGoalCard';
import { PastWeeks } from './PastWeeks';
import { WeekCard } from './WeekCard';

export function GoalsScreen() {
  const { t } = useTranslation();
  const pickGoalsAction = usePickGoalsAction();
  const week = useOpenWeek();
  return (
    <>
      <StackScreen area="goal" title={t('goals.title')}>
        <SyncNotice />
        {week ? (
          <OpenWeekSection week={week} />
        ) : (
          <EmptyState
            {...GOAL_APPEARANCES.manual}
            title={t('goals.emptyTitle')}
            message={t('goals.emptyMessage')}
            action={pickGoalsAction}
          />
        )}
        <PastWeeks />
      </StackScreen>
      {week && <GoalCelebration week={week} />}
    </>
  );
}

function OpenWeekSection({ week }: { week: OpenWeek }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportOutcome } = useWrites();
  const saveGoalSet = useSaveGoalSet(week.setId);

  async function restartWeek(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('goals.restart.title'),
      message: t('goals.restart.message'),
      confirmLabel: t('goals.restart.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await reportOutcome(saveGoalSet([])))) navigation.navigate('PickGoals');
  }

  return (
    <>
      <WeekCard week={week} />
      {week.goals.map((goal) => (
        <OpenGoalCard key={goal.id} goal={goal} />
      ))}
      {!week.isRecapDue && (
        <Button
          label={t('goals.restart.action')}
          variant="text"
          tone="textMuted"
          onPress={restartWeek}
        />
      )}
    </>
  );
}
