import { buildMeal, buildWeight, NO_STATS_RECORDS, TODAY } from '@test/builders';

import { averageMetric, averageMetricBefore, computeDayMetrics } from './statsDays';

test('a day without records has only null metrics', () => {
  expect(new Set(Object.values(computeDayMetrics(NO_STATS_RECORDS, TODAY)))).toEqual(
    new Set([null]),
  );
});

test('a meal of 0 kcal gives 0, not null', () => {
  const meals = [buildMeal({ kcal: 0 })];
  expect(computeDayMetrics({ ...NO_STATS_RECORDS, meals }, TODAY).kcalIn).toBe(0);
});

test("a day's weight is the mean of its confirmed weigh-ins", () => {
  const weights = [
    buildWeight({ kg: 65 }),
    buildWeight({ kg: 66 }),
    buildWeight({ kg: 90, isDraft: true }),
  ];
  expect(computeDayMetrics({ ...NO_STATS_RECORDS, weights }, TODAY).weightKg).toBe(65.5);
});

test('an average skips days without the metric', () => {
  expect(averageMetric([{ glasses: 4 }, { glasses: null }, { glasses: 8 }], 'glasses')).toBe(6);
});

const NIGHTS = [
  { date: '2027-01-08', sleepMin: 400 },
  { date: '2027-01-09', sleepMin: 440 },
  { date: '2027-01-10', sleepMin: 480 },
];

test('a first night has no average to compare with', () => {
  expect(averageMetricBefore(NIGHTS, 'sleepMin', '2027-01-08')).toBeNull();
});

test('a night is compared with the mean of the earlier nights', () => {
  expect(averageMetricBefore(NIGHTS, 'sleepMin', '2027-01-10')).toBe(420);
});
