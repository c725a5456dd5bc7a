import { screen } from '@testing-library/react-native';

import { buildManualItem, type MealItem } from '@/domain/entries/mealItems';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMeal, buildMessage, buildRecordCard } from '@test/builders';
import { renderApp } from '@test/renderApp';

function buildItem(name: string, overrides: Partial<MealItem> = {}): MealItem {
  return { ...buildManualItem(name), grams: 100, nutritionSource: 'catalog', ...overrides };
}

async function renderMealCard(items: MealItem[]) {
  const meal = buildMeal({ items });
  const card = buildRecordCard({ collection: 'meals', recordId: meal.id });
  const api = new InMemoryApi(buildAccount());
  api.storeRecord('meals', meal);
  api.storeRecord('messages', buildMessage({ cards: [card] }));
  await renderApp(api);
}

test('a count that derives from the weight names its unit', async () => {
  const milk = buildItem('Milk', { grams: 30, portion: { label: '1 tbsp', grams: 15 } });

  await renderMealCard([milk, buildItem('Pasta')]);

  expect(screen.getByText(/2 × tbsp · 30 g/)).toBeOnTheScreen();
});

test('a count of pieces has no unit', async () => {
  const eggs = buildItem('Egg', { portion: { label: '1 piece', grams: 50 } });

  await renderMealCard([eggs, buildItem('Toast')]);

  expect(screen.getByText('Egg ×2 · 100 g')).toBeOnTheScreen();
});

test('a source that all items share is named once', async () => {
  await renderMealCard([buildItem('Egg'), buildItem('Toast')]);

  expect(screen.getAllByText(/USDA data/)).toHaveLength(1);
});

test('different sources are named in their rows', async () => {
  await renderMealCard([buildItem('Egg'), buildItem('Stew', { nutritionSource: 'estimate' })]);

  expect(screen.getByText('Egg 100 g · USDA data')).toBeOnTheScreen();
  expect(screen.getByText('Stew 100 g · AI estimate')).toBeOnTheScreen();
});
