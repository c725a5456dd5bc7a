import { act, screen } from '@testing-library/react-native';

import { listSavedFoodItems } from '@/domain/entries/savedFoods';
import { buildMeal } from '@test/builders';
import { addRice, openNewMeal, SAVE_BUTTON } from '@test/mealForm';
import { fillField, pressControl } from '@test/renderApp';
import { buildRecipe } from '@test/savedFoodBuilders';

import { openMealForm } from './openMealForm';

const CHILI = buildRecipe();
const CHILI_MEAL = buildMeal({
  description: 'My chili',
  kcal: 400,
  items: listSavedFoodItems(CHILI, '1 serving'),
});

async function openChiliIngredients() {
  const api = await openNewMeal();
  await act(async () => openMealForm({ items: CHILI.items }));
  return api;
}

async function keepRecipe(name: string) {
  await pressControl('Keep in Recipes', 'checkbox');
  await fillField('Recipe name', name);
}

async function openChiliEditor() {
  await pressControl('Recipes', 'radio');
  await pressControl('Edit list');
  await pressControl('Edit My chili');
}

test('a kept recipe of six servings logs one serving as one item', async () => {
  const api = await openChiliIngredients();

  await fillField('Makes', '6');
  await keepRecipe('My chili');
  await pressControl(/^Save · 400\skcal$/);

  expect(api.listRecords('savedFoods')).toMatchObject([{ kind: 'recipe', servingCount: 6 }]);
  expect(api.listRecords('meals')).toMatchObject([
    { kcal: 400, items: [{ name: 'My chili', grams: 300, nutritionSource: 'saved' }] },
  ]);
});

test('a cooked weight sets the share of the eaten grams', async () => {
  const api = await openChiliIngredients();

  await pressControl('Use cooked weight');
  await fillField('Makes', '1500');
  await fillField('I ate', '200');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ kcal: 320 }]);
});

test('a recipe of which nothing was eaten is kept without a meal', async () => {
  const api = await openChiliIngredients();
  await fillField('Makes', '6');
  await keepRecipe('My chili');

  await fillField('I ate', '0');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('savedFoods')).toHaveLength(1);
  expect(api.listRecords('meals')).toEqual([]);
});

test('a yield of 0 names its range', async () => {
  await openChiliIngredients();

  await fillField('Makes', '0');
  await pressControl(SAVE_BUTTON);

  expect(screen.getByText('Amount must be a number from 1 to 100.')).toBeOnTheScreen();
});

test('a name that another saved food has is rejected', async () => {
  await openNewMeal([], [CHILI]);
  await act(async () => openMealForm({ items: CHILI.items }));
  await fillField('Makes', '4');

  await keepRecipe('my CHILI');
  await pressControl(SAVE_BUTTON);

  expect(screen.getByText('You already saved something with this name.')).toBeOnTheScreen();
});

test('a named meal adds each of its items', async () => {
  const api = await openNewMeal([], [buildRecipe({ kind: 'meal', servingCount: null })]);

  await pressControl('Saved', 'radio');
  await pressControl('My chili', 'checkbox');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([
    { items: [{ name: 'Beef' }, { name: 'Beans' }] },
  ]);
});

test('editing a recipe changes no past meal', async () => {
  const api = await openNewMeal([CHILI_MEAL], [CHILI]);
  await openChiliEditor();

  await fillField('Makes', '4');
  await pressControl('Save');

  expect(api.listRecords('savedFoods')).toMatchObject([{ servingCount: 4 }]);
  expect(api.listRecords('meals')).toMatchObject([{ kcal: 400 }]);
});

test("a recent serving takes the recipe's current values", async () => {
  await openNewMeal([CHILI_MEAL], [{ ...CHILI, servingCount: 4 }]);

  expect(screen.getByRole('button', { name: /^My chili/ })).toHaveTextContent(
    /1 of 4 servings.*600/,
  );
});

test('deleting a recipe keeps the foods of the open meal', async () => {
  const api = await openNewMeal([], [CHILI]);
  await addRice();
  await pressControl('Add a food');
  await openChiliEditor();

  await pressControl('Delete');

  expect(api.listRecords('savedFoods')).toEqual([]);
  expect(screen.getByRole('checkbox', { name: 'White rice' })).toBeChecked();
});
