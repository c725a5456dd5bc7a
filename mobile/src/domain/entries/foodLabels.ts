import type { Nutrient, Nutrients } from './nutrients';

const KCAL_PER_GRAM_OF_FAT = 9;
const KCAL_PER_GRAM_OF_PROTEIN = 4;
const SODIUM_MG_PER_GRAM_OF_SALT = 400;
const ROUNDING_FACTOR = 1.1;
const ROUNDING_GRAMS = 1;
const ROUNDING_KCAL = 15;

export interface LabelProblem {
  field: Nutrient;
  reason: 'exceedsWeight' | 'exceedsCarbs' | 'belowMacros';
}

/**
 * Returns the value that no `grams` of food can have, allowing for rounding.
 * The server has the same rule; see contract/food-labels.json.
 */
export function findLabelProblem(nutrients: Nutrients, grams: number | null): LabelProblem | null {
  const { kcal, proteinG, carbsG, fatG, sugarG } = nutrients;
  const field = grams === null ? null : findFieldAboveWeight(nutrients, grams);
  if (field) return { field, reason: 'exceedsWeight' };
  if ((sugarG ?? 0) > carbsG + ROUNDING_GRAMS) return { field: 'sugarG', reason: 'exceedsCarbs' };
  // Carbohydrates are left out, because sweeteners and fiber can have no energy.
  const minKcal = proteinG * KCAL_PER_GRAM_OF_PROTEIN + fatG * KCAL_PER_GRAM_OF_FAT;
  const isKcalTooLow = minKcal > kcal * ROUNDING_FACTOR + ROUNDING_KCAL;
  return isKcalTooLow ? { field: 'kcal', reason: 'belowMacros' } : null;
}

function findFieldAboveWeight(nutrients: Nutrients, grams: number): Nutrient | null {
  const { kcal, proteinG, carbsG, fatG, fiberG, sodiumMg } = nutrients;
  const maxGrams = grams * ROUNDING_FACTOR + ROUNDING_GRAMS;
  if (kcal > grams * KCAL_PER_GRAM_OF_FAT + ROUNDING_KCAL) return 'kcal';
  if (proteinG + carbsG + fatG > maxGrams) {
    if (proteinG >= Math.max(carbsG, fatG)) return 'proteinG';
    return carbsG >= fatG ? 'carbsG' : 'fatG';
  }
  if ((fiberG ?? 0) > maxGrams) return 'fiberG';
  return (sodiumMg ?? 0) > maxGrams * SODIUM_MG_PER_GRAM_OF_SALT ? 'sodiumMg' : null;
}
