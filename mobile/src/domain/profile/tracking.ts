import type { Account, Collection } from '@/api/types';

import { ENTRY_COLLECTIONS, mapCollections } from '../collections';
import type { EntryLists } from '../entries/entries';

/** The account's switches. The cycle's switch is in the profile. */
export const SETTINGS_BY_TOPIC = {
  meals: 'mealTracking',
  calories: 'calorieTracking',
  weight: 'weightTracking',
  workouts: 'workoutTracking',
  water: 'waterTracking',
  mood: 'moodTracking',
  sleep: 'sleepTracking',
  steps: 'stepTracking',
  fasting: 'fastingTracking',
} as const;

export const DEFAULT_TRACKING_SETTINGS = Object.fromEntries(
  Object.values(SETTINGS_BY_TOPIC).map((setting) => [setting, true]),
) as Record<(typeof SETTINGS_BY_TOPIC)[keyof typeof SETTINGS_BY_TOPIC], boolean>;

/** Whether each topic is shown. A hidden topic keeps its records. */
export interface Tracking {
  meals: boolean;
  /** Every kcal and macronutrient value, a workout's too. It is false while `meals` is. */
  calories: boolean;
  /** Includes body measurements and the goal weight. */
  weight: boolean;
  workouts: boolean;
  water: boolean;
  mood: boolean;
  sleep: boolean;
  steps: boolean;
  fasting: boolean;
  /** Is true by default, before the user has opted in; see `useIsCycleTracked`. */
  cycle: boolean;
}

export function getTracking(account: Account): Tracking {
  return {
    meals: account.mealTracking,
    calories: account.mealTracking && account.calorieTracking,
    weight: account.weightTracking,
    workouts: account.workoutTracking,
    water: account.waterTracking,
    mood: account.moodTracking,
    sleep: account.sleepTracking,
    steps: account.stepTracking,
    fasting: account.fastingTracking,
    cycle: account.profile?.cycleTracking || !account.profile?.cycleHidden,
  };
}

export type Topic = keyof Tracking;

/** A record of one of these collections is shown while any of its topics is. */
const TOPICS_BY_COLLECTION: Partial<Record<Collection, Topic[]>> = {
  meals: ['meals'],
  workouts: ['workouts'],
  water: ['water'],
  weights: ['weight'],
  measurements: ['weight'],
  fasts: ['fasting'],
  cycleDays: ['cycle'],
  moodDays: ['mood'],
  healthDays: ['sleep', 'steps'],
};

export function isCollectionTracked(tracking: Tracking, collection: Collection): boolean {
  return TOPICS_BY_COLLECTION[collection]?.some((topic) => tracking[topic]) ?? true;
}

export function selectTrackedEntries(lists: EntryLists, tracking: Tracking): EntryLists {
  return mapCollections(ENTRY_COLLECTIONS, (collection) =>
    isCollectionTracked(tracking, collection) ? lists[collection] : [],
  ) as EntryLists;
}
