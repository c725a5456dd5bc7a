import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { GoalSetEditor, GoalSetSkeleton } from '@/components/goals/GoalSetEditor';
import { useSaveGoalSet } from '@/components/goals/useGoalWrites';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { getNextStartDate, type GoalProposal } from '@/domain/goals/goals';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

export function PickGoalsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useAccountSession();
  const { device } = useServices();
  const { reportOutcome } = useWrites();
  const [setId] = useState(() => device.createUuid());
  const [editedProposals, setEditedProposals] = useState<GoalProposal[]>();
  const saveGoalSet = useSaveGoalSet(setId);
  const today = useToday();
  const goals = useRecords('goals');
  const [isFirstSet] = useState(goals.length === 0);
  const startsToday = getNextStartDate(goals, today) === today;
  const query = useQuery({
    queryKey: ['transient', 'goalProposals', setId],
    queryFn: () => readData(api.GET('/goals/proposals')),
  });
  const proposals = editedProposals ?? query.data?.proposals ?? [];
  const acceptance = useMutation({
    mutationFn: () => reportOutcome(saveGoalSet(proposals)),
    onSuccess: (isSaved) => isSaved && navigation.dispatch(StackActions.popTo('Goals')),
  });

  return (
    <StackScreen
      area="goal"
      footer={
        <Button
          label={t('goals.accept')}
          tone="goal"
          isDisabled={proposals.length === 0}
          isLoading={acceptance.isPending}
          onPress={acceptance.mutate}
        />
      }
    >
      <ScreenIntroduction
        title={t(isFirstSet ? 'goals.firstPickTitle' : 'goals.pickTitle')}
        message={t(startsToday ? 'goals.pickMessage' : 'goals.pickMessageTomorrow')}
      />
      {query.isLoadingError && (
        <Notice
          icon="cloud-off-outline"
          area="goal"
          title={t('goals.proposalsFailed.title')}
          message={t('goals.proposalsFailed.message')}
        >
          <Button label={t('common.retry')} tone="goal" isCompact onPress={query.refetch} />
        </Notice>
      )}
      {query.isPending && !editedProposals ? (
        <GoalSetSkeleton />
      ) : (
        <GoalSetEditor
          proposals={proposals}
          catalog={query.data?.catalog ?? []}
          onChange={setEditedProposals}
        />
      )}
    </StackScreen>
  );
}
