import { buildMeal, TODAY } from '@test/builders';

import { computeMetricValue, isTargetReached } from './goalMetrics';
import type { Goal } from './goals';
import targetCases from '../../../../contract/goal-targets.json';
import type { StatsRecords } from '../stats/statsDays';

const NO_RECORDS: StatsRecords = {
  meals: [],
  workouts: [],
  water: [],
  weights: [],
  fasts: [],
  healthDays: [],
};

test.each(targetCases)(
  '$value of $target $metric with isFinished $isFinished gives $expected',
  ({ metric, target, expected, ...day }) => {
    expect(isTargetReached({ metric: metric as Goal['metric'], target }, day)).toBe(expected);
  },
);

test('sugar has no value on a day without a meal', () => {
  expect(computeMetricValue('sugar_grams', NO_RECORDS, TODAY)).toBeNull();
});

test('a draft is not counted as a meal', () => {
  const meals = [buildMeal(), buildMeal({ isDraft: true })];

  expect(computeMetricValue('meal_count', { ...NO_RECORDS, meals }, TODAY)).toBe(1);
});
