import type { EditableCollection } from '@/sync/writes/writes';

import { RECORD_DRIVERS } from './records';
import { createRecordWorkload } from './recordWorkload';
import { createSettingsWorkload } from './settingsWorkload';
import { runScenarios } from './simulation';
import { test } from '../support/fixtures';

const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 6);

function defineRecordTest<C extends EditableCollection>(collection: C): void {
  const driver = RECORD_DRIVERS[collection];
  if (!driver) return;
  test(`${collection}: the last write wins, and no write vanishes without a notice`, ({ apiUrl }) =>
    runScenarios(apiUrl, RUN_COUNT, () => createRecordWorkload(collection, driver)));
}

for (const collection of Object.keys(RECORD_DRIVERS)) {
  defineRecordTest(collection as EditableCollection);
}

test('every setting ends at its last choice', ({ apiUrl }) =>
  runScenarios(apiUrl, RUN_COUNT, createSettingsWorkload));
