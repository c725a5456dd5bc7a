import { TYPED_DEVICE_ID } from '@/api/generated/constants';
import type { RecordOf } from '@/api/types';
import type { Measurement } from '@/domain/measurements/measurements';
import type { MoodDay } from '@/domain/mood/mood';
import { deriveDailyId } from '@/domain/records';

import { buildSyncColumns, TODAY } from './builders';

export function buildMoodDay(userId: string, fields: Partial<MoodDay> = {}): MoodDay {
  const { date = TODAY } = fields;
  const id = deriveDailyId(userId, 'moodDays', date);
  return { ...buildSyncColumns(), id, date, mood: 'good', symptoms: [], note: null, ...fields };
}

export function buildMeasurement(userId: string, fields: Partial<Measurement> = {}): Measurement {
  const { date = TODAY } = fields;
  const id = deriveDailyId(userId, 'measurements', date);
  const values = { waistCm: null, hipsCm: null, bodyFatPercent: null };
  return { ...buildSyncColumns(), id, date, ...values, ...fields };
}

export function buildTypedHealthDay(
  fields: Partial<RecordOf<'healthDays'>>,
): RecordOf<'healthDays'> {
  const { date = TODAY, deviceId = TYPED_DEVICE_ID } = fields;
  const id = deriveDailyId(deviceId, 'healthDays', date);
  const values = { steps: null, sleepMin: null, isStepMinimum: null };
  return { ...buildSyncColumns(), id, deviceId, date, ...values, ...fields };
}
