import fc from 'fast-check';

import {
  changeSchedule,
  isPromiseDue,
  isStreakUnbroken,
  type Schedule,
  type ScheduleHistory,
} from './schedules';
import contract from '../../../../contract/promise-schedules.json';
import { listDates } from '../stats/periods';
import { EVERY_WEEKDAY } from '../weekdays';

const JANUARY = listDates({ start: '2027-01-01', end: '2027-01-31' });
const anyDate = fc.constantFrom(...JANUARY);
const anySchedule = fc.record({
  repeatDays: fc.subarray(EVERY_WEEKDAY),
  startDate: anyDate,
  active: fc.boolean(),
  timesPerWeek: fc.option(fc.integer({ min: 1, max: 6 })),
});
const anyChange = fc.record({ date: anyDate, schedule: anySchedule });

function buildHistory(first: Schedule, changes: { date: string; schedule: Schedule }[]) {
  return changes.reduce<ScheduleHistory>(
    (history, { date, schedule }) => changeSchedule(history, schedule, date),
    first,
  );
}

test.each(contract.dueCases)('due dates: $name', ({ schedule, changes, dueDates }) => {
  const history = buildHistory(schedule, changes);

  expect(contract.dates.filter((date) => isPromiseDue(history, date))).toEqual(dueDates);
});

test.each(contract.streakCases)('streak: $name', (testCase) => {
  const history = buildHistory(testCase.schedule, testCase.changes);

  expect(isStreakUnbroken(history, testCase.lastDoneDate, testCase.date)).toBe(testCase.isUnbroken);
});

test('a change of schedule never alters a past day', () => {
  fc.assert(
    fc.property(anySchedule, fc.array(anyChange), anyChange, (first, changes, lastChange) => {
      const listPastDueDates = (history: ScheduleHistory) =>
        JANUARY.filter((date) => date < lastChange.date && isPromiseDue(history, date));

      expect(listPastDueDates(buildHistory(first, [...changes, lastChange]))).toEqual(
        listPastDueDates(buildHistory(first, changes)),
      );
    }),
  );
});
