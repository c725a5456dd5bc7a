import {
  CM_PER_INCH,
  KG_PER_POUND,
  KM_PER_MILE,
  ML_PER_FLUID_OUNCE,
} from '@/api/generated/constants';
import type { Units } from '@/api/types';

import type { NumberRule } from './numbers';

/** A unit that the user sees. Records always store the metric value, unrounded. */
export interface DisplayUnit {
  name: 'kg' | 'lb' | 'km' | 'mi' | 'ml' | 'flOz' | 'cm' | 'in' | 'percent';
  metricPerUnit: number;
}

export const WEIGHT_UNITS: Record<Units, DisplayUnit> = {
  metric: { name: 'kg', metricPerUnit: 1 },
  imperial: { name: 'lb', metricPerUnit: KG_PER_POUND },
};

export const DISTANCE_UNITS: Record<Units, DisplayUnit> = {
  metric: { name: 'km', metricPerUnit: 1 },
  imperial: { name: 'mi', metricPerUnit: KM_PER_MILE },
};

export const LENGTH_UNITS: Record<Units, DisplayUnit> = {
  metric: { name: 'cm', metricPerUnit: 1 },
  imperial: { name: 'in', metricPerUnit: CM_PER_INCH },
};

export const VOLUME_UNITS: Record<Units, DisplayUnit> = {
  metric: { name: 'ml', metricPerUnit: 1 },
  imperial: { name: 'flOz', metricPerUnit: ML_PER_FLUID_OUNCE },
};

export function convertFromMetric(metricValue: number, unit: DisplayUnit): number {
  return metricValue / unit.metricPerUnit;
}

export function convertToMetric(value: number, unit: DisplayUnit): number {
  return value * unit.metricPerUnit;
}

/** Converts a range, narrowing it to tenths so that every allowed value is in the metric range. */
export function convertRange(metricRange: NumberRule, unit: DisplayUnit): NumberRule {
  return {
    minimum: Math.ceil(convertFromMetric(metricRange.minimum, unit) * 10) / 10,
    maximum: Math.floor(convertFromMetric(metricRange.maximum, unit) * 10) / 10,
  };
}
