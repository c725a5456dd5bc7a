import { screen } from '@testing-library/react-native';

import { buildNameOnlyItem, convertFoodToItem } from '@/domain/entries/mealItems';
import { buildMeal } from '@test/builders';
import { openNewMeal, openStoredMeal, RICE } from '@test/mealForm';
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

test('a food that was logged by name alone says that it has no nutrition', async () => {
  const totals = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, sugarG: null, fiberG: null };

  await openStoredMeal(buildMeal({ ...totals, items: [buildNameOnlyItem('Soup')] }));

  expect(screen.getByText('No nutrition entered')).toBeOnTheScreen();
});
