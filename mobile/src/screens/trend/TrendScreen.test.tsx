import { fireEvent, screen } from '@testing-library/react-native';

import type { Account, Schemas } from '@/api/types';
import type { Trend } from '@/domain/stats/trends';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, TODAY } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const LOSS_GOAL: Schemas['WeightGoalRead'] = {
  direction: 'loss',
  startKg: 70,
  goalKg: 64,
  currentKg: 65,
  remainingKg: 1,
  progress: 0.8,
  isReached: false,
};

function buildOutlook(fields: Partial<Schemas['WeightOutlookRead']> = {}) {
  return { weeklyRateKg: -0.2, goal: LOSS_GOAL, goalDate: '2027-02-14', ...fields };
}

function buildTrend(fields: Partial<Trend>): Trend {
  return {
    startDate: '2026-12-12',
    endDate: TODAY,
    unlockedStartDate: null,
    bucketPeriod: 'day',
    points: [{ startDate: TODAY, endDate: TODAY, value: 64.8, movingAverage: 65 }],
    dayCount: 1,
    value: 65,
    highestValue: 64.8,
    change: null,
    target: null,
    weight: buildOutlook(),
    ...fields,
  };
}

async function openWeightTrend(fields: Partial<Trend> = {}, account: Partial<Account> = {}) {
  const api = new InMemoryApi(buildAccount(account));
  api.setRoute('GET /trends/weight', () => buildTrend(fields));
  await renderApp(api);
  await pressControl('Stats', 'tab');
  await pressControl('Weight No data');
  return api;
}

test("the goal's likely date names a part of the month", async () => {
  await openWeightTrend();

  expect(screen.getByText('Mid-February')).toBeOnTheScreen();
});

test('a distant goal date names only its month and year', async () => {
  await openWeightTrend({ weight: buildOutlook({ goalDate: '2027-09-02' }) });

  expect(screen.getByText('September 2027')).toBeOnTheScreen();
});

test("the weekly rate of a gain is signed, in the user's units", async () => {
  await openWeightTrend({ weight: buildOutlook({ weeklyRateKg: 0.5 }) }, { units: 'imperial' });

  expect(screen.getByText('+1.1 lb a week')).toBeOnTheScreen();
});

test('without a rate, the card asks for more weigh-ins', async () => {
  await openWeightTrend({ weight: buildOutlook({ weeklyRateKg: null, goalDate: null }) });

  expect(screen.getByText(/A few weigh-ins over two weeks/)).toBeOnTheScreen();
});

test('a maintained weight is shown as holding', async () => {
  const goal = { ...LOSS_GOAL, direction: 'maintenance' as const, isReached: true };

  await openWeightTrend({ weight: buildOutlook({ goal, goalDate: null }) });

  expect(screen.getByText('Holding steady')).toBeOnTheScreen();
});

test('a range beyond the history window is shown as locked', async () => {
  await openWeightTrend({ unlockedStartDate: '2026-12-12', points: [] });

  expect(screen.getByText('See older days with Pro Max')).toBeOnTheScreen();
});

test('a screen reader steps to a value', async () => {
  await openWeightTrend();
  const chart = screen.getByLabelText('Weight chart');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Today · 64.8 kg · trend 65.0 kg' });
});

test('a history row opens its period in Stats', async () => {
  const api = await openWeightTrend();
  const point = { startDate: '2027-01-05', endDate: '2027-01-05', value: 7, movingAverage: null };
  api.setRoute('GET /trends/water', () => buildTrend({ points: [point], weight: null }));
  await pressControl('Back');
  await pressControl(/^Water 0/);

  await pressControl(/Tue, Jan 5/);

  expect(screen.getByRole('button', { name: 'Previous day' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tue, Jan 5' })).toBeOnTheScreen();
});

test('a range that failed to load can be retried', async () => {
  const api = await openWeightTrend();
  api.isReachable = false;
  await pressControl('6M', 'radio');

  api.isReachable = true;
  await pressControl('Try again');

  expect(screen.getByText('kg trend')).toBeOnTheScreen();
});

test('a weight saved offline hides the outdated goal date', async () => {
  const api = await openWeightTrend();
  api.isReachable = false;

  await pressControl('Add');
  await fillField('Weight', '69');
  await pressControl('Save');

  expect(screen.queryByText('Mid-February')).not.toBeOnTheScreen();
});
