import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWater, NOW } from '@test/builders';
import { buildChatResponse } from '@test/chatStream';
import { createTestServices } from '@test/createTestServices';

import { openAccountSession } from './accountSession';

async function openSession(
  api = new InMemoryApi(buildAccount()),
  services = createTestServices(api),
) {
  const { account } = api;
  const handleChat = jest.fn(() => buildChatResponse(api));
  api.setRoute('POST /chat', handleChat);
  const session = await openAccountSession(services, {
    userId: account.id,
    token: 'token',
    account,
    onUnauthenticated: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { api, services, session, handleChat };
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

test("another device's write is pulled when it is published", async () => {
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

describe('an unexpected error while sending a message', () => {
  const error = new TypeError('undefined is not a function');

  async function sendFailingMessage() {
    const { services, session } = await openSession();
    jest.spyOn(services.photos, 'readPhoto').mockRejectedValue(error);
    await session.outbox.enqueueMessage({ ...buildOutgoingMessage(), photoKey: 'lunch.jpg' });
    await jest.advanceTimersByTimeAsync(0);
    return { services, session };
  }

  test('is reported', async () => {
    const { services } = await sendFailingMessage();

    expect(services.crashReporter.reportedErrors).toEqual([error]);
  });

  test('keeps the message as rejected', async () => {
    const { session } = await sendFailingMessage();

    expect(session.outbox.queue.store.getState().items).toMatchObject([
      { rejection: { code: 'unexpected_error' } },
    ]);
  });
});

describe('token renewal', () => {
  function openSessionWithRenewal(response: unknown) {
    const api = new InMemoryApi(buildAccount());
    api.setRoute('POST /auth/refresh', () => response);
    return openSession(api);
  }

  test('stores the new token', async () => {
    const { services } = await openSessionWithRenewal({ token: 'renewed' });

    expect(await services.tokenStorage.getToken()).toBe('renewed');
  });

  test('authorizes later requests with the new token', async () => {
    const { api, session } = await openSessionWithRenewal({ token: 'renewed' });

    await session.replica.synchronize();

    expect(api.requests.at(-1)?.headers.get('Authorization')).toBe('Bearer renewed');
  });

  test('keeps the current token after a failure', async () => {
    const { session } = await openSessionWithRenewal(buildErrorResponse(500, 'internal_error'));

    expect(session.getToken()).toBe('token');
  });
});

describe('the time zone and region', () => {
  test("are sent when the device's differ from the account's", async () => {
    const api = new InMemoryApi(buildAccount({ timezone: 'UTC', region: 'US' }));
    const services = createTestServices(api);
    const settings = { ...services.device.getSettings(), timezone: 'Asia/Seoul', region: 'KR' };
    services.device.getSettings = () => settings;

    await openSession(api, services);

    expect(api.account).toMatchObject({ timezone: 'Asia/Seoul', region: 'KR' });
  });

  describe('after another device has set its own zone', () => {
    async function resumeInZone(timezone: string) {
      const { api, services, session } = await openSession();
      api.updateAccount({ timezone: 'Asia/Seoul' });
      await session.replica.synchronize();
      await session.close();
      const settings = { ...services.device.getSettings(), timezone };
      services.device.getSettings = () => settings;
      const options = { userId: api.account.id, token: 'token', onUnauthenticated: jest.fn() };
      await openAccountSession(services, options);
      await jest.advanceTimersByTimeAsync(0);
      return api.account.timezone;
    }

    test('are not sent by a device that stayed in its zone', async () => {
      expect(await resumeInZone('UTC')).toBe('Asia/Seoul');
    });

    test('are sent by a device that changed its zone', async () => {
      expect(await resumeInZone('Europe/Madrid')).toBe('Europe/Madrid');
    });
  });

  test('are not sent when they are unchanged', async () => {
    const { api } = await openSession();

    expect(api.requests.filter(({ method }) => method === 'PATCH')).toEqual([]);
  });
});
