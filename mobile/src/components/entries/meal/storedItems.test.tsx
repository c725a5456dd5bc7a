import { screen } from '@testing-library/react-native';

import { convertFoodToItem } from '@/domain/entries/mealItems';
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
  await openStoredMeal(buildMeal({ kcal: 410, items: [convertFoodToItem(RICE), LATTE] }));

  expect(screen.getByRole('button', { name: /^White rice/ })).toHaveTextContent(/USDA data/);
});
