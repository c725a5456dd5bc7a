import { buildMeal, NO_STATS_RECORDS, TODAY } from '@test/builders';

import { computeMetricValue, isTargetReached } from './goalMetrics';
import type { Goal } from './goals';
import targetCases from '../../../../contract/goal-targets.json';

test.each(targetCases)(
  '$value of $target $metric with isFinished $isFinished gives $expected',
  ({ metric, target, expected, ...day }) => {
    expect(isTargetReached({ metric: metric as Goal['metric'], target }, day)).toBe(expected);
  },
);

test('sugar has no value on a day without a meal', () => {
  expect(computeMetricValue('sugar_grams', NO_STATS_RECORDS, TODAY)).toBeNull();
});

test('a draft is not counted as a meal', () => {
  const meals = [buildMeal(), buildMeal({ isDraft: true })];

  expect(computeMetricValue('meal_count', { ...NO_STATS_RECORDS, meals }, TODAY)).toBe(1);
});
