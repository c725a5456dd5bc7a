import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { openProfile } from '@test/openSettings';
import { pressControl } from '@test/renderApp';

async function chooseDayStart(time: RegExp) {
  await pressControl(/What I track/);
  await pressControl(/My day starts at/);
  await pressControl(time, 'radio');
  await pressControl('Save');
}

test('the chosen hour is saved', async () => {
  const { api } = await openProfile();

  await chooseDayStart(/^4:00/);

  expect(api.account.dayStartHour).toBe(4);
});

test('a choice made offline shows at once', async () => {
  const api = new InMemoryApi(buildAccount());
  await openProfile(api);
  api.isReachable = false;

  await chooseDayStart(/^4:00/);

  expect(screen.getByText(/^4:00/)).toBeOnTheScreen();
});

test('after midnight, a later hour is said to apply from the next night', async () => {
  jest.setSystemTime(new Date('2027-01-11T01:00:00Z'));
  await openProfile(new InMemoryApi(buildAccount({ timezone: 'UTC' })));
  await pressControl(/What I track/);
  await pressControl(/My day starts at/);

  await pressControl(/^4:00/, 'radio');

  expect(screen.getByText(/From the next night on/)).toBeOnTheScreen();
});
