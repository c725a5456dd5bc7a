// The server has the same rules; see contract/cautions.json and contract/macro-targets.json.

import { MIN_HEALTHY_BMI, MIN_TARGET_KCAL } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

export type Caution = Schemas['Caution'];
type MacroChoices = Pick<Schemas['TargetsRead'], 'calorieTarget' | 'proteinTargetG' | 'fatTargetG'>;

const DEFAULT_PERCENTS = { protein: 20, fat: 30 };
const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

export function findCalorieTargetCaution(
  calorieTarget: number,
  sex: Schemas['Sex'],
): Caution | null {
  return calorieTarget < MIN_TARGET_KCAL[sex] ? 'low_calorie_target' : null;
}

export function findGoalWeightCaution(goalWeightKg: number, heightCm: number): Caution | null {
  return goalWeightKg / (heightCm / 100) ** 2 < MIN_HEALTHY_BMI ? 'underweight_goal' : null;
}

export function findMacroCaution(choices: MacroChoices): Caution | null {
  return computeMacroTargets(choices).carbsG === 0 ? 'no_carbs_left' : null;
}

/** Carbohydrate gets the energy that protein and fat leave, or 0 if they leave none. */
export function computeMacroTargets({ calorieTarget, proteinTargetG, fatTargetG }: MacroChoices) {
  const computeKcal = (percent: number) => (calorieTarget * percent) / 100;
  const remainingPercent =
    100 - (proteinTargetG ? 0 : DEFAULT_PERCENTS.protein) - (fatTargetG ? 0 : DEFAULT_PERCENTS.fat);
  const remainingKcal =
    computeKcal(remainingPercent) -
    (proteinTargetG ?? 0) * KCAL_PER_GRAM.protein -
    (fatTargetG ?? 0) * KCAL_PER_GRAM.fat;
  return {
    proteinG:
      proteinTargetG ?? Math.round(computeKcal(DEFAULT_PERCENTS.protein) / KCAL_PER_GRAM.protein),
    carbsG: Math.max(Math.round(remainingKcal / KCAL_PER_GRAM.carbs), 0),
    fatG: fatTargetG ?? Math.round(computeKcal(DEFAULT_PERCENTS.fat) / KCAL_PER_GRAM.fat),
  };
}
