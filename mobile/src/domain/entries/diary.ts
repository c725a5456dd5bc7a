import type { Meal } from '@/api/types';

import type { LocalDate } from '../dates';
import { sumBy } from '../numbers';
import type { Entry } from './entries';
import { listMealItems } from './mealItems';

export const DIARY_MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

export const MINOR_NUTRIENTS = ['fiberG', 'sugarG', 'sodiumMg'] as const;
export type MinorNutrient = (typeof MINOR_NUTRIENTS)[number];

export interface NutrientSum {
  /** Null if no item has a value. */
  value: number | null;
  /** True if `value` omits items without a value, which makes it a lower bound. */
  isPartial: boolean;
}

/** Returns the meals of one type on `date`, drafts included, oldest first. */
export function listMealGroup(
  meals: readonly Meal[],
  date: LocalDate,
  mealType: Meal['mealType'],
): Entry<'meals'>[] {
  return meals
    .filter((meal) => meal.localDate === date && meal.mealType === mealType)
    .sort((first, second) => Date.parse(first.eatenAt) - Date.parse(second.eatenAt))
    .map((record) => ({ collection: 'meals', record }));
}

export function sumMinorNutrient(
  meals: readonly Meal[],
  date: LocalDate,
  nutrient: MinorNutrient,
): NutrientSum {
  const items = meals
    .filter((meal) => meal.localDate === date && !meal.isDraft)
    .flatMap(listMealItems);
  const values = items.map((item) => item[nutrient]).filter((value) => typeof value === 'number');
  if (values.length === 0) return { value: null, isPartial: false };
  return { value: sumBy(values, (value) => value), isPartial: values.length < items.length };
}
