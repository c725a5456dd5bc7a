import type { Meal } from '@/api/types';

import { sumBy } from '../numbers';
import { buildManualItem, type MealItem } from './mealItems';
import {
  buildNutrients,
  NUTRIENTS,
  scaleNutrients,
  type Nutrient,
  type Nutrients,
} from './nutrients';

type NutritionSource = MealItem['nutritionSource'];

// A total is a rounded sum: whole kcal, and tenths of the other nutrients.
const KCAL_TOLERANCE = 0.51;
const NUTRIENT_TOLERANCE = 0.051;

/**
 * Scales `items` to the stated `totals`. A nutrient that `totals` lacks scales with the kcal.
 * The server has the same rule; see contract/meal-totals.json.
 */
export function applyStatedTotals(
  items: readonly MealItem[],
  totals: Partial<Nutrients>,
  entrySource: Meal['source'],
): MealItem[] {
  const kcal = sumBy(items, (item) => item.kcal);
  const targetKcal = totals.kcal ?? kcal;
  const isScaled = kcal > KCAL_TOLERANCE && Math.abs(targetKcal - kcal) > KCAL_TOLERANCE;
  const factor = isScaled ? targetKcal / kcal : 1;
  const nutritionSource = chooseFittedSource(items.length, entrySource);
  return items.map((item) => {
    const scaled = scaleNutrients(item, factor);
    const fitted = buildNutrients((nutrient) => {
      const total = totals[nutrient];
      return typeof total === 'number'
        ? computeShare(item, items, nutrient, total)
        : scaled[nutrient];
    });
    const isUnchanged = NUTRIENTS.every(
      (nutrient) => fitted[nutrient] === (item[nutrient] ?? null),
    );
    return isUnchanged ? item : { ...item, ...fitted, nutritionSource };
  });
}

/** Returns items that add up to the totals of `meal`. A meal without items is one item. */
export function listFittedItems(meal: Meal): MealItem[] {
  if (meal.items.length > 0) return applyStatedTotals(meal.items, meal, meal.source);
  const nutritionSource = chooseFittedSource(1, meal.source);
  return [{ ...buildManualItem(meal.description, meal), nutritionSource }];
}

/** A total is a statement about one food only if the user named exactly one. */
function chooseFittedSource(itemCount: number, entrySource: Meal['source']): NutritionSource {
  return itemCount === 1 && entrySource !== 'photo' ? 'stated' : 'adjusted';
}

/** Splits `total` in proportion to `nutrient`, else to the kcal, else equally. */
function computeShare(
  item: MealItem,
  items: readonly MealItem[],
  nutrient: Nutrient,
  total: number,
): number | null {
  const value = item[nutrient];
  const sum = sumBy(items, (other) => other[nutrient] ?? 0);
  const isKnown = items.some((other) => typeof other[nutrient] === 'number');
  const tolerance = nutrient === 'kcal' ? KCAL_TOLERANCE : NUTRIENT_TOLERANCE;
  if (isKnown && Math.abs(sum - total) <= tolerance) return value;
  if (sum > 0) return value && total * (value / sum);
  const kcal = sumBy(items, (other) => other.kcal);
  return total * (kcal > 0 ? item.kcal / kcal : 1 / items.length);
}
