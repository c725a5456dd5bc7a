import { screen } from '@testing-library/react-native';

import { MAX_PINNED_FACT_BYTES } from '@/api/generated/constants';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage, buildSyncColumns, NOW } from '@test/builders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

const FACT = 'Allergic to peanuts';

async function openMemories(fact = FACT) {
  const api = new InMemoryApi(buildAccount());
  const sourceMessageId = buildMessage().id;
  api.storeRecord('memories', {
    ...buildSyncColumns(),
    fact,
    category: 'allergy',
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

async function submitFact(fact: string) {
  await fillField('What should Haru know?', fact);
  await pressControl('Save');
}

test('a fact added offline reaches the server with its category', async () => {
  const { api } = await openMemories();
  api.isReachable = false;
  await pressControl('Add something');
  await pressControl('Medication', 'radio');
  await submitFact('Takes metformin');

  api.isReachable = true;
  await advanceTime(5000);

  expect(api.listRecords('memories')).toContainEqual(
    expect.objectContaining({ fact: 'Takes metformin', category: 'medication' }),
  );
});

test('editing a fact replaces its text', async () => {
  const { api } = await openMemories();

  await pressControl(`Edit: ${FACT}`);
  await submitFact('Allergic to all nuts');

  expect(api.listRecords('memories')).toMatchObject([{ fact: 'Allergic to all nuts' }]);
});

test('a repeated fact is not added', async () => {
  await openMemories();

  await pressControl('Add something');
  await submitFact('allergic to  PEANUTS');

  expect(screen.getByText('Haru already remembers that.')).toBeOnTheScreen();
});

test('a pinned fact past the byte limit asks to remove one', async () => {
  await openMemories('x'.repeat(MAX_PINNED_FACT_BYTES));

  await pressControl('Add something');
  await submitFact('Has asthma');

  expect(screen.getByText(/Remove or shorten one first/)).toBeOnTheScreen();
});
