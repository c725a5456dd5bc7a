import { render } from '@testing-library/react-native';

import { App } from '@/App';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, doublePressControl, fillField, pressControl } from '@test/renderApp';

async function openCodeScreen(): Promise<InMemoryApi> {
  const api = new InMemoryApi(buildAccount());
  api.setRoute('POST /auth/email', () => ({}));
  render(<App services={createTestServices(api)} />);
  await advanceTime(0);
  await advanceTime(100);
  await pressControl('Continue with email');
  await fillField('Email', 'mina@example.com');
  await pressControl('Send code');
  return api;
}

test('a double tap on "Send a new code" sends one request', async () => {
  const api = await openCodeScreen();
  const handleCodeRequest = jest.fn(() => ({}));
  api.setRoute('POST /auth/email', handleCodeRequest);

  await doublePressControl('Send a new code');

  expect(handleCodeRequest).toHaveBeenCalledTimes(1);
});
