import { useTranslation } from 'react-i18next';

import { RadioCardGroup } from '@/components/profile/RadioCardGroup';
import { Button } from '@/components/ui/Button';

import { useOnboardingFlow } from './onboardingFlow';
import { PageLayout } from './PageLayout';
import { PageScene } from './PageScene';

const OPTIONS = [
  { value: 'everything', icon: 'white-balance-sunny', area: 'coach' },
  { value: 'habits', icon: 'sprout-outline', area: 'goal' },
  { value: 'wellbeing', icon: 'weather-night', area: 'sleep' },
] as const;

export function TrackingPage() {
  const { t } = useTranslation();
  const { trackingPreset, updateAnswers, showNextPage } = useOnboardingFlow();
  const { icon, area } = OPTIONS.find(({ value }) => value === trackingPreset) ?? OPTIONS[0];
  return (
    <PageLayout
      title={t('onboarding.tracking.title')}
      message={t('onboarding.tracking.message')}
      footer={<Button label={t('common.continue')} onPress={showNextPage} />}
    >
      <RadioCardGroup
        label={t('tracking.title')}
        options={OPTIONS.map((option) => ({
          ...option,
          label: t(`onboarding.tracking.presets.${option.value}`),
          hint: t(`onboarding.tracking.hints.${option.value}`),
        }))}
        value={trackingPreset}
        onChange={(preset) => updateAnswers({ trackingPreset: preset })}
      />
      <PageScene icon={icon} area={area} />
    </PageLayout>
  );
}
