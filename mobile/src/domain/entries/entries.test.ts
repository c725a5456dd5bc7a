import { buildWater, NO_STATS_RECORDS, TODAY } from '@test/builders';

import { inferMealType, sumDayTotals } from './entries';
import mealTypeCases from '../../../../contract/meal-types.json';

test.each(mealTypeCases)('a meal at hour $hour is $expected', ({ hour, expected }) => {
  expect(inferMealType(hour)).toBe(expected);
});

test('day totals leave out drafts and other days', () => {
  const water = [
    buildWater({ glasses: 1 }),
    buildWater({ glasses: 2, isDraft: true }),
    buildWater({ glasses: 4, localDate: '2027-01-09' }),
  ];

  expect(sumDayTotals({ ...NO_STATS_RECORDS, water }, TODAY).glasses).toBe(1);
});
