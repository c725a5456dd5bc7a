import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Units } from '@/api/types';
import { useBirthYearForm } from '@/components/profile/useBirthYearForm';
import { useHeightForm } from '@/components/profile/useHeightForm';
import type { ProfileForm } from '@/components/profile/useStepperForm';
import { useWeightForm } from '@/components/profile/useWeightForm';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { useAccount } from '@/hooks/useAccount';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useWrites } from '@/hooks/useWrites';

import { useOnboardingFlow } from './onboardingFlow';
import { PageLayout } from './PageLayout';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export function BirthYearPage() {
  const { answers, updateAnswers } = useOnboardingFlow();
  const form = useBirthYearForm(answers.birthYear, (birthYear) => updateAnswers({ birthYear }));
  return <NumberPage name="birthYear" icon="cake-variant-outline" forms={[form]} />;
}

export function HeightPage() {
  const { answers, updateAnswers } = useOnboardingFlow();
  const form = useHeightForm(answers.heightCm, (heightCm) => updateAnswers({ heightCm }));
  return <NumberPage name="height" icon="ruler" forms={[form]} />;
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
  return <NumberPage name="weight" icon="scale-bathroom" forms={forms} />;
}

interface NumberPageProps {
  name: 'birthYear' | 'height' | 'weight';
  icon: IconName;
  forms: ProfileForm[];
}

function NumberPage({ name, icon, forms }: NumberPageProps) {
  const { t } = useTranslation();
  const { showNextPage } = useOnboardingFlow();
  const { updateAccount } = useWrites();
  const currentUnits = useAccount((account) => account.units);
  const isSmallWindow = useIsSmallWindow();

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
      {!isSmallWindow && (
        <Column align="center" justify="center" style={styles.illustration}>
          <Illustration icon={icon} area="coach" />
        </Column>
      )}
    </PageLayout>
  );
}

const styles = StyleSheet.create({ illustration: { flexGrow: 1 } });
