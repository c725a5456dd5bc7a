import type { Collection, RecordOf, Schemas, Weight } from '@/api/types';

import { ENTRY_COLLECTIONS, isEntryCollection, type EntryCollection } from '../collections';
import type { LocalDate } from '../dates';
import { sumBy } from '../numbers';

export type EntryLists = { [C in EntryCollection]: RecordOf<C>[] };

/** An entry of any type, tagged so that a `switch` on `collection` narrows `record`. */
export type Entry<Selected extends EntryCollection = EntryCollection> = {
  [C in Selected]: { collection: C; record: RecordOf<C> };
}[Selected];

export interface DayTotals {
  kcalIn: number;
  kcalOut: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
  glasses: number;
  workoutMinutes: number;
}

export function isEntry(tagged: { collection: Collection; record: unknown }): tagged is Entry {
  return isEntryCollection(tagged.collection);
}

export function getEntryTime({ record }: Entry): string {
  return 'eatenAt' in record ? record.eatenAt : record.at;
}

/** Returns the entries of `date`, drafts included, newest first. */
export function listDayEntries(lists: EntryLists, date: LocalDate): Entry[] {
  const listEntries = <C extends EntryCollection>(collection: C): Entry<C>[] =>
    lists[collection].map((record) => ({ collection, record }));
  return ENTRY_COLLECTIONS.flatMap(listEntries)
    .filter((entry) => entry.record.localDate === date)
    .sort((first, second) => Date.parse(getEntryTime(second)) - Date.parse(getEntryTime(first)));
}

export function sumDayTotals(lists: EntryLists, date: LocalDate): DayTotals {
  const isCounted = (record: Entry['record']) => record.localDate === date && !record.isDraft;
  const meals = lists.meals.filter(isCounted);
  const workouts = lists.workouts.filter(isCounted);
  return {
    kcalIn: sumBy(meals, (meal) => meal.kcal),
    kcalOut: sumBy(workouts, (workout) => workout.kcalBurned),
    proteinG: sumBy(meals, (meal) => meal.proteinG),
    carbsG: sumBy(meals, (meal) => meal.carbsG),
    fatG: sumBy(meals, (meal) => meal.fatG),
    glasses: sumBy(lists.water.filter(isCounted), (water) => water.glasses),
    workoutMinutes: sumBy(workouts, (workout) => workout.durationMin ?? 0),
  };
}

export function findLatestWeight(weights: readonly Weight[]): Weight | undefined {
  return weights
    .filter((weight) => !weight.isDraft)
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))[0];
}

/** The default of a new meal. The server has the same rule; see contract/meal-types.json. */
export function inferMealType(localHour: number): Schemas['MealType'] {
  if (localHour >= 4 && localHour < 11) return 'breakfast';
  if (localHour >= 11 && localHour < 15) return 'lunch';
  if (localHour >= 17 && localHour < 22) return 'dinner';
  return 'snack';
}
