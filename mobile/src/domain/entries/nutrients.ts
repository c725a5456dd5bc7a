import type { Meal } from '@/api/types';

import { sumBy } from '../numbers';

export const NUTRIENTS = [
  'kcal',
  'proteinG',
  'carbsG',
  'fatG',
  'sugarG',
  'fiberG',
  'sodiumMg',
] as const;
export type Nutrient = (typeof NUTRIENTS)[number];
/** Sugar, fiber and sodium are null when unknown. */
export type Nutrients = Pick<Meal, Nutrient>;

export function buildNutrients(getValue: (nutrient: Nutrient) => number | null): Nutrients {
  return {
    kcal: getValue('kcal') ?? 0,
    proteinG: getValue('proteinG') ?? 0,
    carbsG: getValue('carbsG') ?? 0,
    fatG: getValue('fatG') ?? 0,
    sugarG: getValue('sugarG') ?? null,
    fiberG: getValue('fiberG') ?? null,
    sodiumMg: getValue('sodiumMg') ?? null,
  };
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return buildNutrients((nutrient) => {
    const value = nutrients[nutrient];
    return value && value * factor;
  });
}

/** A nutrient of the sum is unknown only if it is unknown in every part. */
export function sumNutrients(parts: readonly Nutrients[]): Nutrients {
  return buildNutrients((nutrient) => {
    const values = parts.map((part) => part[nutrient]).filter((value) => typeof value === 'number');
    return values.length > 0 ? sumBy(values, (value) => value) : null;
  });
}

/** Rounds to two decimals, as the server does with the totals of a meal from chat. */
export function roundNutrients(nutrients: Nutrients): Nutrients {
  return buildNutrients((nutrient) => {
    const value = nutrients[nutrient];
    return value === null ? null : Number(value.toFixed(2));
  });
}
