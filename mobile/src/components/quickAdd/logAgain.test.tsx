import { screen } from '@testing-library/react-native';

import type { Meal } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMeal, TODAY } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

function buildPastMeal(localDate: string, fields: Partial<Meal> = {}) {
  return buildMeal({ localDate, eatenAt: `${localDate}T17:00:00.000Z`, ...fields });
}

async function openQuickAdd(...meals: Meal[]) {
  const api = new InMemoryApi(buildAccount());
  for (const meal of meals) api.storeRecord('meals', meal);
  await renderApp(api);
  await pressControl('Quick add');
  const listCopies = () => api.listRecords('meals').filter((meal) => meal.localDate === TODAY);
  return { api, listCopies };
}

test('Log again copies an earlier meal to today', async () => {
  const { listCopies } = await openQuickAdd(buildPastMeal('2027-01-09'));

  await pressControl('Log Bibimbap again');

  expect(listCopies()).toMatchObject([{ kcal: 562 }]);
});

test('a copy has the portion and meal type that its row shows', async () => {
  const { listCopies } = await openQuickAdd(
    buildPastMeal('2027-01-05', { kcal: 800 }),
    buildPastMeal('2027-01-07', { kcal: 280, mealType: 'snack' }),
  );
  expect(screen.getByText(/^Snack · 280\skcal$/)).toBeOnTheScreen();

  await pressControl('Log Bibimbap again');

  expect(listCopies()).toMatchObject([{ kcal: 280, mealType: 'snack' }]);
});

test('the sheet stays open for a second food', async () => {
  const { listCopies } = await openQuickAdd(
    buildPastMeal('2027-01-07'),
    buildPastMeal('2027-01-07', { description: 'Latte' }),
  );

  await pressControl('Log Bibimbap again');
  await pressControl('Log Latte again');

  expect(listCopies()).toHaveLength(2);
});

test('a row that was logged offline takes no second tap', async () => {
  const { api } = await openQuickAdd(buildPastMeal('2027-01-07'));
  api.isReachable = false;

  await pressControl('Log Bibimbap again');

  expect(screen.getByLabelText('Bibimbap logged')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log Bibimbap again' })).toBeNull();
});

test('Undo offers the row again', async () => {
  await openQuickAdd(buildPastMeal('2027-01-07'));
  await pressControl('Log Bibimbap again');

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Log Bibimbap again' })).toBeOnTheScreen();
});

test('See all reaches an earlier portion of a suggested food', async () => {
  const { listCopies } = await openQuickAdd(
    buildPastMeal('2026-12-12', { description: 'bibimbap', kcal: 800 }),
    buildPastMeal('2027-01-07'),
  );

  await pressControl('See all');
  await pressControl('Log bibimbap again');

  expect(listCopies()).toMatchObject([{ kcal: 800 }]);
});
