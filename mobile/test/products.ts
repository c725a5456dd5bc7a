import { act } from '@testing-library/react-native';

import { openMealForm } from '@/components/entries/meal/openMealForm';
import type { Product } from '@/components/products/useProductFoods';
import type { SavedFood } from '@/domain/entries/savedFoods';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { renderApp } from '@test/renderApp';

export const UNKNOWN_BARCODE = '4006381333931';

/** 200 kcal per serving. Its UPC-A is 042100005264, and its UPC-E 04252614. */
export const BAR_PRODUCT: Product = {
  barcode: '0042100005264',
  name: 'Peanut protein bar',
  brand: 'Trailhop',
  label: {
    basis: 'per_100g',
    servingGrams: 50,
    servingName: null,
    kcal: 400,
    proteinG: 30,
    carbsG: 36,
    fatG: 15,
    sugarG: 8,
    fiberG: null,
    sodiumMg: 300,
  },
};

export async function openMealPicker(savedFoods: SavedFood[] = []) {
  const api = new InMemoryApi(buildAccount());
  for (const food of savedFoods) api.storeRecord('savedFoods', food);
  const { services } = await renderApp(api);
  await act(async () => openMealForm());
  return { api, services };
}
