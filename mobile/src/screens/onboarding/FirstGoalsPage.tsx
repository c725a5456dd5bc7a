import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { GoalSetEditor, GoalSetSkeleton } from '@/components/goals/GoalSetEditor';
import { useSaveGoalSet } from '@/components/goals/useGoalWrites';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconBadge } from '@/components/ui/IconBadge';
import { Metric } from '@/components/ui/Metric';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { GoalProposal } from '@/domain/goals/goals';
import { rebaseProposalEdits } from '@/domain/goals/proposalEdits';
import { deriveDailyId } from '@/domain/records';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';

import { useOnboardingFlow } from './onboardingFlow';
import { PageLayout } from './PageLayout';
import { PageScene } from './PageScene';
import { buildProfileWrite } from './profileWrite';

export function FirstGoalsPage() {
  const { t } = useTranslation();
  const { api } = useAccountSession();
  const flow = useOnboardingFlow();
  const { editedGoals, baseGoals, setEditedGoals } = flow;
  const profile = buildProfileWrite(flow);
  const preview = useQuery({
    queryKey: ['transient', 'profilePreview', profile],
    queryFn: () => readData(api.POST('/profile/preview', { body: profile })),
  });
  const proposals = preview.data?.goals.proposals ?? [];
  const goals =
    editedGoals && preview.data
      ? rebaseProposalEdits(baseGoals ?? proposals, editedGoals, preview.data.goals)
      : proposals;
  const completion = useCompleteOnboarding(profile, goals);

  return (
    <PageLayout
      title={t('onboarding.goalsTitle')}
      message={t('goals.pickMessage')}
      footer={
        <Button
          label={t('goals.accept')}
          isDisabled={!preview.data}
          isLoading={completion.isPending}
          onPress={completion.mutate}
        />
      }
    >
      {preview.isPending && <GoalSetSkeleton />}
      {preview.isLoadingError && (
        <ErrorState failure={toFailure(preview.error)} onRetry={preview.refetch} />
      )}
      {preview.data && (
        <>
          {preview.data.calories && <CalorieTargetCard {...preview.data.calories} />}
          <GoalSetEditor
            proposals={goals}
            catalog={preview.data.goals.catalog}
            onChange={(changedGoals) => setEditedGoals(changedGoals, proposals)}
          />
          <PageScene icon="flag-variant-outline" area="coach" />
        </>
      )}
    </PageLayout>
  );
}

function useCompleteOnboarding(profile: Schemas['ProfileWrite'], goals: GoalProposal[]) {
  const navigation = useNavigation();
  const { api, replica, userId } = useAccountSession();
  const { deleteDraft } = useOnboardingFlow();
  const { reportOutcome } = useWrites();
  // A retry on the same date writes the same set. A later one starts a new set on day 1.
  const saveGoalSet = useSaveGoalSet(deriveDailyId(userId, 'goals', useToday()));

  async function completeOnboarding(): Promise<void> {
    // The profile ends onboarding, so the goals are stored before it.
    await saveGoalSet(goals);
    const account = await readData(api.PUT('/profile', { body: profile }));
    navigation.reset({
      routes:
        account.entitlement.tier === 'basic'
          ? [{ name: 'Tabs' }, { name: 'Paywall' }]
          : [{ name: 'Tabs' }],
    });
    replica.mergeServerChanges({ account });
    void replica.synchronize();
    await deleteDraft();
  }

  return useMutation({ mutationFn: () => reportOutcome(completeOnboarding()) });
}

function CalorieTargetCard({ calorieTarget, basis }: Schemas['CalorieProposalRead']) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon="fire" area="meal" size="md" />
        <Column grow>
          <Text variant="label" tone="textMuted">
            {t('onboarding.calorieTarget')}
          </Text>
          <Metric value={formatNumber(calorieTarget)} unit={t('units.kcal')} />
        </Column>
      </Row>
      <Text variant="label" weight="regular" tone="textMuted">
        {t('onboarding.calorieNote', { basis: t(`onboarding.calorieBasis.${basis}`) })}
      </Text>
    </Card>
  );
}
