import { getTrendStart, splitAtGaps } from './trends';

test.each([
  ['month', '2027-01-10', '2026-12-12'],
  ['halfYear', '2027-01-10', '2026-07-11'],
  ['quarter', '2027-05-31', '2027-03-01'],
  ['all', '2027-01-10', undefined],
] as const)('range %s on %s starts on %s', (range, today, expected) => {
  expect(getTrendStart(range, today)).toBe(expected);
});

test('a bucket without data splits the points', () => {
  const [first, second, third] = ['2027-01-01', '2027-01-02', '2027-01-04'].map((date) => ({
    startDate: date,
    endDate: date,
    value: 70,
    movingAverage: 70,
  }));

  expect(splitAtGaps([first!, second!, third!])).toEqual([[first, second], [third]]);
});
