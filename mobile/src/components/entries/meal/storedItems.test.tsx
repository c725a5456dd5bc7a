import { screen } from '@testing-library/react-native';

import { convertFoodToItem } from '@/domain/entries/mealItems';
import { sumNutrients } from '@/domain/entries/nutrients';
import { buildMeal } from '@test/builders';
import { LATTE, openNewMeal, openStoredMeal, RICE } from '@test/mealForm';
import { pressControl } from '@test/renderApp';

const RICE_MEAL = buildMeal({
  description: RICE.name,
  kcal: 260,
  items: [convertFoodToItem(RICE)],
});

test('a reopened food offers its other portions', async () => {
  await openStoredMeal(RICE_MEAL);

  expect(await screen.findByRole('radio', { name: 'cup' })).toBeOnTheScreen();
});

test('a recent food offers its other portions', async () => {
  await openNewMeal([RICE_MEAL]);

  await pressControl(/^White rice/);

  expect(await screen.findByRole('radio', { name: 'cup' })).toBeOnTheScreen();
});

test('a collapsed food shows its nutrition source', async () => {
  const items = [convertFoodToItem(RICE), LATTE];

  await openStoredMeal(buildMeal({ ...sumNutrients(items), items }));

  expect(screen.getByRole('button', { name: /^White rice/ })).toHaveTextContent(/USDA data/);
});
