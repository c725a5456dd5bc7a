import { screen } from '@testing-library/react-native';

import { openNewMeal, SAVE_BUTTON } from '@test/mealForm';
import { fillField, pressControl } from '@test/renderApp';
import { buildLabelledFood } from '@test/savedFoodBuilders';

async function fillGranolaLabel() {
  const api = await openNewMeal();
  await pressControl('Create a food');
  await fillField('Name', 'Granola');
  await fillField('Calories', '450');
  await fillField('Carbs', '60,5');
  return api;
}

test('a label per 100 g is logged by weight', async () => {
  const api = await fillGranolaLabel();

  await pressControl('Save food');
  await fillField('Amount', '40');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([{ description: 'Granola', kcal: 180 }]);
});

test('a nutrient that the label omits is stored as unknown', async () => {
  const api = await fillGranolaLabel();

  await pressControl('Save food');

  expect(api.listRecords('savedFoods')).toMatchObject([{ label: { carbsG: 60.5, fiberG: null } }]);
});

test('an impossible label names the field and keeps the input', async () => {
  const api = await fillGranolaLabel();

  await fillField('Calories', '1880');
  await pressControl('Save food');

  expect(screen.getByText(/^Calories: too much for 100\sg of food/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1880');
  expect(api.listRecords('savedFoods')).toEqual([]);
});

test('a missing name is reported together with missing calories', async () => {
  await openNewMeal();
  await pressControl('Create a food');

  await pressControl('Save food');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

test('going back from a filled label asks first', async () => {
  await fillGranolaLabel();

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edited label keeps its barcode', async () => {
  const api = await openNewMeal([], [buildLabelledFood({ barcode: '2000000000015' })]);
  await pressControl('Saved', 'radio');
  await pressControl('Edit list');
  await pressControl('Edit Peanut bar');

  await fillField('Calories', '210');
  await pressControl('Save food');

  expect(api.listRecords('savedFoods')).toMatchObject([
    { barcode: '2000000000015', label: { kcal: 210 } },
  ]);
});
