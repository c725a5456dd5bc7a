import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildPromise } from '@test/builders';
import { openSettings } from '@test/openSettings';
import { createPromiseApi, moveClockTo } from '@test/promises';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(400);
}

test('the back button leaves a pushed screen', async () => {
  await openSettings();

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('the back button closes a sheet and keeps the tab', async () => {
  await renderApp();
  await pressControl('Profile', 'tab');
  await pressControl('Quick add');

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('the back button cancels a dialog and keeps the screen', async () => {
  await openSettings();
  await pressControl('Sign out');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the back button does not leave a ringing mission', async () => {
  await renderApp(createPromiseApi(buildPromise({ time: '13:00', mission: 'math' })));
  await moveClockTo('13:01');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Check answer' })).toBeOnTheScreen();
});
