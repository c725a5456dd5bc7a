import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { FakeAppleSignIn } from '@dev/fakes/appleSignIn';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, pressControl } from '@test/renderApp';

async function renderWelcome(appleBehavior: FakeAppleSignIn['behavior']) {
  const api = new InMemoryApi(buildAccount());
  api.setRoute('POST /auth/apple', () => ({ token: 'token', account: api.account }));
  const services = createTestServices(api);
  services.appleSignIn.behavior = appleBehavior;
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(100);
  return api;
}

test('opens Chat after signing in with Apple', async () => {
  await renderWelcome('grant');

  await pressControl('Sign in with Apple');

  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected();
});

test("shows no error when the user cancels Apple's sheet", async () => {
  await renderWelcome('cancel');

  await pressControl('Sign in with Apple');

  expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test("reports a failure of Apple's sheet", async () => {
  await renderWelcome('refuse');

  await pressControl('Sign in with Apple');

  expect(screen.getByRole('alert')).toHaveTextContent(/Apple couldn't confirm/);
});

test('reports an unreachable server', async () => {
  const api = await renderWelcome('grant');
  api.isReachable = false;

  await pressControl('Sign in with Apple');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
});

test('offers only email where Apple sign-in is unavailable', async () => {
  await renderWelcome('unavailable');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
});
