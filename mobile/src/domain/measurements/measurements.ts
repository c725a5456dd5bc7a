import type { RecordOf } from '@/api/types';

import type { LocalDate } from '../dates';
import { selectNewest } from '../records';

export type Measurement = RecordOf<'measurements'>;

export const MEASUREMENT_NAMES = ['waistCm', 'hipsCm', 'bodyFatPercent'] as const;

export type MeasurementName = (typeof MEASUREMENT_NAMES)[number];

export interface MeasurementSample {
  date: LocalDate;
  value: number;
}

/** Returns the values of `name` from `start` to `end`, oldest first. */
export function listMeasurementSamples(
  measurements: readonly Measurement[],
  name: MeasurementName,
  { start = '', end }: { start?: LocalDate; end: LocalDate },
): MeasurementSample[] {
  return selectNewest(measurements, 'date')
    .reverse()
    .filter(({ date }) => start <= date && date <= end)
    .flatMap(({ date, [name]: value }) => (value === null ? [] : [{ date, value }]));
}
