import '@test/mockNativeModules';

import { render, screen } from '@testing-library/react-native';

import { createNativeServices } from '@/services/createNativeServices';
import { clearStorage } from '@/services/keyValueStorage';
import { storeCredentials } from '@/stores/authStore';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, pressControl } from '@test/renderApp';

import { App } from './App';

/** Uses every production adapter but the network and the keychain. */
async function startApp({ isSignedIn }: { isSignedIn: boolean }) {
  const api = new InMemoryApi(buildAccount());
  const { tokenStorage } = createTestServices(api);
  const services = { ...createNativeServices(api.baseUrl), tokenStorage, transport: api };
  await clearStorage(services.storage);
  if (isSignedIn) await storeCredentials(services, { token: 'token', account: api.account });
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(100);
}

test('a signed-out user starts on Welcome', async () => {
  await startApp({ isSignedIn: false });

  expect(screen.getByRole('button', { name: /email/ })).toBeOnTheScreen();
});

test('a signed-in user starts on Chat', async () => {
  await startApp({ isSignedIn: true });

  expect(screen.getByLabelText('Tell Haru about your day')).toBeOnTheScreen();
});

test.each(['Stats', 'Habits', 'Profile'])('the %s tab opens', async (name) => {
  await startApp({ isSignedIn: true });

  await pressControl(name, 'tab');

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
