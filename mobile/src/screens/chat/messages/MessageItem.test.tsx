import { screen } from '@testing-library/react-native';

import type { Message } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMessage,
  buildRecordCard,
  buildReport,
  buildWater,
} from '@test/builders';
import { buildTypedHealthDay } from '@test/dailyBuilders';
import { pressControl, renderApp } from '@test/renderApp';

const YESTERDAY = '2027-01-09T12:00:00.000Z';
const water = buildWater({ glasses: 3 });
const createdCard = buildRecordCard({ recordId: water.id });
const healthDay = buildTypedHealthDay({ steps: 9000, sleepMin: null });
const report = buildReport({ body: 'You ran today.' });

function renderMessages(...messages: Partial<Message>[]) {
  const api = new InMemoryApi(buildAccount());
  api.storeRecord('water', water);
  api.storeRecord('healthDays', healthDay);
  api.storeRecord('reports', report);
  for (const message of messages) api.storeRecord('messages', buildMessage(message));
  return renderApp(api);
}

test("yesterday's card has no Undo", async () => {
  await renderMessages({ cards: [createdCard], createdAt: YESTERDAY });

  expect(screen.getByText('3 glasses')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a compact card expands to show Undo', async () => {
  await renderMessages({ cards: [createdCard], createdAt: YESTERDAY });

  await pressControl(/3 glasses/);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a compact card of typed steps shows their count', async () => {
  const card = buildRecordCard({ collection: 'healthDays', recordId: healthDay.id });

  await renderMessages({ cards: [card], createdAt: YESTERDAY });

  expect(screen.getByRole('button', { name: /9,000 steps/ })).toBeOnTheScreen();
});

test('a card says that a later message changed its record', async () => {
  await renderMessages(
    { cards: [createdCard], createdAt: YESTERDAY },
    { cards: [{ ...createdCard, outcome: 'updated' }] },
  );

  expect(screen.getAllByText('Updated below')).toHaveLength(1);
});

test('a changed field shows its previous value', async () => {
  const change = {
    previousValues: { localDate: '2027-01-09' },
    newValues: { localDate: water.localDate },
  };

  await renderMessages({ cards: [{ ...createdCard, outcome: 'updated', ...change }] });

  expect(screen.getByText('Date Yesterday Today')).toBeOnTheScreen();
});

test('a rejected change says that the record is still stored', async () => {
  const error = {
    code: 'validation_failed',
    message: '',
    parameters: { field: 'glasses' },
  } as const;

  await renderMessages({ cards: [{ ...createdCard, outcome: 'rejected', error }] });

  expect(screen.getByText(/It is still saved as it was/)).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await renderMessages({ cards: [buildRecordCard({ outcome: 'not_found' })] });

  expect(screen.getByText('No matching entry')).toBeOnTheScreen();
});

function renderChoice() {
  const choice = { recordIds: [water.id], operation: {}, sentAt: YESTERDAY, timezone: 'UTC' };
  return renderMessages({ cards: [buildRecordCard({ outcome: 'choice_requested', choice })] });
}

test('a choice is replaced by its result', async () => {
  const { api } = await renderChoice();
  const [message] = api.listRecords('messages');
  api.setRoute('POST /messages/{id}/cards/0/choice', () => ({
    messages: [{ ...message, revision: 100, cards: [createdCard] }],
  }));

  await pressControl(/3 glasses/);

  expect(screen.queryByText('Which one do you mean?')).toBeNull();
});

test('a choice that fails says why and stays open', async () => {
  const { api } = await renderChoice();
  api.isReachable = false;

  await pressControl(/3 glasses/);

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /3 glasses/ })).toBeEnabled();
});

test('a report card opens its letter', async () => {
  await renderMessages({ text: '', cards: [{ kind: 'report', reportId: report.id }] });

  await pressControl('Read the letter');

  expect(screen.getByText('Good evening,')).toBeOnTheScreen();
});
