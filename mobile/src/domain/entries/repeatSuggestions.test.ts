import type { Meal } from '@/api/types';
import { buildMeal } from '@test/builders';

import { suggestRepeats } from './repeatSuggestions';

function buildPastMeal(
  description: string,
  eatenAt: string,
  mealType: Meal['mealType'] = 'dinner',
) {
  return buildMeal({ description, eatenAt, mealType, localDate: eatenAt.slice(0, 10) });
}

const oatmeal = buildPastMeal('Oatmeal', '2027-01-05T08:00:00.000Z', 'breakfast');
const olderPasta = buildPastMeal('pasta', '2027-01-06T19:00:00.000Z');
const pasta = buildPastMeal('Pasta', '2027-01-07T19:00:00.000Z');
const salmon = buildPastMeal('Salmon', '2027-01-09T19:00:00.000Z');
const wine = buildPastMeal('Wine', '2027-01-09T19:30:00.000Z');

function suggestAt(instant: string, meals = [oatmeal, olderPasta, pasta]) {
  const lists = { meals, workouts: [] };
  const suggestions = suggestRepeats(lists, instant.slice(0, 10), new Date(instant), {
    timezone: 'UTC',
    dayStartChanges: [],
  });
  return suggestions.map((entries) => entries.map(({ record }) => record));
}

test('a meal from this time of day comes before a more frequent one', () => {
  expect(suggestAt('2027-01-10T07:30:00Z')[0]).toEqual([oatmeal]);
});

test('repeats of one meal give one suggestion, from the newest', () => {
  expect(suggestAt('2027-01-10T19:00:00Z')).toEqual([[pasta], [oatmeal]]);
});

test('a meal from before the last 30 days is not suggested', () => {
  expect(suggestAt('2027-03-01T19:00:00Z')).toEqual([]);
});

test("yesterday's dinner comes first, with all of its entries", () => {
  const meals = [olderPasta, pasta, wine, salmon];

  expect(suggestAt('2027-01-10T19:00:00Z', meals)[0]).toEqual([salmon, wine]);
});

test("yesterday's dinner of one entry is suggested once", () => {
  expect(suggestAt('2027-01-10T19:00:00Z', [salmon])).toEqual([[salmon]]);
});

test("yesterday's whole dinner is not suggested once today has a dinner", () => {
  const meals = [wine, salmon, buildPastMeal('Soup', '2027-01-10T18:00:00.000Z')];

  expect(suggestAt('2027-01-10T19:00:00Z', meals)).not.toContainEqual([salmon, wine]);
});
