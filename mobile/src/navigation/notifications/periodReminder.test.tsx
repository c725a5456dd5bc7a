import { screen } from '@testing-library/react-native';

import type { Account } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildProfile } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildPrediction } from '@test/cycleAndFastingBuilders';
import { setSwitch } from '@test/openSettings';
import { respondToLatest } from '@test/promises';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

const REMINDER_TIME = '2027-01-27T09:00:00.000Z';

/** The period is due on January 29. */
function createApi(account: Partial<Account> = {}) {
  const profile = buildProfile({ cycleTracking: true });
  const api = new InMemoryApi(buildAccount({ periodReminder: true, profile, ...account }));
  api.setRoute('GET /cycle/prediction', () => buildPrediction());
  return api;
}

async function renderWithReminder(api = createApi()) {
  const { push } = (await renderApp(api)).services;
  await advanceTime(1000);
  return { api, push };
}

test('the reminder is planned for 09:00 two days before the estimate', async () => {
  const { push } = await renderWithReminder();

  expect(push.listPending()).toMatchObject([{ trigger: { at: REMINDER_TIME } }]);
});

test.each<[string, Partial<Account>]>([
  ['it is off', { periodReminder: false }],
  ['cycle tracking is off', { profile: buildProfile({ cycleHidden: true }) }],
  [
    'predictions are paused',
    { profile: buildProfile({ cycleTracking: true, cyclePredictionsPaused: true }) },
  ],
])('the reminder is cancelled when %s', async (_, changes) => {
  const { api, push } = await renderWithReminder();

  api.updateAccount(changes);
  await advanceTime(2000);

  expect(push.listPending()).toEqual([]);
});

test('the reminder moves with the estimate', async () => {
  const { api, push } = await renderWithReminder();

  api.setRoute('GET /cycle/prediction', () => buildPrediction({ nextStart: '2027-02-01' }));
  api.updateAccount({});
  await advanceTime(2000);

  expect(push.listPending()).toMatchObject([{ trigger: { at: '2027-01-30T09:00:00.000Z' } }]);
});

test('the text reveals nothing about the cycle', async () => {
  const { push } = await renderWithReminder();

  jest.setSystemTime(new Date(REMINDER_TIME));
  await advanceTime(1000);

  expect(push.delivered.getState()).toMatchObject([
    {
      notification: { title: 'A reminder from Haru', body: 'Open the app when you have a moment.' },
    },
  ]);
});

test('a tap on the reminder opens Cycle', async () => {
  const { push } = await renderWithReminder();
  jest.setSystemTime(new Date(REMINDER_TIME));
  await advanceTime(1000);

  await respondToLatest(push, 'open');

  expect(screen.getByRole('button', { name: 'Log period' })).toBeOnTheScreen();
});

test('switching it on without permission says that notifications are off', async () => {
  const api = createApi({ periodReminder: false });
  const services = createTestServices(api);
  services.push.permission.status = 'denied';
  await renderApp(api, services);
  await pressControl('Habits', 'tab');
  await pressControl(/Cycle/);

  await setSwitch('Period reminder', true);

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
