import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { bounds } from '@/api/generated/bounds';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { findCalorieTargetCaution, findMacroCaution } from '@/domain/profile/targets';
import { convertFromMetric } from '@/domain/units';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useMeasureField } from '@/hooks/useMeasureField';

import { TargetSheet } from './TargetSheet';
import { useConfirmCaution } from './useConfirmCaution';
import { useSaveProfile } from '../profile/ProfileFormSheet';
import type { StepperFormOptions } from '../profile/useStepperForm';

export function CalorieTargetSheet() {
  const { t } = useTranslation();
  const { formatInputNumber, formatKcal } = useFormat();
  const { api } = useAccountSession();
  const saveProfile = useSaveProfile();
  const confirmCaution = useConfirmCaution();
  const sex = useAccount((account) => account.profile?.sex ?? 'unstated');
  const targets = useAccount((account) => account.targets);
  const { data: suggestion } = useQuery({
    queryKey: ['user', 'suggestedCalorieTarget'],
    queryFn: () => readData(api.GET('/profile/calorie-target')),
  });
  const field: StepperFormOptions = {
    rule: {
      ...bounds.ProfilePatch.calorieTarget,
      isInteger: true,
      label: t('targets.calorieTarget'),
      unit: t('units.kcal'),
    },
    step: 50,
    startValue: targets.calorieTarget,
    initialText: formatInputNumber(targets.calorieTarget),
    async onSubmit(calorieTarget) {
      const caution =
        findCalorieTargetCaution(calorieTarget, sex) ??
        findMacroCaution({ ...targets, calorieTarget });
      if (await confirmCaution(caution)) await saveProfile({ calorieTarget });
    },
  };
  return (
    <TargetSheet field={field}>
      {suggestion && (
        <Row>
          <Chip
            icon="auto-fix"
            area="profile"
            label={t('targets.useSuggested', { kcal: formatKcal(suggestion.calorieTarget) })}
            onPress={() => saveProfile({ calorieTarget: suggestion.calorieTarget })}
          />
        </Row>
      )}
    </TargetSheet>
  );
}

export function WaterTargetSheet() {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const saveProfile = useSaveProfile();
  const glassCount = useAccount((account) => account.targets.waterTargetGlasses);
  const range = bounds.ProfilePatch.waterTargetGlasses;
  const field: StepperFormOptions = {
    rule: {
      ...range,
      isInteger: true,
      label: t('targets.waterTargetGlasses'),
      unit: t('units.glasses', { count: range.maximum }),
    },
    step: 1,
    startValue: glassCount,
    initialText: formatInputNumber(glassCount),
    onSubmit: (waterTargetGlasses) => saveProfile({ waterTargetGlasses }),
  };
  return <TargetSheet field={field} />;
}

export function GlassSizeSheet() {
  const { t } = useTranslation();
  const { volumeUnit } = useFormat();
  const saveProfile = useSaveProfile();
  const glassMl = useAccount((account) => account.targets.glassMl);
  const { rule, initialText, toMetric } = useMeasureField({
    label: t('targets.glassMl'),
    unit: volumeUnit,
    metricRange: bounds.ProfilePatch.glassMl,
    metricValue: glassMl,
    fractionDigits: 1,
  });
  const field: StepperFormOptions = {
    rule,
    step: volumeUnit.name === 'ml' ? 10 : 0.5,
    startValue: convertFromMetric(glassMl, volumeUnit),
    initialText,
    onSubmit: (volume) => saveProfile({ glassMl: Math.round(toMetric(volume)) }),
  };
  return <TargetSheet field={field} />;
}
