import { screen, userEvent } from '@testing-library/react-native';

import { buildManualItem } from '@/domain/entries/mealItems';
import { buildMeal } from '@test/builders';
import { addRice, LATTE_MEAL, openNewMeal, openStoredMeal, SAVE_BUTTON } from '@test/mealForm';
import { fillField, pressControl } from '@test/renderApp';

const BRUNCH = buildMeal({
  description: 'Brunch',
  kcal: 540,
  proteinG: 27,
  items: [
    buildManualItem('Pancakes', { kcal: 270, proteinG: 9 }),
    buildManualItem('Eggs', { kcal: 162, proteinG: 18 }),
    buildManualItem('Juice', { kcal: 108 }),
  ],
});
const STEW = buildMeal({ description: "Mum's stew", kcal: 600, items: [] });

test('typed calories scale the items and the macros', async () => {
  const api = await openStoredMeal(BRUNCH);

  await fillField('Calories', '400');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([
    { kcal: 400, proteinG: 20, items: [{ kcal: 200 }, { kcal: 120 }, { kcal: 80 }] },
  ]);
});

test('halving an item lowers a typed total', async () => {
  await openStoredMeal(BRUNCH);
  await fillField('Calories', '400');

  await userEvent.press(screen.getByRole('button', { name: 'Pancakes', expanded: false }));
  await fillField('Amount', '0.5');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('300');
});

test('a total of 0 on the way to another loses no proportions', async () => {
  const api = await openStoredMeal(BRUNCH);

  await fillField('Calories', '0');
  await fillField('Calories', '270');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ proteinG: 13.5 }]);
});

test('a typed macro does not scale with typed calories', async () => {
  const api = await openStoredMeal(LATTE_MEAL);
  await pressControl(/Protein/);

  await fillField('Protein', '30');
  await fillField('Calories', '300');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ kcal: 300, proteinG: 30 }]);
});

test("an added food adds to a released meal's typed total", async () => {
  await openStoredMeal({ ...BRUNCH, kcal: 900 });

  await addRice();

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1160');
});

test('a released meal keeps its totals when its items are untouched', async () => {
  const api = await openStoredMeal({ ...BRUNCH, kcal: 900 });

  await pressControl(/ · Today /);
  await pressControl('Snack', 'radio');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ kcal: 900, proteinG: 27 }]);
});

test('an added food joins a meal that had only a name and calories', async () => {
  const api = await openStoredMeal(STEW);

  await addRice();
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([
    { description: "Mum's stew, White rice", kcal: 860 },
  ]);
});

test('a meal with only a name and calories can be renamed', async () => {
  const api = await openStoredMeal(STEW);

  await fillField('Name', 'Beef stew');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ description: 'Beef stew', kcal: 600 }]);
});

test('calories typed before the first food are kept as an item', async () => {
  await openNewMeal();
  await pressControl('Calories only');
  await fillField('Calories', '900');

  await addRice();

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1160');
});

test('a name and calories typed before the first food become an item', async () => {
  await openNewMeal();
  await pressControl('Calories only');
  await fillField('Calories', '600');
  await fillField('What did you eat?', 'Stew');

  await pressControl('Add a food');

  expect(screen.getByRole('checkbox', { name: 'Stew' })).toBeChecked();
});
