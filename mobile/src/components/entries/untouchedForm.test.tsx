import { act } from '@testing-library/react-native';

import type { RecordOf } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMeal,
  buildPromise,
  buildWater,
  buildWeight,
  buildWorkout,
  PRO_MAX_ENTITLEMENT,
  TODAY,
} from '@test/builders';
import { buildCycleDay, buildFast } from '@test/cycleAndFastingBuilders';
import { buildMeasurement, buildMoodDay, buildTypedHealthDay } from '@test/dailyBuilders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

import type { FormCollection } from './recordAppearances';
import { RECORD_TYPES } from './recordTypes';

const LATER = '2027-01-10T12:00:00.100Z';
const ACCOUNT = buildAccount({ entitlement: PRO_MAX_ENTITLEMENT });

const RECORDS: { [C in FormCollection]: RecordOf<C> } = {
  meals: buildMeal(),
  workouts: buildWorkout(),
  water: buildWater(),
  weights: buildWeight(),
  fasts: buildFast({ startHoursAgo: 20, endHoursAgo: 2 }),
  cycleDays: buildCycleDay(ACCOUNT.id, { date: TODAY }),
  moodDays: buildMoodDay(ACCOUNT.id),
  measurements: buildMeasurement(ACCOUNT.id, { waistCm: 78 }),
  healthDays: buildTypedHealthDay({ steps: 5000 }),
  promises: buildPromise(),
};

async function saveAfterRemoteDeletion<C extends FormCollection>(collection: C) {
  const api = new InMemoryApi(ACCOUNT);
  const record: RecordOf<C> = RECORDS[collection];
  api.storeRecord(collection, record);
  await renderApp(api);
  act(() => RECORD_TYPES[collection].openForm({ record }));
  await advanceTime(400);
  api.storeRecord(collection, { ...record, updatedAt: LATER, deletedAt: LATER });
  await advanceTime(400);

  await pressControl(/^Save\b/);
  return api.listRecords(collection);
}

test.each(Object.keys(RECORDS) as FormCollection[])(
  'an untouched form of %s does not restore a record that another device deleted',
  async (collection) => {
    expect(await saveAfterRemoteDeletion(collection)).toEqual([]);
  },
);
