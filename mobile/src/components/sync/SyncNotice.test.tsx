import { act, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { openSavedFoodForm } from '@/components/entries/meal/openMealForm';
import { RECORD_PATHS, type WritableCollection } from '@/sync/writes/writes';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { SAVE_BUTTON } from '@test/mealForm';
import { fillField, pressControl, renderApp } from '@test/renderApp';
import { buildLabelledFood } from '@test/savedFoodBuilders';

async function renderWithFailingWrites(
  collection: WritableCollection,
  status: number,
  code: Schemas['ErrorCode'],
) {
  const api = new InMemoryApi(buildAccount());
  api.setRoute(`PUT ${RECORD_PATHS[collection]}`, () => buildErrorResponse(status, code));
  await renderApp(api);
  await pressControl('Quick add');
  return api;
}

test('a server fault is not reported as being offline', async () => {
  await renderWithFailingWrites('water', 500, 'internal_error');

  await pressControl('+1 glass');

  expect(screen.getByText("Can't sync · 1 change saved on this phone")).toBeOnTheScreen();
});

test('a rejected entry is listed with its amount and date', async () => {
  await renderWithFailingWrites('water', 422, 'validation_failed');
  await pressControl('+1 glass');

  await pressControl('1 change needs a look');

  expect(screen.getByText('Water · 1 glass · Today')).toBeOnTheScreen();
});

test('Edit on a rejected promise opens its form', async () => {
  await renderWithFailingWrites('promises', 422, 'validation_failed');
  await pressControl('Promise');
  await fillField('I promise to', 'Water the plants');
  await pressControl('Save');
  await pressControl('1 change needs a look');

  await pressControl('Edit');

  expect(screen.getByDisplayValue('Water the plants')).toBeOnTheScreen();
});

test('Edit on a rejected saved food opens its form', async () => {
  await renderWithFailingWrites('savedFoods', 422, 'validation_failed');
  await act(async () => openSavedFoodForm(buildLabelledFood()));
  await fillField('Name', 'Almond bar');
  await pressControl(SAVE_BUTTON);
  await pressControl('1 change needs a look');

  await pressControl('Edit');

  expect(screen.getByDisplayValue('Almond bar')).toBeOnTheScreen();
});

test('Try again sends a rejected entry', async () => {
  const api = await renderWithFailingWrites('water', 422, 'validation_failed');
  await pressControl('+1 glass');
  await pressControl('1 change needs a look');
  api.setRoute('PUT /entries/water/{id}', async (request) =>
    api.storeRecord('water', await request.json()),
  );

  await pressControl('Try again');

  expect(api.listRecords('water')).toHaveLength(1);
});

test('Discard removes a rejected entry', async () => {
  await renderWithFailingWrites('water', 422, 'validation_failed');
  await pressControl('+1 glass');
  await pressControl('1 change needs a look');

  await pressControl('Discard');

  expect(screen.queryByText('1 change needs a look')).not.toBeOnTheScreen();
});
