import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildReport, PRO_MAX_ENTITLEMENT } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

test.each([/^Coaching/, /^Recommendations/])(
  'on Basic, the row %s opens the Paywall',
  async (name) => {
    await renderApp();
    await pressControl('Profile', 'tab');

    await pressControl(name);

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  },
);

test('on Pro Max, coaching has no lock', async () => {
  await renderApp(new InMemoryApi(buildAccount({ entitlement: PRO_MAX_ENTITLEMENT })));

  await pressControl('Profile', 'tab');

  expect(screen.queryByRole('button', { name: /^Coaching/ })).not.toBeOnTheScreen();
});

test.each([
  ['Profile', []],
  ['Letters', [/^Letters/]],
])('without calorie numbers, the latest letter has none in %s', async (_, controlNames) => {
  const account = buildAccount({ entitlement: PRO_MAX_ENTITLEMENT, calorieTracking: false });
  const api = new InMemoryApi(account);
  api.storeRecord('reports', buildReport({ body: 'A calm day. Meals came to 1,695 kcal.' }));
  await renderApp(api);

  await pressControl('Profile', 'tab');
  for (const name of controlNames) await pressControl(name);

  expect(screen.getByText('A calm day.')).toBeOnTheScreen();
});
