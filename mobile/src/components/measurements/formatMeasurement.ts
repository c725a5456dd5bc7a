import {
  MEASUREMENT_NAMES,
  type Measurement,
  type MeasurementName,
} from '@/domain/measurements/measurements';
import { joinDetails } from '@/domain/text';
import { preventLineBreaks } from '@/domain/typography/lineBreaks';
import { convertFromMetric, type DisplayUnit } from '@/domain/units';

import type { SummaryContext } from '../entries/useSummaryContext';

type TextContext = Pick<SummaryContext, 't' | 'format'>;

const PERCENT: DisplayUnit = { name: 'percent', metricPerUnit: 1 };

export function getMeasurementUnit(name: MeasurementName, lengthUnit: DisplayUnit): DisplayUnit {
  return name === 'bodyFatPercent' ? PERCENT : lengthUnit;
}

/** Returns the number and the unit in which the user sees `metricValue`. */
export function buildMeasurementMetric(
  name: MeasurementName,
  metricValue: number,
  { t, format }: TextContext,
): { value: string; unit: string } {
  const unit = getMeasurementUnit(name, format.lengthUnit);
  return {
    value: format.formatInputNumber(convertFromMetric(metricValue, unit)),
    unit: t(`units.${unit.name}`),
  };
}

export function formatMeasurement(
  name: MeasurementName,
  metricValue: number,
  context: TextContext,
): string {
  return context.t('units.quantity', buildMeasurementMetric(name, metricValue, context));
}

export function describeMeasurement(measurement: Measurement, context: TextContext): string {
  return joinDetails(
    MEASUREMENT_NAMES.map((name) => {
      const value = measurement[name];
      const label = context.t(`measurements.${name}`);
      return (
        value !== null && preventLineBreaks(`${label} ${formatMeasurement(name, value, context)}`)
      );
    }),
  );
}
