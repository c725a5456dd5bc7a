import { buildPrediction } from '@test/cycleAndFastingBuilders';

import { areMarksJoined, findPredictedMark, getCycleOutlook, omitFertileWindow } from './cycle';

test.each([
  ['2027-01-05', { kind: 'period', cycleDay: 5 }],
  ['2027-01-15', { kind: 'upcoming', phase: 'ovulatory', daysUntilPeriod: 14 }],
  ['2027-01-29', { kind: 'due', phase: 'luteal' }],
  ['2027-04-05', { kind: 'late' }],
  ['2027-04-06', { kind: 'stale' }],
])('one prediction gives the outlook of %s', (today, expected) => {
  expect(getCycleOutlook(buildPrediction(), today)).toMatchObject(expected);
});

test.each([
  ['2027-01-02', null],
  ['2027-01-04', 'predicted'],
  ['2027-01-09', null],
  ['2027-01-10', 'fertile'],
  ['2027-01-15', 'ovulation'],
  ['2027-01-16', 'fertile'],
  ['2027-02-02', 'predicted'],
  ['2027-02-03', null],
])('on January 3, the mark of %s is %s', (date, expected) => {
  expect(findPredictedMark(buildPrediction(), date, '2027-01-03')).toBe(expected);
});

test.each([
  ['2027-02-21', 'upcoming'],
  ['2027-02-23', 'late'],
])('with a mean of 52 days from January 1, %s is %s', (today, kind) => {
  const prediction = buildPrediction({
    cycleLength: 45,
    nextStart: '2027-02-15',
    meanCycleLength: 52,
    dueDate: '2027-02-22',
  });

  expect(getCycleOutlook(prediction, today)).toMatchObject({ kind, unclampedLength: 52 });
});

test('the phases divide the estimated cycle', () => {
  expect(getCycleOutlook(buildPrediction(), '2027-01-10')).toMatchObject({
    phaseSpans: [
      { phase: 'menstrual', start: 0, end: 5 / 28 },
      { phase: 'follicular', start: 5 / 28, end: 13 / 28 },
      { phase: 'ovulatory', start: 13 / 28, end: 16 / 28 },
      { phase: 'luteal', start: 16 / 28, end: 1 },
    ],
  });
});

test('without the fertile window, one phase follows the period', () => {
  expect(omitFertileWindow(buildPrediction()).phases).toEqual([
    { phase: 'menstrual', start: '2027-01-01', end: '2027-01-05' },
    { phase: 'between', start: '2027-01-06', end: '2027-04-05' },
  ]);
});

test.each([
  ['period', 'predicted', true],
  ['fertile', 'ovulation', true],
  ['period', 'fertile', false],
  ['spotting', 'spotting', false],
  [null, null, false],
] as const)('areMarksJoined(%s, %s) is %s', (first, second, expected) => {
  expect(areMarksJoined(first, second)).toBe(expected);
});
