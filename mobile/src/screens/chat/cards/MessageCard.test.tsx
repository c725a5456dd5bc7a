import { screen } from '@testing-library/react-native';

import type { RecordOf, Schemas } from '@/api/types';
import { buildManualItem } from '@/domain/entries/mealItems';
import type { WritableCollection } from '@/sync/writes/writes';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMeal,
  buildMessage,
  buildPromise,
  buildRecordCard,
  buildSyncColumns,
  buildWater,
  NOW,
  TODAY,
} from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

function renderCard<C extends WritableCollection>(
  collection: C,
  record: RecordOf<C>,
  overrides: Partial<Schemas['MessageCard']> = {},
) {
  const api = new InMemoryApi(buildAccount());
  const card = buildRecordCard({ collection, recordId: record.id, ...overrides });
  api.storeRecord(collection, record);
  api.storeRecord('messages', buildMessage({ cards: [card] }));
  return renderApp(api);
}

function renderUpdatedWater() {
  const water = buildWater({ glasses: 3 });
  const previousValues = { ...water, glasses: 2 };
  return renderCard('water', water, { outcome: 'updated', previousValues });
}

function renderRiceCard(grams: number) {
  const item = { ...buildManualItem('Rice'), grams, portion: { label: '1 bowl', grams: 200 } };
  return renderCard('meals', buildMeal({ mealType: 'lunch', items: [item] }));
}

function renderDeletionRequest() {
  const previousValues = { updatedAt: NOW };
  return renderCard('water', buildWater(), { outcome: 'delete_requested', previousValues });
}

test('a meal card shows the portion and the nutrition source', async () => {
  const meal = buildMeal();
  const item = {
    ...meal,
    name: 'Bibimbap',
    foodId: 'bibimbap',
    grams: 450,
    portion: null,
    quantity: null,
  };

  await renderCard('meals', { ...meal, items: [{ ...item, nutritionSource: 'catalog' }] });

  expect(screen.getByText('450 g · USDA data')).toBeOnTheScreen();
});

test.each([
  [200, /^1 bowl · Lunch/],
  [300, /^×1.5 · Lunch/],
  [230, /^Lunch/],
])('the subtitle of %d g of a 200 g portion matches %s', async (grams, expectedSubtitle) => {
  await renderRiceCard(grams);

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});

test('Edit on a meal card starts from its portion count', async () => {
  await renderRiceCard(400);

  await pressControl('Edit');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2');
});

test('an updated card shows the previous value', async () => {
  await renderUpdatedWater();

  expect(screen.getByText('Was 2 glasses')).toBeOnTheScreen();
});

test('Revert stores the previous values', async () => {
  const { api } = await renderUpdatedWater();

  await pressControl('Revert');

  expect(api.listRecords('water')).toMatchObject([{ glasses: 2 }]);
  expect(screen.queryByRole('button', { name: 'Revert' })).not.toBeOnTheScreen();
});

test('an updated card whose values were erased shows its meal as removed', async () => {
  const meal = buildMeal({ description: '', kcal: 0, items: [], deletedAt: NOW });

  await renderCard('meals', meal, { outcome: 'updated', previousValues: null, newValues: null });

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

test('Delete on a deletion request removes the entry', async () => {
  await renderDeletionRequest();

  await pressControl('Delete');

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

test('Keep closes a deletion request and leaves the entry', async () => {
  const { api } = await renderDeletionRequest();

  await pressControl('Keep');

  expect(screen.queryByText('Delete this?')).not.toBeOnTheScreen();
  expect(api.listRecords('water')).toMatchObject([{ deletedAt: null }]);
});

test('Edit on a promise card opens its form', async () => {
  await renderCard('promises', buildPromise({ title: 'Stretch' }));

  await pressControl('Edit');

  expect(screen.getByDisplayValue('Stretch')).toBeOnTheScreen();
});

test('Undo on a cycle card removes the day', async () => {
  const day = {
    ...buildSyncColumns(),
    date: TODAY,
    note: null,
    isCycleExcluded: false,
    isPeriodStart: null,
  };
  await renderCard('cycleDays', { ...day, flow: 'light' });

  await pressControl('Undo');

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

test('an ended fast shows its length and result', async () => {
  await renderCard('fasts', {
    ...buildSyncColumns(),
    plan: '16:8',
    startAt: '2027-01-10T02:00:00.000Z',
    endAt: NOW,
    state: 'broken',
    displacedById: null,
    timezone: 'UTC',
    localDate: TODAY,
  });

  expect(screen.getByText('10 h · Ended early')).toBeOnTheScreen();
});
