import { fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import { FlatList } from 'react-native';

import type { Message, Schemas } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage, buildWater, NOW } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';

const PAGE_SIZE = 50;

/** The server has `totalCount` messages, of which the device pulls the newest `pulledCount`. */
async function renderHistory(totalCount: number, pulledCount: number) {
  const api = new InMemoryApi(buildAccount());
  const messages = Array.from({ length: totalCount }, (_, index) =>
    buildMessage({ createdAt: subMinutes(NOW, index).toISOString() }),
  );
  for (const message of messages.slice(0, pulledCount)) api.storeRecord('messages', message);
  const readPage = jest.fn(({ url }: Request) => {
    const cursor = new URL(url).searchParams.get('cursor');
    const startIndex = messages.findIndex(({ id }) => id === cursor) + 1;
    const page = messages.slice(startIndex, startIndex + PAGE_SIZE);
    return { records: { messages: page }, nextCursor: page[PAGE_SIZE - 1]?.id ?? null };
  });
  api.setRoute('GET /messages', readPage);
  await renderApp(api);
  return { readPage, messageIds: messages.map(({ id }) => id) };
}

async function scrollToOldestMessage() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await advanceTime(100);
}

function listMessageIds(): string[] {
  return screen.UNSAFE_getByType(FlatList).props.data.map(({ id }: Message) => id);
}

test("paging continues from the device's oldest message", async () => {
  const { messageIds } = await renderHistory(200, 120);

  await scrollToOldestMessage();

  expect(listMessageIds()).toEqual(messageIds.slice(0, 120 + PAGE_SIZE));
});

test('paging ends after an empty page', async () => {
  const { readPage } = await renderHistory(PAGE_SIZE, PAGE_SIZE);

  await scrollToOldestMessage();
  await scrollToOldestMessage();

  expect(readPage).toHaveBeenCalledTimes(1);
});

test('start-up requests no page while every card has its record', async () => {
  const { readPage } = await renderHistory(200, PAGE_SIZE);

  expect(readPage).not.toHaveBeenCalled();
});

test('a card gets a record that the device does not retain', async () => {
  const api = new InMemoryApi(buildAccount());
  const water = buildWater({ localDate: '2026-06-01', at: '2026-06-01T12:00:00.000Z' });
  const card = { outcome: 'created', collection: 'water', recordId: water.id, error: null };
  api.storeRecord(
    'messages',
    buildMessage({ entryIds: [water.id], cards: [card as Schemas['MessageCard']] }),
  );
  api.setRoute('GET /messages', () => ({ records: { water: [water] }, nextCursor: null }));

  await renderApp(api);

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
