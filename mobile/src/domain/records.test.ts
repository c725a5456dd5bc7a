import type { Collection } from '@/api/types';

import { computeNextVersion, deriveDailyId } from './records';
import dailyIdCases from '../../../contract/daily-ids.json';

test.each(dailyIdCases)('the daily id in $collection matches the contract', (testCase) => {
  const { ownerId, collection, date, expected } = testCase;
  expect(deriveDailyId(ownerId, collection as Collection, date)).toBe(expected);
});

test('a version advances even when the clock is behind the previous one', () => {
  const now = new Date('2027-01-10T11:00:00Z');
  expect(computeNextVersion(now, '2027-01-10T12:00:00.000Z')).toBe('2027-01-10T12:00:00.001Z');
});
