import { buildEarnedBadge, buildUnearnedBadge } from '@test/badgeBuilders';

import { selectFeaturedBadges, type BadgeName } from './badges';

const BADGES = [
  buildEarnedBadge('first_day', { earnedOn: '2026-12-01' }),
  buildEarnedBadge('week_streak', { earnedOn: '2026-12-07' }),
  buildUnearnedBadge('hundred_days', 20, 100),
  buildUnearnedBadge('water_week', 5, 7),
];

function selectNames(newNames: BadgeName[]): BadgeName[] {
  return selectFeaturedBadges(BADGES, newNames, 2).map(({ name }) => name);
}

test('the newest earned badge is followed by the one closest to its target', () => {
  expect(selectNames([])).toEqual(['week_streak', 'water_week']);
});

test('a new badge is first, even with an old date', () => {
  expect(selectNames(['first_day'])).toEqual(['first_day', 'water_week']);
});

test('new badges take the slot of the unearned one', () => {
  expect(selectNames(['first_day', 'week_streak'])).toEqual(['week_streak', 'first_day']);
});
