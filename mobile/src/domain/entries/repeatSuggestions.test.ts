import { buildMeal } from '@test/builders';

import { suggestRepeats } from './repeatSuggestions';

const meals = [
  buildMeal({ description: 'Oatmeal', eatenAt: '2027-01-07T08:00:00.000Z' }),
  buildMeal({ description: 'pasta', eatenAt: '2027-01-08T19:00:00.000Z' }),
  buildMeal({ description: 'Pasta', eatenAt: '2027-01-09T19:00:00.000Z' }),
];

function suggestAt(instant: string) {
  return suggestRepeats({ meals, workouts: [] }, new Date(instant), 'UTC');
}

test('a meal from this time of day comes before a more frequent one', () => {
  expect(suggestAt('2027-01-10T07:30:00Z')[0]?.entry.record).toBe(meals[0]);
});

test('repeats of one meal give one suggestion, from the newest', () => {
  expect(suggestAt('2027-01-10T19:00:00Z')[0]).toMatchObject({
    entry: { record: meals[2] },
    occurrenceCount: 2,
  });
});

test('a meal from before the last 30 days is not suggested', () => {
  expect(suggestAt('2027-03-01T19:00:00Z')).toEqual([]);
});
