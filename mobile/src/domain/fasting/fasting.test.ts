import { buildFast } from '@test/cycleAndFastingBuilders';

import { buildFastFields, computeFastState, findActiveFast, type FastPlan } from './fasting';
import stateCases from '../../../../contract/fast-states.json';

test.each(stateCases)(
  'the state matches the contract: $name',
  ({ plan, startAt, endAt, expected }) => {
    expect(computeFastState({ plan: plan as FastPlan, startAt, endAt })).toBe(expected);
  },
);

test('of two active fasts, the earlier one counts', () => {
  const earlierFast = buildFast({ startHoursAgo: 3 });

  expect(findActiveFast([buildFast({ startHoursAgo: 2 }), earlierFast])).toBe(earlierFast);
});

test('a fast belongs to the local date of its end', () => {
  const fast = {
    ...buildFast({ startHoursAgo: 16, endHoursAgo: 0 }),
    timezone: 'Pacific/Auckland',
  };

  expect(buildFastFields(fast).localDate).toBe('2027-01-11');
});
