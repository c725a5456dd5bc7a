import fc from 'fast-check';

import { changeSchedule, type Schedule, type ScheduleHistory } from './schedules';
import { addCheck, getStreak, getWeekProgress, type PromiseHistory } from './streaks';
import contract from '../../../../contract/promise-streaks.json';
import { listDates } from '../stats/periods';
import { EVERY_WEEKDAY } from '../weekdays';

interface Checks {
  doneDates: string[];
  restDates: string[];
  firstWeekday: number;
}

const anyDate = fc.constantFrom(...listDates({ start: '2027-01-01', end: '2027-01-31' }));
const anySchedule = fc.record({
  repeatDays: fc.subarray(EVERY_WEEKDAY),
  startDate: anyDate,
  active: fc.boolean(),
  timesPerWeek: fc.option(fc.integer({ min: 1, max: 6 }), { freq: 2 }),
});
const anyChecks = fc.record({
  doneDates: fc.array(anyDate),
  restDates: fc.array(anyDate),
  firstWeekday: fc.constantFrom(...EVERY_WEEKDAY),
});

function replayChecks(schedules: ScheduleHistory, { doneDates, restDates, firstWeekday }: Checks) {
  return [...doneDates, ...restDates]
    .sort()
    .reduce<PromiseHistory>((history, date) => addCheck(history, date, restDates.includes(date)), {
      schedules,
      checks: new Map(),
      firstWeekday,
    });
}

function replayCase(
  testCase: Checks & { schedule: Schedule; changes: { date: string; schedule: Schedule }[] },
) {
  const schedules = testCase.changes.reduce<ScheduleHistory>(
    (history, { date, schedule }) => changeSchedule(history, schedule, date),
    testCase.schedule,
  );
  return replayChecks(schedules, testCase);
}

test.each(contract.cases)('streak: $name', (testCase) => {
  expect(getStreak(replayCase(testCase), testCase.date)).toBe(testCase.streak);
});

test.each(contract.cases.filter(({ weekProgress }) => weekProgress))('week: $name', (testCase) => {
  expect(getWeekProgress(replayCase(testCase), testCase.date)).toEqual(testCase.weekProgress);
});

test('a change of schedule never alters a past streak', () => {
  fc.assert(
    fc.property(anySchedule, anySchedule, anyDate, anyChecks, (first, next, changeDate, checks) => {
      const listPastChecks = (schedules: ScheduleHistory) =>
        [...replayChecks(schedules, checks).checks].filter(([date]) => date < changeDate);

      expect(listPastChecks(changeSchedule(first, next, changeDate))).toEqual(
        listPastChecks(first),
      );
    }),
  );
});
