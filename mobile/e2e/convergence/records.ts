import { subMinutes } from 'date-fns/subMinutes';
import { v5 as createUuidV5 } from 'uuid';

import type { Collection, RecordOf } from '@/api/types';
import { shiftDate } from '@/domain/dates';
import { getCheckState } from '@/domain/promises/checks';
import { deriveDailyId } from '@/domain/records';
import {
  buildMeal,
  buildPromise,
  buildPromiseCheck,
  buildSyncColumns,
  buildWater,
  buildWeight,
  buildWorkout,
  NOW,
  TODAY,
} from '@test/builders';
import { buildCycleDay, buildFast } from '@test/cycleAndFastingBuilders';
import { buildMeasurement, buildMoodDay } from '@test/dailyBuilders';
import { buildGoal } from '@test/goalBuilders';
import { buildRecipe } from '@test/savedFoodBuilders';

/** Stored before each run, as the parents of the checks and check-ins. */
export const PARENT_PROMISE = buildPromise();
export const PARENT_GOAL = buildGoal({ metric: 'manual', target: 0, title: 'Read' });

export const RECORD_COUNT = 2;

interface RecordKey {
  userId: string;
  deviceId: string;
  /** Below `RECORD_COUNT`. */
  recordIndex: number;
}

export interface RecordDriver<C extends Collection> {
  /** Returns the version of a record that step `stepIndex` writes. */
  buildRecord(key: RecordKey, stepIndex: number): RecordOf<C>;
  /** Returns the part of `record` that `buildRecord` varies. */
  readValue(record: RecordOf<C>): unknown;
}

function deriveId({ userId, recordIndex }: RecordKey): string {
  return createUuidV5(String(recordIndex), userId);
}

function getDate({ recordIndex }: RecordKey): string {
  return shiftDate(TODAY, -recordIndex);
}

/** Null for a collection that only the server creates. */
export const RECORD_DRIVERS: { [C in Collection]: RecordDriver<C> | null } = {
  meals: {
    buildRecord: (key, stepIndex) => buildMeal({ id: deriveId(key), kcal: 500 + stepIndex }),
    readValue: ({ kcal }) => kcal,
  },
  workouts: {
    buildRecord: (key, stepIndex) =>
      buildWorkout({ id: deriveId(key), durationMin: 1 + stepIndex }),
    readValue: ({ durationMin }) => durationMin,
  },
  water: {
    buildRecord: (key, stepIndex) =>
      buildWater({ id: deriveId(key), at: subMinutes(NOW, stepIndex).toISOString() }),
    readValue: ({ at }) => at,
  },
  weights: {
    buildRecord: (key, stepIndex) => buildWeight({ id: deriveId(key), kg: 60 + stepIndex }),
    readValue: ({ kg }) => kg,
  },
  // One running fast, and one that ended two days before it.
  fasts: {
    buildRecord: (key, stepIndex) => ({
      ...buildFast(
        key.recordIndex === 0
          ? { startHoursAgo: 1 + stepIndex }
          : { startHoursAgo: 64 + stepIndex, endHoursAgo: 48 },
      ),
      id: deriveId(key),
    }),
    readValue: ({ startAt }) => startAt,
  },
  cycleDays: {
    buildRecord: (key, stepIndex) =>
      buildCycleDay(key.userId, { date: getDate(key), note: `Note ${stepIndex}` }),
    readValue: ({ note }) => note,
  },
  moodDays: {
    buildRecord: (key, stepIndex) =>
      buildMoodDay(key.userId, { date: getDate(key), note: `Note ${stepIndex}` }),
    readValue: ({ note }) => note,
  },
  measurements: {
    buildRecord: (key, stepIndex) =>
      buildMeasurement(key.userId, { date: getDate(key), waistCm: 70 + stepIndex }),
    readValue: ({ waistCm }) => waistCm,
  },
  promises: {
    buildRecord: (key, stepIndex) =>
      buildPromise({
        id: deriveId(key),
        title: `Promise ${stepIndex}`,
        isAnyTime: stepIndex % 2 === 0,
        alarm: false,
        timesPerWeek: stepIndex % 3 || null,
      }),
    readValue: ({ title, isAnyTime, timesPerWeek }) => [title, isAnyTime, timesPerWeek].join(),
  },
  promiseChecks: {
    buildRecord: (key, stepIndex) =>
      buildPromiseCheck(PARENT_PROMISE, {
        date: getDate(key),
        doneAt: stepIndex % 3 === 0 ? NOW : null,
        isRest: stepIndex % 3 === 1,
      }),
    readValue: getCheckState,
  },
  goals: {
    buildRecord: (key, stepIndex) => ({
      ...PARENT_GOAL,
      id: deriveId(key),
      title: `Goal ${stepIndex}`,
    }),
    readValue: ({ title }) => title,
  },
  goalCheckIns: {
    buildRecord: (_, stepIndex) => ({
      ...buildSyncColumns(),
      id: deriveDailyId(PARENT_GOAL.id, 'goalCheckIns', TODAY),
      goalId: PARENT_GOAL.id,
      date: TODAY,
      met: stepIndex % 2 === 0,
    }),
    readValue: ({ met }) => met,
  },
  memories: {
    buildRecord: (key, stepIndex) => ({
      ...buildSyncColumns(),
      id: deriveId(key),
      fact: `Fact ${stepIndex}`,
      category: 'other',
      createdAt: NOW,
      sourceMessageId: null,
    }),
    readValue: ({ fact }) => fact,
  },
  savedFoods: {
    buildRecord: (key, stepIndex) => buildRecipe({ id: deriveId(key), name: `Stew ${stepIndex}` }),
    readValue: ({ name }) => name,
  },
  // Both devices read the same dates, and neither may replace the other's reading.
  healthDays: {
    buildRecord: (key, stepIndex) => ({
      ...buildSyncColumns(),
      id: deriveDailyId(key.deviceId, 'healthDays', getDate(key)),
      deviceId: key.deviceId,
      date: getDate(key),
      steps: 1000 + stepIndex,
      sleepMin: null,
      isStepMinimum: null,
    }),
    readValue: ({ steps }) => steps,
  },
  messages: null,
  reports: null,
};
