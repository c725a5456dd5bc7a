import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage, buildSyncColumns, NOW } from '@test/builders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

const FACT = 'Allergic to peanuts';

async function openMemories() {
  const api = new InMemoryApi(buildAccount());
  const sourceMessageId = buildMessage().id;
  api.storeRecord('memories', {
    ...buildSyncColumns(),
    fact: FACT,
    createdAt: NOW,
    sourceMessageId,
  });
  const app = await renderApp(api);
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl(/What Haru remembers/);
  return app;
}

test('cancelling the question keeps the fact', async () => {
  await openMemories();

  await pressControl(`Delete: ${FACT}`);
  await pressControl('Cancel');

  expect(screen.getByText(FACT)).toBeOnTheScreen();
});

test('deleting the last fact shows the empty state', async () => {
  await openMemories();

  await pressControl(`Delete: ${FACT}`);
  await pressControl('Forget');

  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test('a fact deleted offline is deleted on the server after reconnecting', async () => {
  const { api } = await openMemories();
  api.isReachable = false;
  await pressControl(`Delete: ${FACT}`);
  await pressControl('Forget');
  expect(api.listRecords('memories')).toHaveLength(1);

  api.isReachable = true;
  await advanceTime(5000);

  expect(api.listRecords('memories')).toEqual([]);
});
