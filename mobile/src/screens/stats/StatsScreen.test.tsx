import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Account, Schemas } from '@/api/types';
import { buildNameOnlyItem } from '@/domain/entries/mealItems';
import { buildEmptyDay } from '@/domain/stats/statsDays';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMeal,
  buildWater,
  buildWorkout,
  PRO_MAX_ENTITLEMENT,
  TODAY,
} from '@test/builders';
import { buildMoodDay } from '@test/dailyBuilders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

/** The week is January 4 to 10. Every period gets the same response, with `stats` in it. */
function createApi(stats: Partial<Schemas['StatsRead']> = {}, account: Partial<Account> = {}) {
  const api = new InMemoryApi(buildAccount({ firstWeekday: 1, ...account }));
  const response: Schemas['StatsRead'] = {
    period: 'week',
    startDate: '2027-01-04',
    firstCountedDate: '2027-01-04',
    endDate: TODAY,
    days: [],
    targets: api.account.targets,
    previousAverages: buildEmptyDay(TODAY),
    weightChangeKg: null,
    weightGoal: null,
    insight: null,
    streak: null,
    ...stats,
  };
  api.setRoute('GET /stats', () => response);
  return api;
}

async function openStats(api: InMemoryApi, period: 'Day' | 'Week' | 'Month' | 'Year') {
  await renderApp(api);
  await pressControl('Stats', 'tab');
  await pressControl(period, 'radio');
}

async function triggerChartAction(actionName: string) {
  fireEvent(getCard('Calories').getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(400);
}

/** Steps back from the last column, which is step 1. */
async function selectChartColumn(stepCount: number) {
  for (let step = 0; step < stepCount; step++) await triggerChartAction('decrement');
}

const getCard = (title: string) => within(screen.getByLabelText(title));

test("a queued write replaces the server's total in Week", async () => {
  const api = createApi({ days: [{ ...buildEmptyDay(TODAY), glasses: 2 }] });
  api.storeRecord('water', buildWater({ glasses: 2 }));
  await openStats(api, 'Week');
  api.isReachable = false;

  await pressControl('Quick add');
  await pressControl('+1 glass');

  expect(getCard('Water').getByText('3.0')).toBeOnTheScreen();
});

test("offline without a cached response, Week shows the device's records", async () => {
  const api = createApi();
  api.storeRecord('meals', buildMeal({ kcal: 1800, localDate: '2027-01-05' }));
  await openStats(api, 'Day');
  api.isReachable = false;

  await pressControl('Week', 'radio');

  expect(getCard('Calories').getByText('1,800')).toBeOnTheScreen();
});

test('a past day is judged by its own target', async () => {
  const api = createApi({ days: [{ ...buildEmptyDay('2027-01-04'), waterTargetGlasses: 6 }] });
  api.storeRecord('water', buildWater({ glasses: 6, localDate: '2027-01-04' }));
  api.storeRecord('water', buildWater({ glasses: 6 }));

  await openStats(api, 'Week');

  expect(screen.getByText('Target met 1 of 7')).toBeOnTheScreen();
});

test('an average is compared with the period before', async () => {
  const api = createApi({ previousAverages: { ...buildEmptyDay(TODAY), kcalIn: 1920 } });
  api.storeRecord('meals', buildMeal({ kcal: 1800 }));

  await openStats(api, 'Week');

  expect(screen.getByText('↓ 120 kcal vs the week before')).toBeOnTheScreen();
});

test("an insight is worded in the user's units", async () => {
  const api = createApi(
    { insight: { code: 'weight_toward_goal', parameters: { kg: 0.5 } } },
    { units: 'imperial' },
  );
  api.storeRecord('water', buildWater());

  await openStats(api, 'Week');

  expect(screen.getByText('Your trend moved 1.1 lb closer to your goal.')).toBeOnTheScreen();
});

test('a cached insight about a hidden topic is not shown', async () => {
  const api = createApi(
    { insight: { code: 'weight_toward_goal', parameters: { kg: 0.5 } } },
    { units: 'imperial', weightTracking: false },
  );
  api.storeRecord('water', buildWater());

  await openStats(api, 'Week');

  expect(screen.queryByText('Your trend moved 1.1 lb closer to your goal.')).toBeNull();
});

test('a chart has a summary for screen readers', async () => {
  const api = createApi();
  api.storeRecord('water', buildWater({ glasses: 1, localDate: '2027-01-05' }));
  api.storeRecord('water', buildWater({ glasses: 7 }));

  await openStats(api, 'Week');

  expect(getCard('Water').getByRole('slider')).toHaveAccessibleName(
    'Water chart. 2 days with data. Lowest 1 glass, highest 7 glasses.',
  );
});

test('a screen reader steps to a day in a chart', async () => {
  const api = createApi();
  api.storeRecord('meals', buildMeal({ localDate: '2027-01-09' }));
  await openStats(api, 'Week');

  await selectChartColumn(2);

  expect(getCard('Calories').getByRole('slider')).toHaveAccessibilityValue({
    text: 'Sat, Jan 9: 562 kcal',
  });
});

test('activating a day in a chart lists its entries', async () => {
  const api = createApi();
  api.storeRecord('meals', buildMeal({ localDate: '2027-01-05' }));
  await openStats(api, 'Week');

  await selectChartColumn(6);
  await triggerChartAction('activate');

  expect(screen.getByText('Bibimbap')).toBeOnTheScreen();
});

test("a day's sheet marks a total that omits a name-only food", async () => {
  const api = createApi();
  const localDate = '2027-01-05';
  api.storeRecord('meals', buildMeal({ localDate }));
  api.storeRecord('meals', buildMeal({ localDate, kcal: 0, items: [buildNameOnlyItem('Stew')] }));
  await openStats(api, 'Week');

  await selectChartColumn(6);
  await triggerChartAction('activate');

  expect(screen.getByText(/^At least 562\skcal/)).toBeOnTheScreen();
});

test("a day's sheet returns after an entry is added to it", async () => {
  const api = createApi();
  api.storeRecord('meals', buildMeal({ localDate: '2027-01-05' }));
  await openStats(api, 'Week');
  await selectChartColumn(6);
  await triggerChartAction('activate');

  await pressControl('Add');
  await pressControl(/Weight$/);
  await fillField('Weight', '65');
  await pressControl('Save');
  await advanceTime(1000);

  expect(screen.getByText('Bibimbap')).toBeOnTheScreen();
});

test('a weight saved offline marks the trend as waiting to sync', async () => {
  const api = createApi({ weightChangeKg: -0.5 });
  await openStats(api, 'Day');
  api.isReachable = false;

  await pressControl('Quick add');
  await pressControl(/Weight$/);
  await fillField('Weight', '69');
  await pressControl('Save');

  expect(screen.getByText('Trend is waiting to sync')).toBeOnTheScreen();
});

test('the entries of an older day load on demand', async () => {
  const api = createApi(
    { days: [{ ...buildEmptyDay('2026-12-01'), isLogged: true, kcalIn: 562 }] },
    { entitlement: PRO_MAX_ENTITLEMENT },
  );
  api.setRoute('GET /entries', () => ({ meals: [buildMeal({ localDate: '2026-12-01' })] }));
  await openStats(api, 'Month');
  await pressControl('Previous month');

  await selectChartColumn(31);
  await triggerChartAction('activate');

  expect(screen.getByText('Bibimbap')).toBeOnTheScreen();
});

test('a month before the history window is locked, not empty', async () => {
  await openStats(createApi(), 'Month');

  await pressControl('Previous month');
  await pressControl('Previous month');

  expect(screen.getByRole('heading', { name: 'See older days with Pro Max' })).toBeOnTheScreen();
});

test('a week without a chart has no hint about charts', async () => {
  const api = createApi();
  api.storeRecord('moodDays', buildMoodDay(api.account.id, { date: TODAY }));

  await openStats(api, 'Week');

  expect(screen.getByText('1 of 7 days logged')).toBeOnTheScreen();
  expect(screen.queryByText(/Tap a day in a chart/)).toBeNull();
});

test('a failed first sync is an error, not an empty week', async () => {
  const api = createApi({ days: [{ ...buildEmptyDay(TODAY), isLogged: true, glasses: 2 }] });
  api.setRoute('GET /sync', () => buildErrorResponse(503, 'service_unavailable'));

  await openStats(api, 'Week');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to chart yet')).toBeNull();
});

test('an older month that failed to load can be retried', async () => {
  const api = createApi(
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
  const api = createApi();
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

test('a month in Year shows the mean of its logged days', async () => {
  const api = createApi();
  api.storeRecord('meals', buildMeal({ kcal: 1000, localDate: '2027-01-05' }));
  api.storeRecord('meals', buildMeal({ kcal: 2000 }));
  await openStats(api, 'Year');

  await selectChartColumn(1);

  expect(screen.getByText('January · average 1,500 kcal')).toBeOnTheScreen();
});

test('a date in the calendar opens its day', async () => {
  const api = createApi();
  api.storeRecord('meals', buildMeal({ localDate: '2027-01-05' }));
  await openStats(api, 'Month');

  await pressControl('January');
  await pressControl(/January 5.*Has entries/);

  expect(screen.getByText('Bibimbap')).toBeOnTheScreen();
});

test('a metric without a value is offered in place of an empty chart', async () => {
  const api = createApi();
  api.storeRecord('meals', buildMeal());

  await openStats(api, 'Week');

  expect(getCard('Not logged on these days').getByText('Water')).toBeOnTheScreen();
});

test.each(['Day', 'Week', 'Year'] as const)('%s omits hidden topics', async (period) => {
  const api = createApi({}, { calorieTracking: false, waterTracking: false });
  api.storeRecord('meals', buildMeal());
  api.storeRecord('workouts', buildWorkout());
  api.storeRecord('water', buildWater());

  await openStats(api, period);

  expect(screen.queryAllByText(/kcal|Calories|Protein|glass|Water/).length).toBe(0);
});
