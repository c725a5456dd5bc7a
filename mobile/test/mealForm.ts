import { act, screen } from '@testing-library/react-native';

import type { Meal } from '@/api/types';
import { openEntryForm, openNewEntryForm } from '@/components/entries/openEntryForm';
import { buildManualItem, type Food, type MealItem } from '@/domain/entries/mealItems';
import type { SavedFood } from '@/domain/entries/savedFoods';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMeal } from '@test/builders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

const SEARCH_LABEL = 'Search a food';
export const RICE: Food = {
  id: 'white_rice',
  name: 'White rice',
  kcalPer100g: 130,
  proteinPer100g: 3,
  carbsPer100g: 28,
  fatPer100g: 0.5,
  sugarPer100g: 1,
  fiberPer100g: 0.5,
  sodiumPer100g: null,
  isApproximate: false,
  product: null,
  portions: [
    { label: '1 bowl', grams: 200 },
    { label: '1 cup', grams: 150 },
  ],
};
export const LATTE: MealItem = {
  ...buildManualItem('Latte'),
  grams: 350,
  kcal: 150,
  proteinG: 9.64,
  nutritionSource: 'estimate',
};
export const LATTE_MEAL = buildMeal({
  description: 'Morning latte',
  kcal: 150,
  proteinG: 9.64,
  items: [LATTE],
});

export async function renderWithMeals(
  meals: Meal[],
  savedFoods: SavedFood[] = [],
): Promise<InMemoryApi> {
  const api = new InMemoryApi(buildAccount());
  api.setRoute('GET /foods', ({ url }) => (url.includes('rice') ? [RICE] : []));
  api.setRoute('GET /foods/portions', ({ url }) => (url.includes(RICE.id) ? RICE.portions : []));
  for (const meal of meals) api.storeRecord('meals', meal);
  for (const food of savedFoods) api.storeRecord('savedFoods', food);
  await renderApp(api);
  return api;
}

export async function openNewMeal(
  earlierMeals: Meal[] = [],
  savedFoods: SavedFood[] = [],
): Promise<InMemoryApi> {
  const api = await renderWithMeals(earlierMeals, savedFoods);
  await act(async () => openNewEntryForm('meals'));
  return api;
}

export async function openStoredMeal(record: Meal): Promise<InMemoryApi> {
  const api = await renderWithMeals([record]);
  await act(async () => openEntryForm({ collection: 'meals', record }));
  return api;
}

export const SAVE_BUTTON = /^Save\b/;

/** Goes to the picker first, if the form shows the meal's items. */
export async function searchFoods(query: string): Promise<void> {
  if (screen.queryByRole('button', { name: 'Add a food' })) await pressControl('Add a food');
  await fillField(SEARCH_LABEL, query);
  await advanceTime(200);
}

export async function addRice(): Promise<void> {
  await searchFoods('rice');
  await pressControl(/^White rice/);
}
