import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWeight } from '@test/builders';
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

test("the cycle switch is the profile's cycleTracking", async () => {
  const api = await openTracking();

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
