import { SAVED_FOOD_ID_PREFIX } from '@/api/generated/constants';
import type { RecordOf } from '@/api/types';

import { sumBy } from '../numbers';
import type { RecordFields } from '../records';
import { countPortions } from './itemQuantities';
import { buildManualItem, scaleItem, type MealItem } from './mealItems';
import { buildNutrients, scaleNutrients, sumNutrients, type Nutrients } from './nutrients';

export type SavedFood = RecordOf<'savedFoods'>;
export type SavedFoodFields = RecordFields<'savedFoods'>;
export type FoodLabel = NonNullable<SavedFood['label']>;

export interface SavedAmount {
  unit: 'serving' | 'g';
  amount: number;
}

/** The nutrients of a known weight, a known number of servings, or both. */
interface Batch {
  nutrients: Nutrients;
  grams: number | null;
  servingCount: number | null;
}

const LABEL_GRAMS = 100;

export function getLabelGrams(label: Pick<FoodLabel, 'basis' | 'servingGrams'>): number | null {
  return label.basis === 'per_100g' ? LABEL_GRAMS : label.servingGrams;
}

/** Without a cooked weight, a recipe weighs as much as its ingredients. */
function computeBatch({ label, items, servingCount, cookedGrams }: SavedFoodFields): Batch {
  if (label) {
    const { basis, servingGrams } = label;
    return {
      nutrients: buildNutrients((nutrient) => label[nutrient]),
      grams: getLabelGrams(label),
      servingCount: basis === 'per_serving' ? 1 : servingGrams && LABEL_GRAMS / servingGrams,
    };
  }
  const isWeighed = items.every((item) => item.grams !== null);
  return {
    nutrients: sumNutrients(items),
    grams: cookedGrams ?? (isWeighed ? sumBy(items, (item) => item.grams ?? 0) : null),
    servingCount: servingCount ?? (cookedGrams ? null : 1),
  };
}

function getDefaultAmount({ servingCount }: Batch): SavedAmount {
  return servingCount ? { unit: 'serving', amount: 1 } : { unit: 'g', amount: LABEL_GRAMS };
}

export function getSavedFoodId(food: SavedFoodFields): string {
  return SAVED_FOOD_ID_PREFIX + food.id;
}

/** Returns one serving of `food` as a household portion, or null if its weight is unknown. */
export function findServing(food: SavedFoodFields, servingLabel: string): MealItem['portion'] {
  const { grams, servingCount } = computeBatch(food);
  if (!grams || !servingCount) return null;
  return { label: food.label?.servingName ?? servingLabel, grams: grams / servingCount };
}

/** Returns the amount of an earlier `item` of `food`, if `food` still has a yield in its unit. */
export function findEatenAmount(food: SavedFoodFields, item: MealItem): SavedAmount | undefined {
  const { grams, servingCount } = computeBatch(food);
  const count = countPortions(item);
  if (count && servingCount) return { unit: 'serving', amount: count };
  return item.grams && grams ? { unit: 'g', amount: item.grams } : undefined;
}

/**
 * Returns the items that log `eaten` of `food`: by default one serving, else 100 g.
 * The server has the same rule; see contract/saved-foods.json.
 */
export function listSavedFoodItems(
  food: SavedFoodFields,
  servingLabel: string,
  eaten?: SavedAmount,
): MealItem[] {
  const batch = computeBatch(food);
  const { unit, amount } = eaten ?? getDefaultAmount(batch);
  const batchAmount = unit === 'g' ? batch.grams : batch.servingCount;
  if (!batchAmount) throw new RangeError(`The saved food has no yield in the unit ${unit}.`);
  const share = amount / batchAmount;
  if (food.kind === 'meal') return food.items.map((item) => scaleItem(item, share));
  return [
    {
      ...buildManualItem(food.name, scaleNutrients(batch.nutrients, share)),
      foodId: getSavedFoodId(food),
      nutritionSource: 'saved',
      grams: batch.grams && batch.grams * share,
      portion: unit === 'serving' ? findServing(food, servingLabel) : null,
      quantity: { amount, unit, size: null },
    },
  ];
}
