import type { Schemas } from '@/api/types';

type Row = Schemas['AccountExport']['tables'][string][number];
/** The export has the `label` and `items` columns as they are stored, with snake-case keys. */
type StoredValues = Record<string, unknown>;

/** Returns one row per saved food, with its label in columns and its items by name. */
export function listSavedFoodRows(foods: readonly Row[]): Row[] {
  return foods.map(({ label, items, ...columns }) => {
    const values = (label ?? {}) as StoredValues;
    return {
      ...columns,
      labelBasis: values.basis,
      servingName: values.serving_name,
      servingGrams: values.serving_grams,
      ...selectNutrients(values),
      items: (items as StoredValues[]).map((item) => item.name).join(', '),
    };
  });
}

/** Returns one row per item of every saved meal and recipe. */
export function listSavedFoodItemRows(foods: readonly Row[]): Row[] {
  return foods.flatMap((food) =>
    (food.items as StoredValues[]).map((item) => ({
      savedFood: food.name,
      name: item.name,
      grams: item.grams,
      ...selectNutrients(item),
      savedFoodId: food.id,
    })),
  );
}

function selectNutrients(values: StoredValues): Row {
  return {
    kcal: values.kcal,
    proteinG: values.protein_g,
    carbsG: values.carbs_g,
    fatG: values.fat_g,
    sugarG: values.sugar_g,
    fiberG: values.fiber_g,
    sodiumMg: values.sodium_mg,
  };
}
