import { act, render, screen, userEvent, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import type { QuickActionName } from '@/services/quickActions/quickActions';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { resumeFromBackground } from '@test/appState';
import { buildAccount, buildPromise } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { openSettings, setSwitch } from '@test/openSettings';
import { createPromiseApi, moveClockTo } from '@test/promises';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

async function requestAction(services: TestServices, name: QuickActionName) {
  act(() => services.quickActions.requestAction(name));
  await advanceTime(400);
}

async function launchWithAction(name: QuickActionName, api = new InMemoryApi(buildAccount())) {
  const services = createTestServices(api);
  services.quickActions.requestAction(name);
  await renderApp(api, services);
  await advanceTime(400);
  return { api, services };
}

async function launchSignedOutWithWaterAction() {
  const api = new InMemoryApi(buildAccount());
  api.setRoute('POST /auth/email/verify', () => ({ token: 'token', account: api.account }));
  const services = createTestServices(api);
  services.quickActions.requestAction('water');
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(100);
  return api;
}

async function signIn() {
  const url = 'haru://sign-in?email=mina%40example.com&code=012345';
  act(() => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url }));
  await advanceTime(400);
  await screen.findByRole('tab', { name: 'Chat' });
  await advanceTime(400);
}

async function signOut() {
  await pressControl(/Profile$/, 'tab');
  await pressControl('Settings');
  await pressControl('Sign out');
  await userEvent.press(within(screen.getByLabelText('Sign out?')).getByLabelText('Sign out'));
  await advanceTime(400);
}

async function requestWaterWhileLocked() {
  const app = await openSettings();
  await setSwitch('App lock', true);
  app.services.biometrics.behavior = 'rejected';
  await resumeFromBackground();
  await requestAction(app.services, 'water');
  app.services.biometrics.behavior = 'authenticated';
  return app.api;
}

describe('the home-screen menu', () => {
  test("is in the account's language", async () => {
    const { services } = await renderApp(new InMemoryApi(buildAccount({ locale: 'ko' })));

    expect(services.quickActions.items.map(({ title }) => title)).toEqual([
      '물 한 잔 기록',
      '식사 사진 찍기',
      '바코드 스캔',
      '음성으로 기록',
    ]);
  });

  test('omits the actions of an area that is switched off', async () => {
    const { api, services } = await renderApp();

    act(() => void api.updateAccount({ mealTracking: false }));
    await advanceTime(400);

    expect(services.quickActions.items.map(({ name }) => name)).toEqual(['water', 'dictation']);
  });

  test('is empty after sign-out', async () => {
    const { services } = await renderApp();

    await signOut();

    expect(services.quickActions.items).toEqual([]);
  });
});

describe('at a cold start', () => {
  test('water adds one glass', async () => {
    const { api } = await launchWithAction('water');

    expect(api.listRecords('water')).toMatchObject([{ glasses: 1 }]);
  });

  test('Undo deletes the glass', async () => {
    const { api } = await launchWithAction('water');

    await pressControl('Undo');

    expect(api.listRecords('water')).toEqual([]);
  });

  test('photo opens the camera sheet', async () => {
    await launchWithAction('photo');

    expect(screen.getByRole('heading', { name: 'Meal photo' })).toBeOnTheScreen();
  });

  test('barcode opens the scanner', async () => {
    await launchWithAction('barcode');

    expect(screen.getByRole('heading', { name: 'Scan a barcode' })).toBeOnTheScreen();
  });

  test('dictation starts listening', async () => {
    await launchWithAction('dictation');

    expect(screen.getByRole('button', { name: 'Stop listening' })).toBeOnTheScreen();
  });

  test('an untracked area is named, and nothing is written', async () => {
    const api = new InMemoryApi(buildAccount({ waterTracking: false }));

    await launchWithAction('water', api);

    expect(screen.getByText('You don’t track water.')).toBeOnTheScreen();
    expect(api.listRecords('water')).toEqual([]);
  });
});

describe('in a running app', () => {
  test('each request adds a glass', async () => {
    const { api, services } = await renderApp();

    await requestAction(services, 'water');
    await requestAction(services, 'water');

    expect(api.listRecords('water')).toHaveLength(2);
  });

  test('dictation leaves a pushed screen for Chat', async () => {
    const { services } = await openSettings();

    await requestAction(services, 'dictation');

    expect(screen.getByRole('button', { name: 'Stop listening' })).toBeOnTheScreen();
  });

  test('a second dictation request listens again', async () => {
    const { services } = await launchWithAction('dictation');
    await pressControl('Stop listening');

    await requestAction(services, 'dictation');

    expect(screen.getByRole('button', { name: 'Stop listening' })).toBeOnTheScreen();
  });

  test('a return to Chat does not repeat the dictation', async () => {
    await launchWithAction('dictation');

    await pressControl(/Profile$/, 'tab');
    await pressControl('Chat', 'tab');

    expect(screen.queryByRole('button', { name: 'Stop listening' })).toBeNull();
  });

  test('a form keeps its unsaved input unless the user discards it', async () => {
    const { services } = await renderApp();
    await pressControl('Quick add');
    await pressControl('Weight');
    await fillField('Weight', '71');

    await requestAction(services, 'barcode');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('71')).toBeOnTheScreen();
  });

  test('a ringing mission is not covered', async () => {
    const api = createPromiseApi(buildPromise({ time: '13:00', mission: 'math' }));
    const { services } = await renderApp(api);
    await moveClockTo('13:01');

    await requestAction(services, 'barcode');

    expect(screen.getByRole('button', { name: 'Check answer' })).toBeOnTheScreen();
  });
});

describe('behind the lock', () => {
  test('nothing is written', async () => {
    const api = await requestWaterWhileLocked();

    expect(api.listRecords('water')).toEqual([]);
  });

  test('the request runs after the first unlock only', async () => {
    const api = await requestWaterWhileLocked();

    await pressControl('Unlock');
    await resumeFromBackground();

    expect(api.listRecords('water')).toHaveLength(1);
  });

  test('the request expires after 15 minutes', async () => {
    const api = await requestWaterWhileLocked();
    jest.setSystemTime(Date.now() + 15 * 60_000);

    await pressControl('Unlock');

    expect(api.listRecords('water')).toEqual([]);
  });
});

describe('before sign-in', () => {
  test('the request runs after sign-in', async () => {
    const api = await launchSignedOutWithWaterAction();

    await signIn();

    expect(api.listRecords('water')).toHaveLength(1);
  });

  test('the next sign-in does not repeat the request', async () => {
    const api = await launchSignedOutWithWaterAction();
    await signIn();
    await signOut();

    await signIn();

    expect(api.listRecords('water')).toHaveLength(1);
  });
});
