import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityLevelChoice } from '@/components/profile/ActivityLevelChoice';
import { BodyTypeChoice } from '@/components/profile/BodyTypeChoice';
import { PreferenceChoice } from '@/components/profile/PreferenceChoice';
import { SexChoice } from '@/components/profile/SexChoice';
import { Button } from '@/components/ui/Button';

import { useOnboardingFlow } from './onboardingFlow';
import { PageLayout } from './PageLayout';

export function SexPage() {
  const { answers, updateAnswers } = useOnboardingFlow();
  return (
    <ChoicePage name="sex">
      <SexChoice value={answers.sex} onChange={(sex) => updateAnswers({ sex })} />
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
    </ChoicePage>
  );
}

export function PreferencesPage() {
  const { answers, updateAnswers } = useOnboardingFlow();
  return (
    <ChoicePage name="preferences">
      <PreferenceChoice
        value={answers.preferences}
        onChange={(preferences) => updateAnswers({ preferences })}
      />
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
