import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { Units } from '@/api/types';
import { useBirthYearForm } from '@/components/profile/useBirthYearForm';
import { useHeightForm } from '@/components/profile/useHeightForm';
import type { ProfileForm } from '@/components/profile/useStepperForm';
import { useWeightForm } from '@/components/profile/useWeightForm';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';
import type { Area } from '@/theme/palettes';

import { useOnboardingFlow } from './onboardingFlow';
import { PageLayout } from './PageLayout';
import { PageScene } from './PageScene';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export function BirthYearPage() {
  const { answers, updateAnswers } = useOnboardingFlow();
  const form = useBirthYearForm(answers.birthYear, (birthYear) => updateAnswers({ birthYear }));
  return <NumberPage name="birthYear" icon="cake-variant-outline" area="cycle" forms={[form]} />;
}

export function HeightPage() {
  const { answers, updateAnswers } = useOnboardingFlow();
  const form = useHeightForm(answers.heightCm, (heightCm) => updateAnswers({ heightCm }));
  return <NumberPage name="height" icon="ruler" area="water" forms={[form]} />;
}

export function WeightPage() {
  const { t } = useTranslation();
  const { answers, updateAnswers } = useOnboardingFlow();
  const forms = [
    useWeightForm(t('profile.fields.currentWeight'), answers.weightKg, (weightKg) =>
      updateAnswers({ weightKg }),
    ),
    useWeightForm(
      t('profile.fields.goalWeight'),
      answers.goalWeightKg,
      (goalWeightKg) => updateAnswers({ goalWeightKg }),
      () => updateAnswers({ goalWeightKg: undefined }),
    ),
  ];
  return <NumberPage name="weight" icon="scale-bathroom" area="weight" forms={forms} />;
}

interface NumberPageProps {
  name: 'birthYear' | 'height' | 'weight';
  icon: IconName;
  area: Area;
  forms: ProfileForm[];
}

function NumberPage({ name, icon, area, forms }: NumberPageProps) {
  const { t } = useTranslation();
  const { showNextPage } = useOnboardingFlow();
  const { updateAccount } = useWrites();
  const currentUnits = useAccount((account) => account.units);

  async function keepTypedInput(): Promise<void> {
    await Promise.all(forms.filter((form) => form.isDirty).map((form) => form.submit()));
  }

  async function submitPage(): Promise<void> {
    const results = await Promise.all(forms.map((form) => form.submit()));
    if (results.every(Boolean)) showNextPage();
  }

  async function switchUnits(units: Units): Promise<void> {
    if (units === currentUnits) return;
    await keepTypedInput();
    await updateAccount({ units });
  }

  return (
    <PageLayout
      title={t(`onboarding.${name}.title`)}
      message={t(`onboarding.${name}.message`)}
      footer={<Button label={t('common.continue')} onPress={submitPage} />}
      onBack={keepTypedInput}
    >
      {name !== 'birthYear' && (
        <SegmentedControl
          label={t('profile.fields.units')}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`onboarding.${name}.${value}`),
          }))}
          value={currentUnits}
          onChange={switchUnits}
        />
      )}
      {forms.map((form, index) => (
        <Fragment key={index}>{form.fields}</Fragment>
      ))}
      <PageScene icon={icon} area={area} />
    </PageLayout>
  );
}
