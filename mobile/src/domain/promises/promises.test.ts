import { buildPromise, buildPromiseCheck, NOW, TODAY } from '@test/builders';

import { buildCheckFields, buildHistory, isDateSettled, previewHistory } from './checks';
import { isPromiseDue } from './schedules';
import { getStreak } from './streaks';

const MONDAY = 1;
const LATER = '2027-01-10T13:00:00.000Z';

test.each([
  ['on a selected weekday', { repeatDays: [7] }, true],
  ['on another weekday', { repeatDays: [1, 3, 5] }, false],
  ['before its start date', { startDate: '2027-01-11' }, false],
  ['while paused', { active: false }, false],
  ['once, on its date', { repeatDays: [], startDate: TODAY }, true],
  ['once, after its date', { repeatDays: [], startDate: '2027-01-09' }, false],
])('whether a promise is due %s', (_name, overrides, expected) => {
  expect(isPromiseDue(buildPromise(overrides), TODAY)).toBe(expected);
});

test('a streak holds while today is pending', () => {
  const promise = buildPromise();
  const checks = [buildPromiseCheck(promise, { date: '2027-01-09', streak: 120 })];

  expect(getStreak(buildHistory(promise, checks, MONDAY), TODAY)).toBe(120);
});

test('a missed day ends the streak', () => {
  const promise = buildPromise();
  const checks = [buildPromiseCheck(promise, { date: '2027-01-08', streak: 120 })];

  expect(getStreak(buildHistory(promise, checks, MONDAY), TODAY)).toBe(0);
});

test('checking a day twice counts it once', () => {
  const promise = buildPromise();
  const checks = [buildPromiseCheck(promise)];
  const history = buildHistory(promise, checks, MONDAY);

  const change = { date: TODAY, state: 'done', now: new Date(NOW) } as const;

  expect(buildCheckFields(promise.id, history, change).streak).toBe(1);
});

test('a queued backfill joins the streak of a later check', () => {
  const promise = buildPromise();
  const checks = [
    buildPromiseCheck(promise, { date: '2027-01-09', streak: 41, updatedAt: LATER }),
    buildPromiseCheck(promise, { date: TODAY, streak: 1 }),
  ];

  const history = previewHistory(promise, checks, { firstWeekday: MONDAY, today: TODAY });

  expect(getStreak(history, TODAY)).toBe(42);
});

test("a queued weekly target does not read today's streak of days as weeks", () => {
  const daily = buildPromise();
  const pastSchedules = [{ ...daily, endDate: '2027-01-09' }];
  const promise = { ...daily, timesPerWeek: 3, pastSchedules, updatedAt: LATER };
  const checks = [buildPromiseCheck(promise, { streak: 34 })];

  const history = previewHistory(promise, checks, { firstWeekday: MONDAY, today: TODAY });

  expect(getStreak(history, TODAY)).toBe(0);
});

test.each([
  ['the rest of its week', TODAY, true],
  ['the next week', '2027-01-11', false],
])('whether a reached weekly target applies to %s', (_name, date, expected) => {
  const promise = buildPromise({ timesPerWeek: 1 });
  const checks = [buildPromiseCheck(promise, { date: '2027-01-05' })];

  expect(isDateSettled(promise, date, { checks, firstWeekday: MONDAY })).toBe(expected);
});
