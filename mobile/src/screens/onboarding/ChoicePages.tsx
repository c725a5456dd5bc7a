import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TRACKING_BY_PRESET } from '@/api/generated/constants';
import { ActivityLevelChoice } from '@/components/profile/ActivityLevelChoice';
import { BodyTypeChoice } from '@/components/profile/BodyTypeChoice';
import { PreferenceChoice } from '@/components/profile/PreferenceChoice';
import { SexChoice } from '@/components/profile/SexChoice';
import { Button } from '@/components/ui/Button';

import { useOnboardingFlow } from './onboardingFlow';
import { PageLayout } from './PageLayout';
import { PageScene } from './PageScene';

export function SexPage() {
  const { answers, updateAnswers } = useOnboardingFlow();
  return (
    <ChoicePage name="sex">
      <SexChoice value={answers.sex} onChange={(sex) => updateAnswers({ sex })} />
      <PageScene icon="hand-wave-outline" area="coach" />
    </ChoicePage>
  );
}

export function BodyTypePage() {
  const { answers, updateAnswers } = useOnboardingFlow();
  return (
    <ChoicePage name="bodyType">
      <BodyTypeChoice
        value={answers.bodyType}
        onChange={(bodyType) => updateAnswers({ bodyType })}
      />
    </ChoicePage>
  );
}

export function ActivityLevelPage() {
  const { answers, updateAnswers } = useOnboardingFlow();
  return (
    <ChoicePage name="activityLevel">
      <ActivityLevelChoice
        value={answers.activityLevel}
        onChange={(activityLevel) => updateAnswers({ activityLevel })}
      />
      <PageScene icon="shoe-sneaker" area="goal" />
    </ChoicePage>
  );
}

export function PreferencesPage() {
  const { answers, trackingPreset, updateAnswers } = useOnboardingFlow();
  return (
    <ChoicePage name="preferences">
      <PreferenceChoice
        value={answers.preferences}
        tracking={TRACKING_BY_PRESET[trackingPreset]}
        onChange={(preferences) => updateAnswers({ preferences })}
      />
      <PageScene icon="target" area="goal" />
    </ChoicePage>
  );
}

interface ChoicePageProps {
  name: 'sex' | 'bodyType' | 'activityLevel' | 'preferences';
  children: ReactNode;
}

function ChoicePage({ name, children }: ChoicePageProps) {
  const { t } = useTranslation();
  const { answers, showNextPage } = useOnboardingFlow();
  return (
    <PageLayout
      title={t(`onboarding.${name}.title`)}
      message={t(`onboarding.${name}.message`)}
      footer={
        <Button label={t('common.continue')} isDisabled={!answers[name]} onPress={showNextPage} />
      }
    >
      {children}
    </PageLayout>
  );
}
