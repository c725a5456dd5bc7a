import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWater, NOW } from '@test/builders';
import { createTestServices } from '@test/createTestServices';

import { openAccountSession } from './accountSession';

async function openSession() {
  const api = new InMemoryApi(buildAccount());
  const { account } = api;
  const handleChat = jest.fn(() => ({ records: {}, aiUsage: account.aiUsage }));
  api.setRoute('POST /chat', handleChat);
  const session = await openAccountSession(createTestServices(api), {
    userId: account.id,
    token: 'token',
    account,
    onUnauthenticated: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { api, session, handleChat };
}

function buildOutgoingMessage() {
  return { clientId: randomUUID(), text: 'an apple', sentAt: NOW, timezone: 'UTC' };
}

test('a glass of water costs one write and one pull', async () => {
  const { api, session } = await openSession();
  api.requests.length = 0;

  await session.writer.saveRecord('water', buildWater());
  await jest.advanceTimersByTimeAsync(0);

  expect(api.requests.map((request) => request.method)).toEqual(['PUT', 'GET']);
});

test("another device's write is pulled when it is announced", async () => {
  const { api, session } = await openSession();

  const water = api.storeRecord('water', buildWater());
  await jest.advanceTimersByTimeAsync(0);

  expect(session.replica.store.getState().records.water).toEqual({ [water.id]: water });
});

test('a message is not sent while a withdrawal of consent is still queued', async () => {
  const { api, session, handleChat } = await openSession();
  api.setRoute('PUT /account/consent', () => buildErrorResponse(503, 'service_unavailable'));
  await session.replica.enqueueWrite({ kind: 'consent', consent: { granted: false, version: 1 } });

  await session.outbox.enqueueMessage(buildOutgoingMessage());
  await jest.advanceTimersByTimeAsync(10_000);

  expect(handleChat).not.toHaveBeenCalled();
});

test('a queued message is sent as soon as sync recovers', async () => {
  const { api, session, handleChat } = await openSession();
  api.isReachable = false;
  await session.outbox.enqueueMessage(buildOutgoingMessage());
  await session.replica.synchronize();
  await jest.advanceTimersByTimeAsync(0);

  api.isReachable = true;
  await session.replica.synchronize();
  await jest.advanceTimersByTimeAsync(0);

  expect(handleChat).toHaveBeenCalledTimes(1);
});

describe('after sync recovers', () => {
  async function recoverWithQuery(queryFn: () => Promise<unknown>) {
    const { api, session } = await openSession();
    const queryKey = ['catalog', 'activities'] as const;
    new QueryObserver(session.queryClient, { queryKey, queryFn }).subscribe(jest.fn());
    for (const isReachable of [false, true]) {
      api.isReachable = isReachable;
      await session.replica.synchronize();
    }
  }

  test('a query that failed is fetched again', async () => {
    const queryFn = jest.fn().mockRejectedValue(new Error('Network request failed'));

    await recoverWithQuery(queryFn);

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  test('a query that succeeded is not fetched again', async () => {
    const queryFn = jest.fn().mockResolvedValue([]);

    await recoverWithQuery(queryFn);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});
