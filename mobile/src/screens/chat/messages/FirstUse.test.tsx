import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildProfile } from '@test/builders';
import { renderApp } from '@test/renderApp';

test('no example asks for the weight while other topics are tracked', async () => {
  await renderApp();

  expect(screen.getByText(/^Had two glasses of water/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Weighed in/)).toBeNull();
});

test("the weight example has the profile's weight until an entry is pulled", async () => {
  const account = buildAccount({
    profile: buildProfile({ startWeightKg: 82 }),
    mealTracking: false,
    sleepTracking: false,
    moodTracking: false,
  });

  await renderApp(new InMemoryApi(account));

  expect(screen.getByText('Weighed in at 82 kg today')).toBeOnTheScreen();
});
