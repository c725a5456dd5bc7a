import { screen } from '@testing-library/react-native';

import { RICE, searchFoods } from '@test/mealForm';
import { BAR_PRODUCT, openMealPicker } from '@test/products';
import { pressControl } from '@test/renderApp';
import { buildLabelledFood } from '@test/savedFoodBuilders';

const PRODUCT_RESULT = { ...RICE, id: 'product', name: BAR_PRODUCT.name, product: BAR_PRODUCT };

test('a product shows below any number of generic foods', async () => {
  const { api } = await openMealPicker();
  const genericFoods = Array.from({ length: 20 }, (_, index) => ({ ...RICE, id: String(index) }));
  api.setRoute('GET /foods', () => [...genericFoods, PRODUCT_RESULT]);

  await searchFoods('bar');

  expect(screen.getByText(/^Trailhop · 1 serving/)).toBeVisible();
});

test('a chosen product becomes a saved food', async () => {
  const { api } = await openMealPicker();
  api.setRoute('GET /foods', () => [PRODUCT_RESULT]);
  await searchFoods('trailhop');

  await pressControl(/^Peanut protein bar/);

  expect(api.listRecords('savedFoods')).toMatchObject([BAR_PRODUCT]);
});

test('a product that is already saved is listed once', async () => {
  const { api } = await openMealPicker([buildLabelledFood(BAR_PRODUCT)]);
  api.setRoute('GET /foods', () => [PRODUCT_RESULT]);

  await searchFoods('trailhop');

  expect(screen.getAllByText(BAR_PRODUCT.name)).toHaveLength(1);
});
