import { buildWorkout, TODAY } from '@test/builders';

import { shiftDate } from '../dates';
import { summarizeLogging } from './loggingSummary';

const NO_LOGGED_DAYS = { loggedDates: new Set<string>(), firstCountedDate: '2026-01-01' };
const BOUNDARY_DATES = [1, 0, -29, -30].map((offset) => shiftDate(TODAY, offset));

test('logged days are counted for today and the 29 days before', () => {
  const loggedDays = { ...NO_LOGGED_DAYS, loggedDates: new Set(BOUNDARY_DATES) };

  expect(summarizeLogging(loggedDays, [], TODAY).loggedDayCount).toBe(2);
});

test('workouts are counted for today and the 29 days before', () => {
  const workouts = BOUNDARY_DATES.map((localDate) => buildWorkout({ localDate }));

  expect(summarizeLogging(NO_LOGGED_DAYS, workouts, TODAY).workoutCount).toBe(2);
});

test('a draft workout is not counted', () => {
  const workouts = [buildWorkout({ isDraft: true })];

  expect(summarizeLogging(NO_LOGGED_DAYS, workouts, TODAY).workoutCount).toBe(0);
});

test('days before sign-up are not counted', () => {
  const loggedDays = { ...NO_LOGGED_DAYS, firstCountedDate: shiftDate(TODAY, -2) };

  expect(summarizeLogging(loggedDays, [], TODAY).countedDayCount).toBe(3);
});
