import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import { convertFromMetric } from '@/domain/units';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useMeasureField } from '@/hooks/useMeasureField';

import { TargetForm } from './TargetForm';

export function CalorieTargetForm() {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const calorieTarget = useAccount((account) => account.targets.calorieTarget);
  return (
    <TargetForm
      name="calorieTarget"
      rule={{
        ...bounds.ProfilePatch.calorieTarget,
        isInteger: true,
        label: t('targets.calorieTarget'),
        unit: t('units.kcal'),
      }}
      step={50}
      initialText={formatInputNumber(calorieTarget)}
      startValue={calorieTarget}
    />
  );
}

export function WaterTargetForm() {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const glassCount = useAccount((account) => account.targets.waterTargetGlasses);
  const range = bounds.ProfilePatch.waterTargetGlasses;
  return (
    <TargetForm
      name="waterTargetGlasses"
      rule={{
        ...range,
        isInteger: true,
        label: t('targets.waterTargetGlasses'),
        unit: t('units.glasses', { count: range.maximum }),
      }}
      step={1}
      initialText={formatInputNumber(glassCount)}
      startValue={glassCount}
    />
  );
}

export function GlassSizeForm() {
  const { t } = useTranslation();
  const { volumeUnit } = useFormat();
  const glassMl = useAccount((account) => account.targets.glassMl);
  const { rule, initialText, toMetric } = useMeasureField({
    label: t('targets.glassMl'),
    unit: volumeUnit,
    metricRange: bounds.ProfilePatch.glassMl,
    metricValue: glassMl,
    fractionDigits: 1,
  });
  return (
    <TargetForm
      name="glassMl"
      rule={rule}
      step={volumeUnit.name === 'ml' ? 10 : 0.5}
      initialText={initialText}
      startValue={convertFromMetric(glassMl, volumeUnit)}
      toStoredValue={(volume) => Math.round(toMetric(volume))}
    />
  );
}
