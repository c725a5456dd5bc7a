// The app and the production push adapter, over a mock of expo-notifications.
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { createExpoPush } from '@/services/push/expoPush';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildPromise } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { createPromiseApi } from '@test/promises';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const library = jest.mocked(Notifications);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
/** Android 13 reports this before its first prompt, and also after one denial. */
const DENIED_AT_MOST_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const MAX_BACKOFF_MS = 60_000;

function mockPermission(response: typeof GRANTED) {
  library.getPermissionsAsync.mockResolvedValue(response as Notifications.PermissionResponse);
  library.requestPermissionsAsync.mockResolvedValue(response as Notifications.PermissionResponse);
}

function launchApp(api: InMemoryApi, services = createTestServices(api)) {
  return renderApp(api, Object.assign(services, { push: createExpoPush() }));
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  library.getPresentedNotificationsAsync.mockResolvedValue([]);
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native-token' });
  library.addPushTokenListener.mockReturnValue({ remove: jest.fn() });
  library.addNotificationReceivedListener.mockReturnValue({ remove: jest.fn() });
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

describe('after one denial on Android 13', () => {
  beforeEach(async () => {
    mockPermission(DENIED_AT_MOST_ONCE);
    const { api, services } = await launchApp(createPromiseApi(buildPromise({ time: '13:00' })));
    screen.unmount();
    await launchApp(api, services);
  });

  test('a cold start does not prompt again', () => {
    expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test("the notice's button prompts again", async () => {
    await pressControl('Habits', 'tab');

    await pressControl('Allow');

    expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(2);
  });
});

describe('the push token', () => {
  let api: InMemoryApi;
  /** As on the server, a push token is stored with its session and deleted with it. */
  let registeredTokens: string[];

  function deleteSession() {
    registeredTokens = [];
    return new Response(null, { status: 204 });
  }

  async function signOut() {
    await pressControl(/Sign out/);
    await pressControl('Sign out');
  }

  beforeEach(async () => {
    mockPermission(GRANTED);
    registeredTokens = [];
    api = new InMemoryApi(buildAccount());
    api.setRoute('PUT /devices', async (request) => {
      registeredTokens.push((await request.json()).token);
    });
    api.setRoute('POST /auth/sign-out', deleteSession);
    api.setRoute('DELETE /account', deleteSession);
    await launchApp(api);
    await pressControl(/Profile$/, 'tab');
    await pressControl('Settings');
  });

  test('is registered while signed in', () => {
    expect(registeredTokens).toEqual(['native-token']);
  });

  test('is removed by signing out', async () => {
    await signOut();

    expect(registeredTokens).toEqual([]);
  });

  test('is removed on reconnecting after an offline sign-out', async () => {
    api.isReachable = false;
    await signOut();

    api.isReachable = true;
    await advanceTime(MAX_BACKOFF_MS);

    expect(registeredTokens).toEqual([]);
  });

  test('is not registered again if it changes after a sign-out', async () => {
    await signOut();

    library.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: 'next-token' });
    await advanceTime(100);

    expect(registeredTokens).toEqual([]);
  });

  test('is removed by deleting the account', async () => {
    await pressControl('Delete account');
    await pressControl('Delete my account');
    await pressControl('Delete for good');
    await advanceTime(MAX_BACKOFF_MS);

    expect(registeredTokens).toEqual([]);
  });
});
