import { buildStatsRecords } from '@test/contractRecords';

import { computeDayMetrics } from './statsDays';
import contract from '../../../../contract/day-totals.json';

test.each(contract.cases)('$name', ({ records, expected }) => {
  const metrics = computeDayMetrics(buildStatsRecords(records), contract.date);

  const presentMetrics = Object.entries(metrics).filter(([, value]) => value !== null);
  expect(Object.fromEntries(presentMetrics)).toEqual(expected);
});
