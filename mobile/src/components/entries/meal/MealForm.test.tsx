import { act, screen } from '@testing-library/react-native';

import type { Meal } from '@/api/types';
import {
  addRice,
  LATTE,
  LATTE_MEAL,
  openNewMeal,
  openStoredMeal,
  renderWithMeals,
  SAVE_BUTTON,
  searchFoods,
} from '@test/mealForm';
import { fillField, pressControl } from '@test/renderApp';

import { openMealForm } from './openMealForm';

const OUNCE_MEAL: Meal = {
  ...LATTE_MEAL,
  items: [{ ...LATTE, grams: 170.097, quantity: { amount: 6, unit: 'oz', size: null } }],
};

test('a search result fills the nutrition of its default portion', async () => {
  const api = await openNewMeal();

  await addRice();
  await pressControl(SAVE_BUTTON);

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

  await pressControl('cup', 'radio');
  await fillField('Amount', '2,0');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('390');
});

test('an amount can be given in grams', async () => {
  await openNewMeal();
  await addRice();

  await fillField('Amount', '50');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('65');
});

test('an invalid amount names its range and saves nothing', async () => {
  const api = await openNewMeal();
  await addRice();

  await pressControl('bowl', 'radio');
  await fillField('Amount', '99');
  await pressControl(SAVE_BUTTON);

  expect(screen.getByText('Amount must be a number from 0.1 to 25.')).toBeOnTheScreen();
  expect(api.listRecords('meals')).toEqual([]);
});

test('a catalog item and a manual item add up', async () => {
  const api = await openNewMeal();
  await addRice();

  await searchFoods('Stew');
  await pressControl(/^Add “Stew”/);
  await fillField('Energy in this food', '300');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ description: 'White rice, Stew', kcal: 560 }]);
});

test('removing an item lowers the total', async () => {
  await openStoredMeal(LATTE_MEAL);
  await addRice();

  await pressControl(/^Latte/);
  await pressControl('Remove Latte');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('260');
});

test('calories alone make a meal', async () => {
  const api = await openNewMeal();
  await pressControl('Calories only');

  await fillField('Calories', '1.200');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ description: 'Quick calories', kcal: 1200 }]);
});

test('the search text and typed calories make one item', async () => {
  const api = await openNewMeal();

  await searchFoods('Office lunch');
  await pressControl('Calories only');
  await fillField('Calories', '640');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([
    { description: 'Office lunch', kcal: 640, items: [{ name: 'Office lunch', kcal: 640 }] },
  ]);
});

test('search text beside items is not dropped by Save', async () => {
  await openStoredMeal(LATTE_MEAL);

  await searchFoods('Stew');
  await pressControl(SAVE_BUTTON);

  expect(screen.getByText('Add this food or clear the search to save.')).toBeOnTheScreen();
});

test("typed calories become the value of a meal's only item", async () => {
  const api = await openStoredMeal(LATTE_MEAL);

  await fillField('Calories', '120');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([
    { kcal: 120, items: [{ kcal: 120, nutritionSource: 'stated' }] },
  ]);
});

test('a typed macro leaves the calories unchanged', async () => {
  const api = await openStoredMeal(LATTE_MEAL);

  await pressControl(/Protein/);
  await fillField('Protein', '30');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ kcal: 150, proteinG: 30 }]);
});

test('changing the meal type keeps every other stored value', async () => {
  const api = await openStoredMeal(LATTE_MEAL);

  await pressControl(/ · Today /);
  await pressControl('Snack', 'radio');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([
    { mealType: 'snack', description: 'Morning latte', proteinG: 9.64, items: [LATTE] },
  ]);
});

test('offline, the search finds recent foods', async () => {
  const api = await openNewMeal([LATTE_MEAL]);
  api.isReachable = false;

  await searchFoods('lat');

  expect(screen.getByRole('button', { name: /^Latte/ })).toHaveTextContent(/350 g/);
  expect(screen.getByText("Food search isn't available")).toBeOnTheScreen();
});

test("a slow search hides the previous query's results", async () => {
  const api = await openNewMeal();
  await searchFoods('rice');
  api.setRoute('GET /foods', () => new Promise(() => undefined));

  await searchFoods('salmon');

  expect(screen.queryByText('White rice')).not.toBeOnTheScreen();
});

test('an amount in ounces is saved with its unit', async () => {
  const api = await openStoredMeal(OUNCE_MEAL);

  await fillField('Amount', '3');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([
    { kcal: 75, items: [{ quantity: { amount: 3, unit: 'oz' } }] },
  ]);
});

test('an amount in ounces reopens in ounces', async () => {
  await openStoredMeal(OUNCE_MEAL);

  expect(screen.getByRole('radio', { name: 'oz' })).toBeChecked();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('6');
});

test('a chosen portion is saved with its count', async () => {
  const api = await openNewMeal();
  await addRice();

  await pressControl('cup', 'radio');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([
    { items: [{ portion: { label: '1 cup' }, quantity: { amount: 1 } }] },
  ]);
});

test('Save does not restore a photo that was deleted after the form read the meal', async () => {
  const api = await renderWithMeals([{ ...LATTE_MEAL, photoId: null }]);
  const staleRecord = { ...LATTE_MEAL, photoId: 'deleted-photo-id' };
  await act(async () => openMealForm({ record: staleRecord }));

  await addRice();
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ kcal: 410, photoId: null }]);
});
