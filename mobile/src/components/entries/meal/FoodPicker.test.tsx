import { act, screen } from '@testing-library/react-native';

import { buildManualItem } from '@/domain/entries/mealItems';
import { buildMeal } from '@test/builders';
import { LATTE_MEAL, openNewMeal, RICE, SAVE_BUTTON, searchFoods } from '@test/mealForm';
import { doublePressControl, pressControl } from '@test/renderApp';
import { buildLabelledFood } from '@test/savedFoodBuilders';

import { openMealForm } from './openMealForm';

const BANANA = buildManualItem('Banana', { kcal: 105 });
const BANANA_MEAL = buildMeal({ description: 'Banana', kcal: 105, items: [BANANA] });

test('two recent foods are added at a tap each, and Save shows their total', async () => {
  const api = await openNewMeal([LATTE_MEAL, BANANA_MEAL]);

  await pressControl('Latte', 'checkbox');
  await pressControl('Banana', 'checkbox');
  await pressControl(/^Save 2 foods · 255\skcal$/);

  expect(api.listRecords('meals')).toContainEqual(
    expect.objectContaining({ description: 'Latte, Banana', kcal: 255 }),
  );
});

test('a second tap on a selected food removes it', async () => {
  await openNewMeal([LATTE_MEAL]);
  await pressControl('Latte', 'checkbox');

  await pressControl('Latte', 'checkbox');

  expect(screen.queryByRole('button', { name: SAVE_BUTTON })).not.toBeOnTheScreen();
});

test('a food added from the search stays in view as selected', async () => {
  await openNewMeal();
  await searchFoods('rice');

  await pressControl('White rice', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'White rice' })).toBeChecked();
});

test('a weak match is offered under "Did you mean"', async () => {
  const api = await openNewMeal();
  api.setRoute('GET /foods', () => [{ ...RICE, isApproximate: true }]);

  await searchFoods('ryce');

  expect(screen.getByRole('heading', { name: 'Did you mean' })).toBeOnTheScreen();
});

test('offline, the search finds a saved food by its brand', async () => {
  const api = await openNewMeal([], [buildLabelledFood()]);
  api.isReachable = false;

  await searchFoods('bar oakfield');

  expect(screen.getByRole('checkbox', { name: 'Peanut bar' })).toBeOnTheScreen();
});

test('the form logs the meal type and the items that it was opened with', async () => {
  const api = await openNewMeal();
  await act(async () => openMealForm({ mealType: 'dinner', items: [BANANA] }));

  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ mealType: 'dinner', kcal: 105 }]);
});

test('a double tap on a search result adds it once', async () => {
  const api = await openNewMeal();
  await searchFoods('rice');

  await doublePressControl('White rice', 'checkbox');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ items: [{ foodId: 'white_rice' }] }]);
});
