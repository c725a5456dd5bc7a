import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '@/components/profile/ChoiceCard';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column } from '@/components/ui/Stack';

import { useOnboardingFlow } from './onboardingFlow';
import { PageLayout } from './PageLayout';
import { PageScene } from './PageScene';

const OPTIONS = [
  { preset: 'everything', icon: 'white-balance-sunny', area: 'coach' },
  { preset: 'habits', icon: 'sprout-outline', area: 'goal' },
  { preset: 'wellbeing', icon: 'weather-night', area: 'sleep' },
] as const;

export function TrackingPage() {
  const { t } = useTranslation();
  const { trackingPreset, updateAnswers, showNextPage } = useOnboardingFlow();
  const { icon, area } = OPTIONS.find(({ preset }) => preset === trackingPreset) ?? OPTIONS[0];
  return (
    <PageLayout
      title={t('onboarding.tracking.title')}
      message={t('onboarding.tracking.message')}
      footer={<Button label={t('common.continue')} onPress={showNextPage} />}
    >
      <Column gap="md" role="radiogroup" aria-label={t('tracking.title')}>
        {OPTIONS.map((option) => (
          <ChoiceCard
            key={option.preset}
            role="radio"
            layout="row"
            area={option.area}
            picture={<IconBadge icon={option.icon} area={option.area} size="md" />}
            label={t(`onboarding.tracking.presets.${option.preset}`)}
            hint={t(`onboarding.tracking.hints.${option.preset}`)}
            isSelected={option.preset === trackingPreset}
            onPress={() => updateAnswers({ trackingPreset: option.preset })}
          />
        ))}
      </Column>
      <PageScene icon={icon} area={area} />
    </PageLayout>
  );
}
