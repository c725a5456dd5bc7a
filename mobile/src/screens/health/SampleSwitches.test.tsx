import { screen } from '@testing-library/react-native';

import type { FakeHealth } from '@dev/fakes/health';
import { openSettings, setSwitch } from '@test/openSettings';
import { advanceTime, pressControl } from '@test/renderApp';

async function enableBothTypes(behavior: FakeHealth['behavior']) {
  const { services } = await openSettings();
  services.health.behavior = behavior;
  await pressControl(/^Apple Health/);
  await setSwitch('Weight', true);
  await setSwitch('Workouts', true);
  return services.health;
}

test('two types without data share one notice', async () => {
  await enableBothTypes('noData');

  expect(screen.getByText(/turn on/)).toHaveTextContent(/turn on Weight and Workouts\.$/);
});

test('the notice names only the type that is affected', async () => {
  await enableBothTypes('grantWeightsOnly');

  expect(screen.getByText(/turn on/)).toHaveTextContent(/turn on Workouts\.$/);
});

test('the retry button reads both failed types again', async () => {
  const health = await enableBothTypes('fail');
  health.behavior = 'grant';

  await pressControl('Try again');
  await advanceTime(400);

  expect(screen.getAllByText('Up to date')).toHaveLength(2);
});
