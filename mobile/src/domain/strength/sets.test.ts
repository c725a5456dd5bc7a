import { buildSet } from '@test/builders';

import { estimateOneRepMaxKg, findBestSet, findNewBestSet, sumVolumeKg } from './sets';
import cases from '../../../../contract/strength-sets.json';

test.each(cases)(
  '$name matches the contract',
  ({ sets: inputs, exerciseId = 'bench_press', expected }) => {
    const sets = inputs.map((input) => buildSet({ reps: null, loadKg: null, ...input }));

    const bestSet = findBestSet(sets, exerciseId) ?? buildSet();

    expect({
      bestIndex: sets.indexOf(bestSet),
      oneRepMaxKg: estimateOneRepMaxKg(bestSet, exerciseId),
      volumeKg: sumVolumeKg(sets, exerciseId),
    }).toEqual(expected);
  },
);

test('a first attempt is not a new best', () => {
  expect(findNewBestSet([buildSet()], [], 'bench_press')).toBeUndefined();
});

test('the same load, retyped in pounds, is not a new best', () => {
  const retyped = buildSet({ loadKg: 132.28 * 0.45359237 });

  expect(findNewBestSet([retyped], [buildSet({ loadKg: 60 })], 'bench_press')).toBeUndefined();
});

test('more assistance is not a new best', () => {
  const earlierSets = [buildSet({ loadKg: 20 })];

  expect(findNewBestSet([buildSet({ loadKg: 30 })], earlierSets, 'assisted_dip')).toBeUndefined();
});
