import fc from 'fast-check';

import { computeAxis, computeRoundedAxis } from './axis';

test.each([
  [0, 2040, { minimum: 0, step: 1200, sectionCount: 2 }],
  [0, 9, { minimum: 0, step: 3, sectionCount: 3 }],
  [64, 65.7, { minimum: 64, step: 1, sectionCount: 2 }],
  [65, 65, { minimum: 65, step: 1, sectionCount: 2 }],
])('the axis from %d to %d has round steps', (lowestValue, highestValue, expected) => {
  expect(computeAxis(lowestValue, highestValue)).toEqual(expected);
});

test.each([
  [1282, 1960, 1200],
  [96.3, 107.7, 96],
  [65, 65, 65],
])('the rounded axis from %d to %d starts at %d', (lowestValue, highestValue, expected) => {
  expect(computeRoundedAxis(lowestValue, highestValue).minimum).toBe(expected);
});

test('an axis covers its highest value', () => {
  const property = fc.property(fc.nat(300), fc.nat(2_000_000), (lowestValue, spanTenths) => {
    const highestValue = lowestValue + spanTenths / 10;
    const { minimum, step, sectionCount } = computeAxis(lowestValue, highestValue);
    expect(minimum + step * sectionCount).toBeGreaterThanOrEqual(highestValue);
  });
  fc.assert(property, { seed: 20270110 });
});
