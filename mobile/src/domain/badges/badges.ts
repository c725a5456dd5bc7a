import type { Schemas } from '@/api/types';

import type { Tracking } from '../profile/tracking';

export type Badge = Schemas['BadgeRead'];
export type BadgeName = Badge['name'];
export type EarnedBadge = Badge & { earnedOn: string };

/** A badge without a topic is always shown. */
const TOPICS_BY_BADGE: Partial<Record<BadgeName, keyof Tracking>> = {
  meal_month: 'meals',
  water_week: 'water',
  ten_workouts: 'workouts',
  fifty_workouts: 'workouts',
  new_best: 'workouts',
  mood_fortnight: 'mood',
  sleep_fortnight: 'sleep',
};

export function listTrackedBadges(badges: readonly Badge[], tracking: Tracking): Badge[] {
  return badges.filter(({ name }) => {
    const topic = TOPICS_BY_BADGE[name];
    return topic === undefined || tracking[topic];
  });
}

/** Returns the earned badges, newest first. */
export function listEarnedBadges(badges: readonly Badge[]): EarnedBadge[] {
  return badges
    .filter((badge): badge is EarnedBadge => badge.earnedOn !== null)
    .sort((first, second) => second.earnedOn.localeCompare(first.earnedOn));
}

/** Returns the badges that are not earned, closest to their target first. */
export function listUnearnedBadges(badges: readonly Badge[]): Badge[] {
  return badges
    .filter((badge) => badge.earnedOn === null)
    .sort((first, second) => second.progress / second.target - first.progress / first.target);
}

export function listUnclaimedNames(badges: readonly Badge[]): BadgeName[] {
  return badges.filter((badge) => badge.earnedOn && !badge.isClaimed).map(({ name }) => name);
}

/**
 * Returns up to `count` badges: those in `newNames`, the other earned ones, and the unearned ones.
 * The last slot is reserved for an unearned badge, unless the new ones need it.
 */
export function selectFeaturedBadges(
  badges: readonly Badge[],
  newNames: readonly BadgeName[],
  count: number,
): Badge[] {
  const earned = listEarnedBadges(badges);
  const unearned = listUnearnedBadges(badges);
  const earnedCount = Math.max(newNames.length, unearned.length > 0 ? count - 1 : count);
  const newFirst = [
    ...earned.filter(({ name }) => newNames.includes(name)),
    ...earned.filter(({ name }) => !newNames.includes(name)),
  ];
  return [...newFirst.slice(0, earnedCount), ...unearned].slice(0, count);
}
