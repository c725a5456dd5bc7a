import { screen, within } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildProfile, WELLBEING_SETTINGS } from '@test/builders';
import { buildCycleDay, buildPrediction } from '@test/cycleAndFastingBuilders';
import { pressControl, renderApp } from '@test/renderApp';

/** The week is January 4 to 10. */
async function openWeek(profile = buildProfile({ cycleTracking: true })) {
  const api = new InMemoryApi(buildAccount({ ...WELLBEING_SETTINGS, firstWeekday: 1, profile }));
  api.setRoute('GET /cycle/prediction', () => buildPrediction());
  const days = [
    { date: '2026-12-31', flow: 'spotting' },
    { date: '2027-01-01' },
    { date: '2027-01-02' },
    { date: '2027-01-04' },
  ] as const;
  for (const fields of days) api.storeRecord('cycleDays', buildCycleDay(api.account.id, fields));
  await renderApp(api);
  await pressControl('Stats', 'tab');
  await pressControl('Week', 'radio');
}

const getCycleCard = () => within(screen.getByLabelText('Cycle'));

test('the current week has the cycle day and its phase', async () => {
  await openWeek();

  expect(getCycleCard().getByText('Day 10')).toBeOnTheScreen();
  expect(getCycleCard().getByText('Follicular phase')).toBeOnTheScreen();
});

test('a period day is marked', async () => {
  await openWeek();

  expect(getCycleCard().getByRole('button', { name: /January 4, Period/ })).toBeOnTheScreen();
});

test('a past week counts its period days without spotting', async () => {
  await openWeek();

  await pressControl('Previous week');

  expect(screen.getByLabelText('Cycle')).toHaveTextContent(/2\s?period days/);
});

test('a past week without a period says so', async () => {
  await openWeek();

  await pressControl('Previous week');
  await pressControl('Previous week');

  expect(getCycleCard().getByText('No period logged')).toBeOnTheScreen();
});

test('paused predictions are named in the current week', async () => {
  await openWeek(buildProfile({ cycleTracking: true, cyclePredictionsPaused: true }));

  expect(getCycleCard().getByText('Predictions paused')).toBeOnTheScreen();
});

test('a year without a period day has no card', async () => {
  await openWeek();
  await pressControl('Year', 'radio');

  await pressControl('Previous year');

  expect(screen.getByText('2026')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cycle')).toBeNull();
});

test('a hidden cycle has no card', async () => {
  await openWeek(buildProfile({ cycleTracking: false, cycleHidden: true }));

  expect(screen.queryByText('Cycle')).toBeNull();
});
