import type { MealItem } from './mealItems';

export type Quantity = NonNullable<MealItem['quantity']>;

const MEASURES = ['g', 'oz', 'lb', 'ml', 'fl_oz'] as const;
export type Measure = (typeof MEASURES)[number];

/** Returns the weight or volume that `item` was entered in, with kg as g and l as ml. */
export function findMeasuredAmount({
  quantity,
}: MealItem): { amount: number; measure: Measure } | null {
  if (!quantity) return null;
  if (quantity.unit === 'kg') return { amount: quantity.amount * 1000, measure: 'g' };
  if (quantity.unit === 'l') return { amount: quantity.amount * 1000, measure: 'ml' };
  const measure = MEASURES.find((unit) => unit === quantity.unit);
  return measure ? { amount: quantity.amount, measure } : null;
}

/** Returns the count that `item` was entered in, else its portions if they are a multiple of 0.5. */
export function countPortions(item: MealItem): number | null {
  const { grams, portion, quantity } = item;
  if (quantity) return findMeasuredAmount(item) ? null : quantity.amount;
  if (!grams || !portion) return null;
  const count = Number((grams / portion.grams).toFixed(2));
  return count > 0 && Number.isInteger(count * 2) ? count : null;
}

/** Returns a portion's label without its leading count of one: "cup" for "1 cup". */
export function getUnitName(portionLabel: string): string {
  return portionLabel.replace(/^1\s?(?=\p{L})/u, '');
}
