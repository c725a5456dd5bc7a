import { deriveWorkoutEnergy } from './workoutEnergy';
import cases from '../../../../contract/workout-energy.json';

test.each(cases)('$name matches the contract', ({ expected, durationMin = null, ...input }) => {
  const energy = deriveWorkoutEnergy({ ...input, durationMin, kcalBurned: null });

  expect({ durationMin: energy.durationMin, kcal: energy.kcalBurned }).toEqual(expected);
});
