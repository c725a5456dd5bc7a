import { bounds } from '@/api/generated/bounds';
import { DEFAULT_BODY_WEIGHT_KG } from '@/api/generated/constants';
import { convertFromMetric } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';
import { useMeasureField } from '@/hooks/useMeasureField';

import { useStepperForm, type ProfileForm } from './useStepperForm';

export function useWeightForm(
  label: string,
  weightKg: number | null | undefined,
  onSubmit: (weightKg: number) => unknown,
  onSubmitEmpty?: () => void,
): ProfileForm {
  const { weightUnit } = useFormat();
  const { rule, initialText, toMetric } = useMeasureField({
    label,
    unit: weightUnit,
    metricRange: bounds.ProfileWrite.weightKg,
    metricValue: weightKg ?? undefined,
    fractionDigits: 1,
  });
  return useStepperForm({
    rule,
    step: 0.5,
    startValue: Math.round(convertFromMetric(DEFAULT_BODY_WEIGHT_KG, weightUnit)),
    initialText,
    onSubmit: (weight) => onSubmit(toMetric(weight)),
    onSubmitEmpty,
  });
}
