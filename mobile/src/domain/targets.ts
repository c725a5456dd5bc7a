// The server has the same rules; see contract/cautions.json and contract/macro-targets.json.

import { MIN_HEALTHY_BMI, MIN_TARGET_KCAL } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

export type Caution = 'low_calorie_target' | 'underweight_goal';

export function findCalorieTargetCaution(
  calorieTarget: number,
  sex: Schemas['Sex'],
): Caution | null {
  return calorieTarget < MIN_TARGET_KCAL[sex] ? 'low_calorie_target' : null;
}

export function findGoalWeightCaution(goalWeightKg: number, heightCm: number): Caution | null {
  return goalWeightKg / (heightCm / 100) ** 2 < MIN_HEALTHY_BMI ? 'underweight_goal' : null;
}

export function computeMacroTargets(calorieTarget: number) {
  const computeGrams = (energyShare: number, kcalPerGram: number) =>
    Math.round((calorieTarget * energyShare) / kcalPerGram);
  return {
    proteinG: computeGrams(0.2, 4),
    carbsG: computeGrams(0.5, 4),
    fatG: computeGrams(0.3, 9),
  };
}
