import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import type { AuthenticationResult } from '@/services/auth/biometrics';
import { trackSystemDialog } from '@/services/systemDialog';
import type { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { resumeFromBackground, setAppState } from '@test/appState';
import { buildPromise } from '@test/builders';
import { openSettings, setSwitch } from '@test/openSettings';
import { createPromiseApi, moveClockTo } from '@test/promises';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

/** Turns the lock on in Settings. Later prompts end with `promptResult`. */
async function enableLock(promptResult: AuthenticationResult, api?: InMemoryApi) {
  const app = await openSettings(api);
  await setSwitch('App lock', true);
  app.services.biometrics.behavior = promptResult;
  return app;
}

async function resumeFromSystemDialog(platform: 'ios' | 'android', durationMs: number) {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  void trackSystemDialog(new Promise((resolve) => setTimeout(resolve, durationMs)));
  replacedPlatform.restore();
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
}

const querySettingsHeading = () => screen.queryByRole('heading', { name: 'Settings' });

test('a cold start is locked', async () => {
  const { api, services } = await enableLock('rejected');

  screen.unmount();
  await renderApp(api, services);

  expect(screen.getByText('Haru is locked')).toBeOnTheScreen();
});

test('a rejected prompt after the background keeps the content hidden', async () => {
  await enableLock('rejected');

  await resumeFromBackground();

  expect(querySettingsHeading()).toBeNull();
});

test('the content is hidden in the app switcher', async () => {
  await enableLock('authenticated');

  await setAppState('inactive');

  expect(querySettingsHeading()).toBeNull();
});

test('the platform is told to hide its preview of the app', async () => {
  const { services } = await enableLock('authenticated');

  expect(services.appearance.isRecentsPreviewHidden).toBe(true);
});

test('an interruption that never reaches the background does not lock', async () => {
  await enableLock('rejected');

  await setAppState('inactive');
  await setAppState('active');

  expect(querySettingsHeading()).toBeOnTheScreen();
});

test('a system dialog on Android does not lock', async () => {
  await enableLock('rejected');

  await resumeFromSystemDialog('android', 5000);

  expect(querySettingsHeading()).toBeOnTheScreen();
});

test('a system dialog on Android locks after a minute', async () => {
  await enableLock('rejected');

  await resumeFromSystemDialog('android', 61_000);

  expect(querySettingsHeading()).toBeNull();
});

test('leaving the app from a system dialog on iOS locks at once', async () => {
  await enableLock('rejected');

  await resumeFromSystemDialog('ios', 5000);

  expect(querySettingsHeading()).toBeNull();
});

test('a keyboard that opens over the lock screen is dismissed', async () => {
  await enableLock('rejected');
  await resumeFromBackground();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a mission that rings while locked is shown after unlocking', async () => {
  const api = createPromiseApi(buildPromise({ time: '13:00', mission: 'math' }));
  const { services } = await enableLock('rejected', api);
  await resumeFromBackground();
  await moveClockTo('13:01');
  services.biometrics.behavior = 'authenticated';

  await pressControl('Unlock');

  expect(screen.getByRole('button', { name: 'Check answer' })).toBeOnTheScreen();
});

test('Unlock prompts again and restores the same screen', async () => {
  const { services } = await enableLock('rejected');
  await resumeFromBackground();
  services.biometrics.behavior = 'authenticated';

  await pressControl('Unlock');

  expect(querySettingsHeading()).toBeOnTheScreen();
});

test('a prompt that moves the app to the background opens no second prompt', async () => {
  const { services } = await enableLock('rejected');
  const authenticateUser = jest
    .spyOn(services.biometrics, 'authenticateUser')
    .mockReturnValue(new Promise(() => undefined));
  await resumeFromBackground();

  await resumeFromBackground();

  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

test('a device whose passcode was removed opens the app', async () => {
  await enableLock('unavailable');

  await resumeFromBackground();

  expect(querySettingsHeading()).toBeOnTheScreen();
});

test('signing out from the lock screen leaves the next sign-in unlocked', async () => {
  const { api, services } = await enableLock('rejected');
  await resumeFromBackground();

  await pressControl('Sign out');
  await pressControl('Sign out');
  screen.unmount();
  await renderApp(api, services);

  expect(screen.getByRole('tab', { name: /Profile$/ })).toBeOnTheScreen();
});

test.each(['rejected', 'unavailable'] as const)(
  'the lock stays off if its first prompt is %s',
  async (promptResult) => {
    const { services } = await openSettings();
    services.biometrics.behavior = promptResult;

    await setSwitch('App lock', true);

    expect(screen.getByLabelText('App lock')).not.toBeChecked();
  },
);
