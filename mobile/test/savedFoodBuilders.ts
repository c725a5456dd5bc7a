import { buildManualItem } from '@/domain/entries/mealItems';
import type { SavedFood } from '@/domain/entries/savedFoods';

import { buildSyncColumns } from './builders';

/** 2,400 kcal and 1,800 g of ingredients in 6 servings. */
export function buildRecipe(fields: Partial<SavedFood> = {}): SavedFood {
  return {
    ...buildSyncColumns(),
    kind: 'recipe',
    name: 'My chili',
    brand: null,
    barcode: null,
    label: null,
    items: [
      { ...buildManualItem('Beef', { kcal: 1800, proteinG: 180 }), grams: 1000 },
      { ...buildManualItem('Beans', { kcal: 600, proteinG: 42 }), grams: 800 },
    ],
    servingCount: 6,
    cookedGrams: null,
    ...fields,
  };
}

/** 200 kcal per bar of 50 g. */
export function buildLabelledFood(fields: Partial<SavedFood> = {}): SavedFood {
  const nutrients = { kcal: 200, proteinG: 15, carbsG: 18, fatG: 8 };
  const unlisted = { sugarG: null, fiberG: null, sodiumMg: null };
  return buildRecipe({
    kind: 'food',
    name: 'Peanut bar',
    brand: 'Oakfield',
    label: {
      basis: 'per_serving',
      servingName: '1 bar',
      servingGrams: 50,
      ...nutrients,
      ...unlisted,
    },
    items: [],
    servingCount: null,
    ...fields,
  });
}
