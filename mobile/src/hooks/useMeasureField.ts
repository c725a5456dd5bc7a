import { useTranslation } from 'react-i18next';

import type { NumberRule } from '@/domain/numbers';
import { convertFromMetric, convertRange, convertToMetric, type DisplayUnit } from '@/domain/units';

import type { NumberFieldRule } from './useFieldSchemas';
import { useFormat } from './useFormat';

interface MeasureFieldOptions {
  label: string;
  unit: DisplayUnit;
  metricRange: NumberRule;
  metricValue: number | null | undefined;
  fractionDigits: number;
}

interface MeasureField {
  rule: NumberFieldRule;
  initialText: string;
  /** An unchanged field returns `metricValue` itself, so that saving never rounds it. */
  toMetric(value: number): number;
}

/** Lets a form edit a stored metric value in the user's units. */
export function useMeasureField(options: MeasureFieldOptions): MeasureField {
  const { label, unit, metricValue, fractionDigits } = options;
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const initialValue = metricValue
    ? Number(convertFromMetric(metricValue, unit).toFixed(fractionDigits))
    : null;
  return {
    rule: { ...convertRange(options.metricRange, unit), label, unit: t(`units.${unit.name}`) },
    initialText: formatInputNumber(initialValue, fractionDigits),
    toMetric: (value) =>
      metricValue && value === initialValue ? metricValue : convertToMetric(value, unit),
  };
}
