import type { Meal } from '@/api/types';

import type { LocalDate } from '../dates';
import { sumBy } from '../numbers';
import type { Entry } from './entries';
import { hasKnownKcal, listMealItems } from './mealItems';

export const DIARY_MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

export const MINOR_NUTRIENTS = ['fiberG', 'sugarG', 'sodiumMg'] as const;
export type MinorNutrient = (typeof MINOR_NUTRIENTS)[number];

interface NutrientSum {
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
    .sort(compareEatenAt)
    .map((record) => ({ collection: 'meals', record }));
}

/** Returns the meals that count toward the totals of `date`, oldest first. */
export function listCountedMeals(meals: readonly Meal[], date: LocalDate): Meal[] {
  return meals.filter((meal) => meal.localDate === date && !meal.isDraft).sort(compareEatenAt);
}

/** Counts the foods that were logged only by name. With any, a total is a lower bound. */
export function countUnknownKcalItems(meals: readonly Meal[]): number {
  return meals.flatMap(listMealItems).filter((item) => !hasKnownKcal(item)).length;
}

export function sumMinorNutrient(
  meals: readonly Meal[],
  date: LocalDate,
  nutrient: MinorNutrient,
): NutrientSum {
  const items = listCountedMeals(meals, date).flatMap(listMealItems);
  const values = items.map((item) => item[nutrient]).filter((value) => typeof value === 'number');
  if (values.length === 0) return { value: null, isPartial: false };
  return { value: sumBy(values, (value) => value), isPartial: values.length < items.length };
}

function compareEatenAt(first: Meal, second: Meal): number {
  return Date.parse(first.eatenAt) - Date.parse(second.eatenAt);
}
