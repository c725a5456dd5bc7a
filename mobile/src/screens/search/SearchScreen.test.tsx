import { screen } from '@testing-library/react-native';

import type { Account, Meal, Schemas } from '@/api/types';
import { COLLECTIONS, mapCollections } from '@/domain/collections';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildExercise,
  buildMeal,
  buildSet,
  buildWorkout,
  PRO_MAX_ENTITLEMENT,
} from '@test/builders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

const OLD_CURRY = buildMeal({
  description: 'Green curry',
  kcal: 640,
  eatenAt: '2024-03-05T12:00:00.000Z',
  localDate: '2024-03-05',
});

function createApi(
  meals: Meal[],
  page: Partial<Schemas['SearchPage']> = {},
  account: Partial<Account> = {},
) {
  const api = new InMemoryApi(buildAccount({ entitlement: PRO_MAX_ENTITLEMENT, ...account }));
  const records = { ...mapCollections(COLLECTIONS, () => []), meals };
  api.setRoute('GET /entries/search', () => ({
    records,
    nextCursor: null,
    hasLockedMatches: false,
    ...page,
  }));
  return api;
}

async function openSearch(api: InMemoryApi) {
  await renderApp(api);
  await pressControl('Stats', 'tab');
  await pressControl('Search');
}

async function typeQuery(text: string) {
  await fillField('Search your entries', text);
  await advanceTime(300);
  await advanceTime(100);
}

test('a match from the server is listed with its date, under its month', async () => {
  await openSearch(createApi([OLD_CURRY]));

  await typeQuery('curry');

  expect(screen.getByRole('heading', { name: 'March 2024' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Green curry/ })).toHaveTextContent(
    /Mar 5, 2024.*640/,
  );
});

test('Log again copies a match to today and keeps the rows in place', async () => {
  const api = createApi([OLD_CURRY]);
  await openSearch(api);
  await typeQuery('curry');

  await pressControl(/Log.*again/);

  expect(api.listRecords('meals')).toMatchObject([
    { description: 'Green curry', eatenAt: expect.stringMatching(/^2027-01-10/) },
  ]);
  expect(screen.getAllByRole('button', { name: /^Green curry/ })).toHaveLength(1);
});

test('hidden calories are not shown', async () => {
  await openSearch(createApi([OLD_CURRY], {}, { calorieTracking: false }));

  await typeQuery('curry');

  expect(screen.getByText('Green curry')).toBeOnTheScreen();
  expect(screen.queryByText(/640|kcal/)).toBeNull();
});

test('locked matches are announced instead of an empty result', async () => {
  await openSearch(createApi([], { hasLockedMatches: true }));

  await typeQuery('curry');

  expect(screen.getByText('Older entries match your search')).toBeOnTheScreen();
  expect(screen.queryByText(/^Nothing for/)).toBeNull();
});

test("offline, the device's copy is searched and the screen says so", async () => {
  const api = createApi([]);
  api.storeRecord('meals', buildMeal({ description: 'Jamón' }));
  await openSearch(api);
  api.isReachable = false;

  await typeQuery('jamon');

  expect(screen.getByRole('button', { name: /^Jamón/ })).toBeOnTheScreen();
  expect(screen.getByText(/^Only the recent entries on this phone/)).toBeOnTheScreen();
});

test('a retry after a failure finds the older entries', async () => {
  const api = createApi([OLD_CURRY]);
  await openSearch(api);
  api.isReachable = false;
  await typeQuery('curry');
  api.isReachable = true;

  await pressControl('Try again');

  expect(screen.getByText('Green curry')).toBeOnTheScreen();
});

test('a workout that matches by one exercise shows its sets', async () => {
  const api = createApi([]);
  const squat = buildExercise({
    exerciseId: 'squat',
    name: 'Squat',
    sets: [buildSet({ loadKg: 140 })],
  });
  api.storeRecord('workouts', buildWorkout({ exercises: [buildExercise(), squat] }));
  await openSearch(api);

  await typeQuery('squat');

  expect(screen.getByText(/Squat.*140\skg/)).toBeOnTheScreen();
});
