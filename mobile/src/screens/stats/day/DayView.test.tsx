import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildProfile, WELLBEING_SETTINGS } from '@test/builders';
import { buildMoodDay } from '@test/dailyBuilders';
import { pressControl, renderApp } from '@test/renderApp';

function createWellbeingApi() {
  const profile = buildProfile({ cycleTracking: true });
  return new InMemoryApi(buildAccount({ ...WELLBEING_SETTINGS, profile }));
}

async function openDay(api: InMemoryApi) {
  await renderApp(api);
  await pressControl('Stats', 'tab');
}

test('without meals, today has the cycle', async () => {
  await openDay(createWellbeingApi());

  expect(screen.getByText('Cycle')).toBeOnTheScreen();
});

test('without meals, today has the recent moods', async () => {
  const api = createWellbeingApi();
  api.storeRecord('moodDays', buildMoodDay(api.account.id, { mood: 'good' }));

  await openDay(api);

  expect(screen.getByText('Last 4 weeks')).toBeOnTheScreen();
});

test('the recent moods are omitted until a mood is logged', async () => {
  await openDay(createWellbeingApi());

  expect(screen.queryByText('Last 4 weeks')).toBeNull();
});
