import { bounds } from '@/api/generated/bounds';

import { parseNumber, sumBy, type NumberRule } from '../numbers';
import type { MealItem } from './mealItems';
import type { SavedAmount } from './savedFoods';

export type YieldUnit = SavedAmount['unit'];

/** The texts of "Makes" and "I ate". Each unit keeps its own, so a recipe can have both yields. */
export interface BatchTexts {
  yieldUnit: YieldUnit;
  makes: Record<YieldUnit, string>;
  eaten: Record<YieldUnit, string>;
}

export const YIELD_RULES = {
  serving: bounds.SavedFoodWrite.servingCount,
  g: bounds.SavedFoodWrite.cookedGrams,
};
export const MIN_EATEN_AMOUNT = 0.1;
const EATEN_RULES = {
  serving: { ...YIELD_RULES.serving, minimum: 0 },
  g: { ...bounds.MealItem.grams, minimum: 0 },
};

function readNumber(text: string, rule: NumberRule): number | null {
  const parsed = parseNumber(text, rule);
  return parsed.status === 'valid' ? parsed.value : null;
}

export function readYield({ makes }: BatchTexts, unit: YieldUnit): number | null {
  return readNumber(makes[unit], YIELD_RULES[unit]);
}

/** False for the default yield of one serving, which is a plain meal. */
export function isRecipe(texts: BatchTexts): boolean {
  const hasWeight = texts.yieldUnit === 'g' || readYield(texts, 'g') !== null;
  return hasWeight || readYield(texts, 'serving') !== 1;
}

/** Returns the eaten fraction of the batch, or null while either text is invalid. */
export function readEatenShare(texts: BatchTexts): number | null {
  const { yieldUnit } = texts;
  const makes = readYield(texts, yieldUnit);
  const eaten = readNumber(texts.eaten[yieldUnit], EATEN_RULES[yieldUnit]);
  return makes === null || eaten === null ? null : eaten / makes;
}

/** Returns the most of the batch, in `yieldUnit`, that is within the bounds of one meal. */
export function computeMaxEaten(texts: BatchTexts, items: readonly MealItem[]): number {
  const { yieldUnit } = texts;
  const makes = readYield(texts, yieldUnit) ?? YIELD_RULES[yieldUnit].maximum;
  const grams = readYield(texts, 'g') ?? sumBy(items, (item) => item.grams ?? 0);
  const maxShare = Math.min(
    bounds.MealWrite.kcal.maximum / sumBy(items, (item) => item.kcal),
    bounds.MealItem.grams.maximum / grams,
  );
  return Math.min(Math.floor(makes * maxShare * 10) / 10, EATEN_RULES[yieldUnit].maximum);
}
