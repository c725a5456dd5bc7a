import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { FakeHealth } from '@dev/fakes/health';
import { resumeFromBackground } from '@test/appState';
import { openSettings } from '@test/openSettings';
import { pressControl, renderApp } from '@test/renderApp';

async function openHealthScreen(behavior: FakeHealth['behavior']) {
  const app = await openSettings();
  app.services.health.behavior = behavior;
  await pressControl(/^Apple Health/);
  return app;
}

const queryImportButton = () =>
  screen.queryByRole('button', { name: /^(Connect steps and sleep|Sync now)$/ });

test('connecting shows the time of the last sync', async () => {
  await openHealthScreen('grant');

  await pressControl('Connect steps and sleep');

  expect(screen.getByText(/^Last sync: Today, 12:00/)).toBeOnTheScreen();
});

test('a denial replaces the button with instructions', async () => {
  await openHealthScreen('deny');

  await pressControl('Connect steps and sleep');

  expect(queryImportButton()).toBeNull();
  expect(screen.getByText(/turn on Steps and Sleep/)).toBeOnTheScreen();
});

test('a denial leaves nothing to disconnect', async () => {
  await openHealthScreen('deny');

  await pressControl('Connect steps and sleep');

  expect(screen.queryByRole('button', { name: 'Disconnect' })).toBeNull();
});

test('a withdrawn sleep permission shows a hint', async () => {
  const { services } = await openHealthScreen('grant');
  await pressControl('Connect steps and sleep');
  services.health.behavior = 'grantStepsOnly';

  await pressControl('Sync now');

  expect(screen.getByText('No new sleep is coming in')).toBeOnTheScreen();
});

test('a permission granted in the health app takes effect on resume', async () => {
  await openHealthScreen('deny');
  await pressControl('Connect steps and sleep');

  await pressControl('Open Apple Health');
  await resumeFromBackground();

  expect(await screen.findByText('8,000')).toBeOnTheScreen();
});

test('an empty read shows the permission instructions', async () => {
  await openHealthScreen('noData');

  await pressControl('Connect steps and sleep');

  expect(screen.getByText(/turn on Steps and Sleep/)).toBeOnTheScreen();
});

test('an unavailable health app cannot be connected', async () => {
  await openHealthScreen('unavailable');

  expect(screen.getByText("Apple Health isn't available")).toBeOnTheScreen();
  expect(queryImportButton()).toBeNull();
});

test('a confirmed disconnection deletes the imported days', async () => {
  const { api } = await openHealthScreen('grant');
  const handleDeletion = jest.fn();
  api.setRoute('DELETE /health-days', handleDeletion);
  await pressControl('Connect steps and sleep');

  await pressControl('Disconnect');
  await pressControl('Disconnect and delete');

  expect(handleDeletion).toHaveBeenCalledTimes(1);
});

describe("Health Connect's privacy link at a cold start", () => {
  beforeEach(async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('haru://privacy');
    await renderApp();
  });

  test('opens the privacy policy', async () => {
    expect(await screen.findByRole('heading', { name: /^Privacy policy$/i })).toBeOnTheScreen();
  });

  test('leads back to the tabs', async () => {
    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeOnTheScreen();
  });
});
