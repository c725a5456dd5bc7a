import { act, screen } from '@testing-library/react-native';

import type { Water } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWater } from '@test/builders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

import { ENTRY_TYPES } from '../entries/recordTypes';

const LATER = '2027-01-10T12:30:00.000Z';

/** Saves 2 glasses in a form that was open while another device stored `changes`. */
async function saveOutdatedForm(changes: Partial<Water>) {
  const api = new InMemoryApi(buildAccount());
  const record = buildWater();
  api.storeRecord('water', record);
  await renderApp(api);
  await act(async () => ENTRY_TYPES.water.openForm({ record }));
  api.storeRecord('water', { ...record, ...changes, updatedAt: LATER });
  await advanceTime(1000);
  await fillField('Glasses', '2');
  await pressControl('Save');
  return api;
}

test("Save does not replace another device's edit unasked", async () => {
  const api = await saveOutdatedForm({ glasses: 5 });

  expect(api.listRecords('water')).toMatchObject([{ glasses: 5 }]);
});

test("Use mine stores the form's values", async () => {
  const api = await saveOutdatedForm({ glasses: 5 });

  await pressControl('Use mine');

  expect(api.listRecords('water')).toMatchObject([{ glasses: 2 }]);
});

test('the question says that the record was deleted', async () => {
  await saveOutdatedForm({ deletedAt: LATER });

  expect(screen.getByText('This was deleted while you were editing')).toBeOnTheScreen();
});
