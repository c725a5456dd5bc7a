import { TODAY } from '@test/builders';
import { buildMoodDay } from '@test/dailyBuilders';

import type { Mood } from './mood';
import { findMoodInsight } from './moodInsight';
import { shiftDate } from '../dates';

const USER_ID = '11111111-1111-4111-8111-111111111111';

interface DayGroup {
  dayCount: number;
  mood: Mood | null;
  workoutMin?: number;
  sleepMin?: number;
}

function buildDays(groups: DayGroup[]) {
  const days = groups
    .flatMap((group) => Array.from({ length: group.dayCount }, () => group))
    .map((day, index) => ({
      workoutMin: null,
      sleepMin: null,
      ...day,
      date: shiftDate(TODAY, -index),
    }));
  const moodDays = days.map(({ date, mood }) => buildMoodDay(USER_ID, { date, mood }));
  return { days, moodDays };
}

function findInsight(...groups: DayGroup[]) {
  const { days, moodDays } = buildDays(groups);
  return findMoodInsight(days, moodDays, { workouts: true, sleep: true });
}

test('five days on each side give an insight', () => {
  const insight = findInsight(
    { dayCount: 5, mood: 'good', workoutMin: 30 },
    { dayCount: 5, mood: 'okay' },
  );

  expect(insight).toEqual({ side: 'workout', dayCount: 5 });
});

test.each([
  [4, 20],
  [20, 4],
])('%i workout days and %i others give none', (workoutDayCount, otherDayCount) => {
  const insight = findInsight(
    { dayCount: workoutDayCount, mood: 'great', workoutMin: 30 },
    { dayCount: otherDayCount, mood: 'low' },
  );

  expect(insight).toBeUndefined();
});

test('equal moods give no insight', () => {
  const insight = findInsight(
    { dayCount: 9, mood: 'good', workoutMin: 30 },
    { dayCount: 9, mood: 'good' },
  );

  expect(insight).toBeUndefined();
});

test('a day without a sleep value is not a short night', () => {
  const insight = findInsight(
    { dayCount: 5, mood: 'good', sleepMin: 480 },
    { dayCount: 5, mood: 'low' },
  );

  expect(insight).toBeUndefined();
});

test('a hidden topic gives no insight', () => {
  const { days, moodDays } = buildDays([
    { dayCount: 5, mood: 'good', workoutMin: 30 },
    { dayCount: 5, mood: 'okay' },
  ]);

  expect(findMoodInsight(days, moodDays, { workouts: false, sleep: true })).toBeUndefined();
});
