import type { RecordOf } from '@/api/types';
import { buildFastFields, listEndedFasts } from '@/domain/fasting/fasting';
import { mergeHealthReadings, type HealthReading } from '@/domain/health/healthDays';
import type { StatsRecords } from '@/domain/stats/statsDays';

import {
  buildMeal,
  buildSyncColumns,
  buildWater,
  buildWeight,
  buildWorkout,
  NO_STATS_RECORDS,
} from './builders';

interface ContractRecords {
  meals?: Partial<RecordOf<'meals'>>[];
  workouts?: Partial<RecordOf<'workouts'>>[];
  water?: Partial<RecordOf<'water'>>[];
  weights?: Partial<RecordOf<'weights'>>[];
  fasts?: Pick<RecordOf<'fasts'>, 'startAt' | 'endAt'>[];
  healthDays?: (Partial<HealthReading> & { date: string })[];
}

/** Converts the `records` of a contract case to complete records. */
export function buildStatsRecords(records: ContractRecords): StatsRecords {
  const { meals = [], workouts = [], water = [], weights = [] } = records;
  const { fasts = [], healthDays = [] } = records;
  return {
    ...NO_STATS_RECORDS,
    meals: meals.map((fields) => buildMeal(fields)),
    workouts: workouts.map((fields) => buildWorkout(fields)),
    water: water.map((fields) => buildWater(fields)),
    weights: weights.map((fields) => buildWeight(fields)),
    fasts: listEndedFasts(
      fasts.map((times) => {
        const columns = buildSyncColumns();
        const fields = buildFastFields({ id: columns.id, plan: '16:8', timezone: 'UTC', ...times });
        return { ...columns, ...fields };
      }),
    ),
    healthDays: mergeHealthReadings(
      healthDays.map((fields) => ({ steps: null, sleepMin: null, ...fields })),
    ),
  };
}
