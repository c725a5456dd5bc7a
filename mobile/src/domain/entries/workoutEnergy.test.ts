import { deriveWorkoutEnergy, findExcessiveAmount } from './workoutEnergy';
import cases from '../../../../contract/workout-energy.json';

test.each(cases)('$name matches the contract', ({ expected, durationMin = null, ...input }) => {
  const energy = deriveWorkoutEnergy({ ...input, durationMin, kcalBurned: null });

  expect({ durationMin: energy.durationMin, kcal: energy.kcalBurned }).toEqual(expected);
});

test.each([
  [{ distanceKm: 400 }, 'distanceKm'],
  [{ sets: 100, reps: 1000 }, 'reps'],
  [{ durationMin: 1440, met: 18 }, 'durationMin'],
  [{ distanceKm: 42 }, null],
])('the excessive amount of %j is %s', (amount, expected) => {
  const input = { met: 4, bodyWeightKg: 70, durationMin: null, kcalBurned: null, ...amount };

  expect(findExcessiveAmount({ ...input, ...deriveWorkoutEnergy(input) })).toBe(expected);
});
