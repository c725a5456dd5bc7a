import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildProfile, buildWeight, WELLBEING_SETTINGS } from '@test/builders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

async function openTracking(account: Partial<Account> = {}) {
  const api = new InMemoryApi(buildAccount(account));
  api.storeRecord('weights', buildWeight());
  await renderApp(api);
  await pressControl('Profile', 'tab');
  await pressControl(/What I track/);
  return api;
}

async function setSwitch(name: string, isOn: boolean) {
  await act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn));
  await advanceTime(100);
}

test('a switch is saved to the account', async () => {
  const api = await openTracking();

  await setSwitch('Calorie numbers', false);

  expect(api.account).toMatchObject({ calorieTracking: false, mealTracking: true });
});

test('a default user has Cycle in the + sheet', async () => {
  await renderApp(new InMemoryApi(buildAccount()));

  await pressControl('Quick add');

  expect(screen.getByRole('button', { name: 'Cycle' })).toBeOnTheScreen();
});

test('switching the cycle off removes it from the + sheet', async () => {
  await openTracking();
  await setSwitch('Cycle', false);
  await pressControl('Back');

  await pressControl('Quick add');

  expect(screen.queryByRole('button', { name: 'Cycle' })).toBeNull();
});

test.each<[string, Partial<Account>]>([
  ['Everything', {}],
  ['Everything but fasting', { fastingTracking: false }],
  ['Everything but meals, weight', { mealTracking: false, weightTracking: false }],
  ['Mood, sleep, cycle', WELLBEING_SETTINGS],
])("Profile's row reads %s", async (summary, account) => {
  await renderApp(new InMemoryApi(buildAccount(account)));

  await pressControl('Profile', 'tab');

  expect(screen.getByText(summary)).toBeOnTheScreen();
});

test('switching the cycle on opts in to its estimates', async () => {
  const api = await openTracking({ profile: buildProfile({ cycleHidden: true }) });

  await setSwitch('Cycle', true);

  expect(api.account.profile?.cycleTracking).toBe(true);
});

test('a switch applies at once while offline', async () => {
  const api = await openTracking();
  api.isReachable = false;

  await setSwitch('Meals', false);

  expect(screen.queryByRole('switch', { name: 'Calorie numbers' })).toBeNull();
});

test('hiding a topic keeps its records', async () => {
  const api = await openTracking();

  await setSwitch('Weight', false);

  expect(api.listRecords('weights')).toMatchObject([{ deletedAt: null }]);
});
