import { randomUUID } from 'node:crypto';

import { buildCycleDay, buildPrediction } from '@test/cycleAndFastingBuilders';

import { findPeriodReminderDate } from './periodReminder';

test('a mean outside the usual range sets the date, not the clamped estimate', () => {
  expect(findPeriodReminderDate(buildPrediction({ dueDate: '2027-02-22' }), [])).toBe('2027-02-20');
});

test('there is no reminder on a date when the prediction is stale', () => {
  expect(findPeriodReminderDate(buildPrediction({ dueDate: '2027-04-20' }), [])).toBeUndefined();
});

test.each([
  ['2027-01-25', 'medium', undefined],
  ['2027-01-25', 'spotting', '2027-01-27'],
  ['2027-01-12', 'medium', '2027-01-27'],
] as const)('with an unsent day on %s of %s flow, the date is %s', (date, flow, expected) => {
  const day = buildCycleDay(randomUUID(), { date, flow });

  expect(findPeriodReminderDate(buildPrediction(), [day])).toBe(expected);
});
