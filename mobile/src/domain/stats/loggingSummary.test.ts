import { buildMeal, buildWater, buildWorkout, TODAY } from '@test/builders';

import { shiftDate } from '../dates';
import { summarizeLogging } from './loggingSummary';

const EMPTY_LISTS = { meals: [], workouts: [], water: [], weights: [] };

test('several entries on one date are one logged day', () => {
  const lists = { ...EMPTY_LISTS, meals: [buildMeal()], water: [buildWater()] };

  expect(summarizeLogging(lists, TODAY).loggedDayCount).toBe(1);
});

test('the window is today and the 29 days before', () => {
  const workouts = [1, 0, -29, -30].map((offset) =>
    buildWorkout({ localDate: shiftDate(TODAY, offset) }),
  );

  expect(summarizeLogging({ ...EMPTY_LISTS, workouts }, TODAY).workoutCount).toBe(2);
});

test('a draft is not counted', () => {
  const lists = { ...EMPTY_LISTS, workouts: [buildWorkout({ isDraft: true })] };

  expect(summarizeLogging(lists, TODAY)).toEqual({ loggedDayCount: 0, workoutCount: 0 });
});
