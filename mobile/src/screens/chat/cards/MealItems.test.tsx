import { screen } from '@testing-library/react-native';

import { buildManualItem } from '@/domain/entries/mealItems';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMeal, buildMessage, buildRecordCard } from '@test/builders';
import { renderApp } from '@test/renderApp';

test('a count that derives from the weight names its unit', async () => {
  const milk = { ...buildManualItem('Milk'), grams: 30, portion: { label: '1 tbsp', grams: 15 } };
  const meal = buildMeal({ items: [milk, buildManualItem('Pasta')] });
  const card = buildRecordCard({ collection: 'meals', recordId: meal.id });
  const api = new InMemoryApi(buildAccount());
  api.storeRecord('meals', meal);
  api.storeRecord('messages', buildMessage({ cards: [card] }));

  await renderApp(api);

  expect(screen.getByText(/2 × tbsp · 30 g/)).toBeOnTheScreen();
});
