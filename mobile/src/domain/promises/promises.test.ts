import { buildPromise, buildPromiseCheck, NOW, TODAY } from '@test/builders';

import { buildCheckFields, countStreak } from './promises';
import { isPromiseDue } from './schedules';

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

  expect(countStreak(promise, checks, TODAY)).toBe(120);
});

test('a missed day ends the streak', () => {
  const promise = buildPromise();
  const checks = [buildPromiseCheck(promise, { date: '2027-01-08', streak: 120 })];

  expect(countStreak(promise, checks, TODAY)).toBe(0);
});

test('checking a day twice counts it once', () => {
  const promise = buildPromise();
  const checks = [buildPromiseCheck(promise)];

  expect(buildCheckFields(promise, checks, { date: TODAY, doneAt: NOW }).streak).toBe(1);
});
