import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { openTargets } from '@test/openSettings';
import { fillField, pressControl } from '@test/renderApp';

const LATER = '2027-01-10T12:30:00.000Z';

/** Saves a target of 1,800 kcal, after another device has chosen `laterTarget`. */
async function saveOutdatedTarget(laterTarget: number) {
  const api = new InMemoryApi(buildAccount());
  const { account } = api;
  api.setRoute('PATCH /profile', async (request: Request) => {
    const { calorieTarget, updatedAt } = await request.json();
    const isNewer = updatedAt > LATER;
    const targets = { ...account.targets, calorieTarget: isNewer ? calorieTarget : laterTarget };
    const settingsUpdatedAt = isNewer ? updatedAt : LATER;
    api.account = { ...account, targets, settingsUpdatedAt };
    return api.account;
  });
  await openTargets(api);
  await pressControl(/Calorie target/);
  await fillField('Calorie target', '1800');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Chat', 'tab');
  return api;
}

test('the notice names the setting that lost to a later choice', async () => {
  await saveOutdatedTarget(2200);

  await pressControl('1 change needs a look');

  expect(screen.getByText('Settings · Calorie target')).toBeOnTheScreen();
});

test('the notice shows both values', async () => {
  await saveOutdatedTarget(2200);

  await pressControl('1 change needs a look');

  expect(screen.getByText(/You chose: 1,800.kcal.*later chose: 2,200.kcal/s)).toBeOnTheScreen();
});

test("Use mine stores this device's value", async () => {
  const api = await saveOutdatedTarget(2200);
  await pressControl('1 change needs a look');

  await pressControl('Use mine');

  expect(api.account.targets.calorieTarget).toBe(1800);
});

test('a later choice of the same value needs no notice', async () => {
  await saveOutdatedTarget(1800);

  expect(screen.queryByText('1 change needs a look')).not.toBeOnTheScreen();
});
