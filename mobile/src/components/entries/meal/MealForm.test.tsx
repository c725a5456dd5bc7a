import { act, screen } from '@testing-library/react-native';

import type { Meal } from '@/api/types';
import { buildManualItem, type Food, type MealItem } from '@/domain/entries/mealItems';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMeal } from '@test/builders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

import { openEntryForm, openNewEntryForm } from '../openEntryForm';

const SEARCH_LABEL = 'What did you eat?';
const RICE: Food = {
  id: 'white_rice',
  name: 'White rice',
  kcalPer100g: 130,
  proteinPer100g: 3,
  carbsPer100g: 28,
  fatPer100g: 0.5,
  sugarPer100g: 1,
  fiberPer100g: 0.5,
  portions: [
    { label: '1 bowl', grams: 200 },
    { label: '1 cup', grams: 150 },
  ],
};
const LATTE: MealItem = {
  ...buildManualItem('Latte'),
  grams: 350,
  kcal: 150,
  proteinG: 9.64,
  nutritionSource: 'estimate',
};
const LATTE_MEAL = buildMeal({
  description: 'Morning latte',
  kcal: 150,
  proteinG: 9.64,
  items: [LATTE],
});

async function renderWithMeals(meals: Meal[]): Promise<InMemoryApi> {
  const api = new InMemoryApi(buildAccount());
  api.setRoute('GET /foods', ({ url }) => (url.includes('rice') ? [RICE] : []));
  for (const meal of meals) api.storeRecord('meals', meal);
  await renderApp(api);
  return api;
}

async function openNewMeal(earlierMeals: Meal[] = []): Promise<InMemoryApi> {
  const api = await renderWithMeals(earlierMeals);
  await act(async () => openNewEntryForm('meals'));
  return api;
}

async function openStoredMeal(record: Meal): Promise<InMemoryApi> {
  const api = await renderWithMeals([record]);
  await act(async () => openEntryForm({ collection: 'meals', record }));
  return api;
}

async function searchFoods(query: string): Promise<void> {
  await fillField(SEARCH_LABEL, query);
  await advanceTime(200);
}

async function addRice(): Promise<void> {
  await searchFoods('rice');
  await pressControl(/^White rice/);
}

test('a search result fills the nutrition of its default portion', async () => {
  const api = await openNewMeal();

  await addRice();
  await pressControl('Save');

  expect(api.listRecords('meals')).toMatchObject([
    {
      description: 'White rice',
      kcal: 260,
      carbsG: 56,
      sugarG: 2,
      items: [{ foodId: 'white_rice', grams: 200, nutritionSource: 'catalog' }],
    },
  ]);
});

test('another portion and amount rescale the item', async () => {
  await openNewMeal();
  await addRice();

  await pressControl(/^1 cup/, 'radio');
  await fillField('Amount', '2,0');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('390');
});

test('an amount can be given in grams', async () => {
  await openNewMeal();
  await addRice();

  await pressControl('Grams', 'radio');
  await fillField('Amount', '50');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('65');
});

test('an invalid amount names its range and saves nothing', async () => {
  const api = await openNewMeal();
  await addRice();

  await fillField('Amount', '99');
  await pressControl('Save');

  expect(screen.getByText('Amount must be a number from 0.1 to 25.')).toBeOnTheScreen();
  expect(api.listRecords('meals')).toEqual([]);
});

test('a catalog item and a manual item add up', async () => {
  const api = await openNewMeal();
  await addRice();

  await searchFoods('Stew');
  await pressControl(/^Add “Stew”/);
  await fillField('Energy in this food', '300');
  await pressControl('Save');

  expect(api.listRecords('meals')).toMatchObject([{ description: 'White rice, Stew', kcal: 560 }]);
});

test('removing an item lowers the total', async () => {
  await openStoredMeal(LATTE_MEAL);
  await addRice();

  await pressControl('Remove Latte');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('260');
});

test('calories alone make a meal', async () => {
  const api = await openNewMeal();

  await fillField('Calories', '1.200');
  await pressControl('Save');

  expect(api.listRecords('meals')).toMatchObject([{ description: 'Quick calories', kcal: 1200 }]);
});

test('the search text names a meal without items', async () => {
  const api = await openNewMeal();

  await searchFoods('Office lunch');
  await fillField('Calories', '640');
  await pressControl('Save');

  expect(api.listRecords('meals')).toMatchObject([{ description: 'Office lunch', kcal: 640 }]);
});

test('search text beside items is not dropped by Save', async () => {
  await openStoredMeal(LATTE_MEAL);

  await searchFoods('Stew');
  await pressControl('Save');

  expect(screen.getByText('Add this food or clear the search to save.')).toBeOnTheScreen();
});

test("typed calories become the value of a meal's only item", async () => {
  const api = await openStoredMeal(LATTE_MEAL);

  await fillField('Calories', '120');
  await pressControl('Save');

  expect(api.listRecords('meals')).toMatchObject([
    { kcal: 120, items: [{ kcal: 120, nutritionSource: 'stated' }] },
  ]);
});

test('a typed macro leaves the calories unchanged', async () => {
  const api = await openStoredMeal(LATTE_MEAL);

  await pressControl(/^Protein/);
  await fillField('Protein', '30');
  await pressControl('Save');

  expect(api.listRecords('meals')).toMatchObject([{ kcal: 150, proteinG: 30 }]);
});

test('changing the meal type keeps every other stored value', async () => {
  const api = await openStoredMeal(LATTE_MEAL);

  await pressControl('Snack', 'radio');
  await pressControl('Save');

  expect(api.listRecords('meals')).toMatchObject([
    { mealType: 'snack', description: 'Morning latte', proteinG: 9.64, items: [LATTE] },
  ]);
});

test('offline, the search finds recent foods', async () => {
  const api = await openNewMeal([LATTE_MEAL]);
  api.isReachable = false;

  await searchFoods('lat');

  expect(screen.getByRole('button', { name: 'Latte' })).toHaveTextContent(/Recent · 350 g/);
  expect(screen.getByText("Food search isn't available")).toBeOnTheScreen();
});
