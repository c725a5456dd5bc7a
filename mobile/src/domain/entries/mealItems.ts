import { bounds } from '@/api/generated/bounds';
import type { Meal, Schemas } from '@/api/types';

import { foldText } from '../text';
import { buildNutrients, scaleNutrients, type Nutrient } from './nutrients';

export type MealItem = Meal['items'][number];
export type Food = Schemas['FoodRead'];

export function scaleItem(item: MealItem, factor: number): MealItem {
  return {
    ...item,
    ...scaleNutrients(item, factor),
    // Rounded to milligrams, so that a floating-point error cannot cross the server's bounds.
    grams:
      item.grams &&
      Math.max(Math.round(item.grams * factor * 1000) / 1000, bounds.MealItem.grams.minimum),
    quantity: item.quantity && { ...item.quantity, amount: item.quantity.amount * factor },
  };
}

/** Returns the default portion of `food`. */
export function convertFoodToItem(food: Food): MealItem {
  const per100g: MealItem = {
    name: food.name,
    foodId: food.id,
    nutritionSource: 'catalog',
    grams: 100,
    portion: food.portions[0] ?? null,
    quantity: null,
    kcal: food.kcalPer100g,
    proteinG: food.proteinPer100g,
    carbsG: food.carbsPer100g,
    fatG: food.fatPer100g,
    sugarG: food.sugarPer100g,
    fiberG: food.fiberPer100g,
    sodiumMg: food.sodiumPer100g,
  };
  return scaleItem(per100g, (food.portions[0]?.grams ?? 100) / 100);
}

export function buildManualItem(
  name: string,
  nutrients: Partial<Record<Nutrient, number | null>> = {},
): MealItem {
  const values = buildNutrients((nutrient) => nutrients[nutrient] ?? null);
  return {
    name,
    foodId: null,
    grams: null,
    portion: null,
    quantity: null,
    nutritionSource: 'stated',
    ...values,
  };
}

/** Returns an item whose nutrition the user did not enter. */
export function buildNameOnlyItem(name: string): MealItem {
  return { ...buildManualItem(name), nutritionSource: 'unknown' };
}

export function hasKnownKcal(item: MealItem): boolean {
  return item.nutritionSource !== 'unknown';
}

/** For a food whose kcal the user entered as 0, which changes none of a name-only food's values. */
export function markKcalKnown(item: MealItem): MealItem {
  return hasKnownKcal(item) ? item : { ...item, nutritionSource: 'stated' };
}

/** Items with equal keys are the same food: one saved food, or else one name. */
export function getItemKey({ nutritionSource, foodId, name }: MealItem): string {
  return nutritionSource === 'saved' && foodId ? foodId : foldText(name);
}

/** A meal without items counts as one item. */
export function listMealItems(meal: Meal): MealItem[] {
  return meal.items.length > 0 ? meal.items : [buildManualItem(meal.description, meal)];
}

/** Returns the latest item of each food, newest first. */
export function listRecentItems(meals: readonly Meal[]): MealItem[] {
  const items = meals
    .filter((meal) => !meal.isDraft)
    .sort((first, second) => Date.parse(second.eatenAt) - Date.parse(first.eatenAt))
    .flatMap(listMealItems);
  const itemsByKey = new Map<string, MealItem>();
  for (const item of items) {
    const key = getItemKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Joins the names of `items`, truncated to `maxLength` code points. */
export function describeItems(items: readonly MealItem[], maxLength: number): string {
  const characters = [...items.map((item) => item.name).join(', ')];
  if (characters.length <= maxLength) return characters.join('');
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}
