import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, renderApp } from '@test/renderApp';

const SIGN_IN_URL = 'haru://sign-in?email=mina%2Bharu%40example.com&code=012345';

async function renderSignedOutApp() {
  const api = new InMemoryApi(buildAccount());
  api.setRoute('POST /auth/email/verify', () => ({ token: 'token', account: api.account }));
  render(<App services={createTestServices(api)} />);
  await advanceTime(0);
  await advanceTime(100);
}

async function openLink(url: string) {
  act(() => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url }));
  await advanceTime(100);
}

const findChatTab = () => screen.findByRole('tab', { name: 'Chat' });

test('the sign-in link signs in at a cold start', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(SIGN_IN_URL);

  await renderSignedOutApp();

  expect(await findChatTab()).toBeOnTheScreen();
});

test('the sign-in link signs in while Welcome is open', async () => {
  await renderSignedOutApp();

  await openLink(SIGN_IN_URL);

  expect(await findChatTab()).toBeOnTheScreen();
});

test('a signed-in cold start ignores the sign-in link', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(SIGN_IN_URL);

  await renderApp();

  expect(await findChatTab()).toBeOnTheScreen();
});

test('a running signed-in app ignores the sign-in link', async () => {
  await renderApp();

  await openLink(SIGN_IN_URL);

  expect(await findChatTab()).toBeOnTheScreen();
});
