import type { Schemas } from '@/api/types';

import { computeMacroTargets, findCalorieTargetCaution, findGoalWeightCaution } from './targets';
import cautions from '../../../../contract/cautions.json';
import macroCases from '../../../../contract/macro-targets.json';

test.each(cautions.calorieTargets)('$calorieTarget kcal for $sex gives $expected', (item) => {
  const caution = findCalorieTargetCaution(item.calorieTarget, item.sex as Schemas['Sex']);

  expect(caution).toBe(item.expected);
});

test.each(cautions.goalWeights)('$goalWeightKg kg at $heightCm cm gives $expected', (item) => {
  expect(findGoalWeightCaution(item.goalWeightKg, item.heightCm)).toBe(item.expected);
});

test.each(macroCases)(
  '$calorieTarget kcal with protein $proteinTargetG and fat $fatTargetG matches the contract',
  (item) => {
    expect(computeMacroTargets(item)).toEqual(item.expected);
  },
);
