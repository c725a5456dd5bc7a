import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { buildPromise, buildPromiseCheck } from '@test/builders';

import { getLocalDate, shiftDate } from '../dates';
import { isPromiseDone, type DailyPromise } from '../promises/promises';
import { isPromiseDue } from '../promises/schedules';
import { resolveWallTime } from '../wallTime';
import { EVERY_WEEKDAY, getWeekday } from '../weekdays';
import type { PlannedNotification } from './notification';
import { MAX_PENDING_COUNT, planNotifications, type PlanInput } from './planNotifications';

/** Each time zone with an instant near which its offset changes, if it ever does. */
const TRANSITIONS = [
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['Europe/Madrid', '2027-03-28T01:00Z'],
  ['Europe/Madrid', '2027-10-31T01:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['Asia/Seoul', '2027-01-01T00:00Z'],
  ['Pacific/Kiritimati', '2027-01-01T00:00Z'],
] as const;

const promiseOptions = fc.record({
  time: fc.constantFrom('00:00', '00:30', '01:30', '02:15', '02:30', '07:00', '13:15', '23:55'),
  repeatDays: fc.oneof(fc.constant(EVERY_WEEKDAY), fc.subarray(EVERY_WEEKDAY)),
  mission: fc.constantFrom('none', 'math'),
  startOffsetDays: fc.constantFrom(-30, 0, 1),
  isDoneToday: fc.boolean(),
});

function generateInputs(maxPromiseCount: number): fc.Arbitrary<PlanInput> {
  return fc
    .record({
      transition: fc.constantFrom(...TRANSITIONS),
      offsetMinutes: fc.integer({ min: -6 * 24 * 60, max: 24 * 60 }),
      options: fc.array(promiseOptions, { minLength: 1, maxLength: maxPromiseCount, size: 'max' }),
    })
    .map(({ transition: [timezone, instant], offsetMinutes, options }) => {
      const now = addMinutes(new Date(instant), offsetMinutes);
      const today = getLocalDate(now, timezone);
      const promises = options.map(({ time, repeatDays, mission, startOffsetDays }) =>
        buildPromise({ time, repeatDays, mission, startDate: shiftDate(today, startOffsetDays) }),
      );
      const checks = promises
        .filter((_promise, index) => options[index]?.isDoneToday)
        .map((promise) => buildPromiseCheck(promise, { date: today }));
      return {
        now,
        timezone,
        promises,
        checks,
        firstWeekday: 1,
        hasMissionFeature: true,
        activeFast: undefined,
        fastingStartTime: '20:00',
        pendingAlerts: [],
      };
    });
}

function listDates({ now, timezone }: PlanInput, dayCount: number): string[] {
  const today = getLocalDate(now, timezone);
  return Array.from({ length: dayCount }, (_, index) => shiftDate(today, index));
}

/** Returns the instants at which the promise should ring within `dayCount` days. */
function listExpectedRings(promise: DailyPromise, input: PlanInput, dayCount: number): string[] {
  return listDates(input, dayCount)
    .filter((date) => isPromiseDue(promise, date) && !isPromiseDone(promise.id, input.checks, date))
    .map((date) => resolveWallTime(date, promise.time, input.timezone).toISOString())
    .filter((instant) => new Date(instant) > input.now);
}

/** Returns the instants at which the system would deliver the promise's first alerts. */
function simulateRings(
  promise: DailyPromise,
  plan: PlannedNotification[],
  input: PlanInput,
  dayCount: number,
): string[] {
  const dates = listDates(input, dayCount);
  return plan
    .filter(({ data }) => data.kind === 'alarm' && data.promiseId === promise.id)
    .flatMap(({ trigger }) => {
      if (trigger.type === 'date')
        return dates.includes(getLocalDate(trigger.at, input.timezone)) ? trigger.at : [];
      return dates
        .filter((date) => trigger.type === 'daily' || trigger.weekday === getWeekday(date))
        .map((date) => resolveWallTime(date, trigger.time, input.timezone).toISOString());
    })
    .filter((instant) => new Date(instant) > input.now)
    .sort();
}

test('a plan never exceeds the limit of pending notifications', () => {
  fc.assert(
    fc.property(generateInputs(70), (input) => {
      expect(planNotifications(input).length).toBeLessThanOrEqual(MAX_PENDING_COUNT);
    }),
  );
});

test('the ids of a plan are unique', () => {
  fc.assert(
    fc.property(generateInputs(10), (input) => {
      const ids = planNotifications(input).map(({ id }) => id);

      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test("a plan keeps every promise's next alert", () => {
  fc.assert(
    fc.property(generateInputs(40), (input) => {
      const plan = planNotifications(input);

      for (const promise of input.promises) {
        const nextRing = listExpectedRings(promise, input, 9).slice(0, 1);
        expect(simulateRings(promise, plan, input, 9)).toEqual(expect.arrayContaining(nextRing));
      }
    }),
  );
});

test('without a replan, alarms ring exactly when due for three weeks across DST', () => {
  fc.assert(
    fc.property(generateInputs(2), (input) => {
      const plan = planNotifications(input);

      for (const promise of input.promises) {
        expect(simulateRings(promise, plan, input, 21)).toEqual(
          listExpectedRings(promise, input, 21),
        );
      }
    }),
    { numRuns: 300 },
  );
});
