import { screen } from '@testing-library/react-native';

import { buildEmptyDay } from '@/domain/stats/statsDays';
import { buildErrorResponse } from '@dev/fakes/inMemoryApi';
import { buildMeal, buildWater, buildWorkout, PRO_MAX_ENTITLEMENT, TODAY } from '@test/builders';
import { buildMoodDay } from '@test/dailyBuilders';
import { createStatsApi, getCard, openStats } from '@test/openStats';
import { advanceTime, fillField, pressControl } from '@test/renderApp';

test("a queued write replaces the server's total in Week", async () => {
  const api = createStatsApi({ days: [{ ...buildEmptyDay(TODAY), glasses: 2 }] });
  api.storeRecord('water', buildWater({ glasses: 2 }));
  await openStats(api, 'Week');
  api.isReachable = false;

  await pressControl('Quick add');
  await pressControl('+1 glass');

  expect(getCard('Water').getByText('3.0')).toBeOnTheScreen();
});

test("offline without a cached response, Week shows the device's records", async () => {
  const api = createStatsApi();
  api.storeRecord('meals', buildMeal({ kcal: 1800, localDate: '2027-01-05' }));
  await openStats(api, 'Day');
  api.isReachable = false;

  await pressControl('Week', 'radio');

  expect(getCard('Calories').getByText('1,800')).toBeOnTheScreen();
});

test('a past day is judged by its own target', async () => {
  const api = createStatsApi({ days: [{ ...buildEmptyDay('2027-01-04'), waterTargetGlasses: 6 }] });
  api.storeRecord('water', buildWater({ glasses: 6, localDate: '2027-01-04' }));
  api.storeRecord('water', buildWater({ glasses: 6 }));

  await openStats(api, 'Week');

  expect(screen.getByText('Target met 1 of 7')).toBeOnTheScreen();
});

test('an average is compared with the period before', async () => {
  const api = createStatsApi({ previousAverages: { ...buildEmptyDay(TODAY), kcalIn: 1920 } });
  api.storeRecord('meals', buildMeal({ kcal: 1800 }));

  await openStats(api, 'Week');

  expect(screen.getByText('↓ 120 kcal vs the week before')).toBeOnTheScreen();
});

test("an insight is worded in the user's units", async () => {
  const api = createStatsApi(
    { insight: { code: 'weight_toward_goal', parameters: { kg: 0.5 } } },
    { units: 'imperial' },
  );
  api.storeRecord('water', buildWater());

  await openStats(api, 'Week');

  expect(screen.getByText('Your trend moved 1.1 lb closer to your goal.')).toBeOnTheScreen();
});

test('a cached insight about a hidden topic is not shown', async () => {
  const api = createStatsApi(
    { insight: { code: 'weight_toward_goal', parameters: { kg: 0.5 } } },
    { units: 'imperial', weightTracking: false },
  );
  api.storeRecord('water', buildWater());

  await openStats(api, 'Week');

  expect(screen.queryByText('Your trend moved 1.1 lb closer to your goal.')).toBeNull();
});

test('a weight saved offline marks the trend as waiting to sync', async () => {
  const api = createStatsApi({ weightChangeKg: -0.5 });
  await openStats(api, 'Day');
  api.isReachable = false;

  await pressControl('Quick add');
  await pressControl(/Weight$/);
  await fillField('Weight', '69');
  await pressControl('Save');

  expect(screen.getByText('Trend is waiting to sync')).toBeOnTheScreen();
});

test('a month before the history window is locked, not empty', async () => {
  await openStats(createStatsApi(), 'Month');

  await pressControl('Previous month');
  await pressControl('Previous month');

  expect(screen.getByRole('heading', { name: 'See older days with Pro Max' })).toBeOnTheScreen();
});

test('a week without a chart has no hint about charts', async () => {
  const api = createStatsApi();
  api.storeRecord('moodDays', buildMoodDay(api.account.id, { date: TODAY }));

  await openStats(api, 'Week');

  expect(screen.getByText('1 of 7 days logged')).toBeOnTheScreen();
  expect(screen.queryByText(/Tap a day in a chart/)).toBeNull();
});

test('a failed first sync is an error, not an empty week', async () => {
  const api = createStatsApi({ days: [{ ...buildEmptyDay(TODAY), isLogged: true, glasses: 2 }] });
  api.setRoute('GET /sync', () => buildErrorResponse(503, 'service_unavailable'));

  await openStats(api, 'Week');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to chart yet')).toBeNull();
});

test('an older month that failed to load can be retried', async () => {
  const api = createStatsApi(
    { days: [{ ...buildEmptyDay('2026-11-03'), isLogged: true, kcalIn: 1750 }] },
    { entitlement: PRO_MAX_ENTITLEMENT },
  );
  await openStats(api, 'Month');
  api.isReachable = false;
  await pressControl('Previous month');
  await pressControl('Previous month');

  api.isReachable = true;
  await pressControl('Try again');

  expect(getCard('Calories').getByText('1,750')).toBeOnTheScreen();
});

test('a change refetches stats only once the tab is focused', async () => {
  const api = createStatsApi();
  const countRequests = () => api.requests.filter(({ url }) => url.includes('/stats')).length;
  await openStats(api, 'Day');
  await pressControl('Chat', 'tab');
  const initialCount = countRequests();

  api.storeRecord('water', buildWater());
  await advanceTime(400);
  expect(countRequests()).toBe(initialCount);

  await pressControl('Stats', 'tab');
  expect(countRequests()).toBe(initialCount + 1);
});

test('a date in the calendar opens its day', async () => {
  const api = createStatsApi();
  api.storeRecord('meals', buildMeal({ localDate: '2027-01-05' }));
  await openStats(api, 'Month');

  await pressControl('January');
  await pressControl(/January 5.*Has entries/);

  expect(screen.getByText('Bibimbap')).toBeOnTheScreen();
});

test('a metric without a value is offered in place of an empty chart', async () => {
  const api = createStatsApi();
  api.storeRecord('meals', buildMeal());

  await openStats(api, 'Week');

  expect(getCard('Not logged on these days').getByText('Water')).toBeOnTheScreen();
});

test.each(['Day', 'Week', 'Year'] as const)('%s omits hidden topics', async (period) => {
  const api = createStatsApi({}, { calorieTracking: false, waterTracking: false });
  api.storeRecord('meals', buildMeal());
  api.storeRecord('workouts', buildWorkout());
  api.storeRecord('water', buildWater());

  await openStats(api, period);

  expect(screen.queryAllByText(/kcal|Calories|Protein|glass|Water/).length).toBe(0);
});
