import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import { openAccountSession } from '@/stores/accountSession';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage, NOW } from '@test/builders';
import { buildChatResponse, openChatStream } from '@test/chatStream';
import { createTestServices } from '@test/createTestServices';

import { MAX_FAILED_ATTEMPTS } from './chatRetries';

const HOUR_MS = 3_600_000;

/** `respond` returns the response to a message, or undefined to answer it normally. */
async function openOutbox(respond: (text: string, attemptNumber: number) => Response | undefined) {
  const api = new InMemoryApi(buildAccount());
  const services = createTestServices(api);
  const attempts: { clientId: string; text: string }[] = [];
  const append = jest.spyOn(FormData.prototype, 'append');
  const getField = (name: string) =>
    String(append.mock.calls.findLast(([key]) => key === name)?.[1]);
  api.setRoute('POST /chat', () => {
    attempts.push({ clientId: getField('clientId'), text: getField('text') });
    return respond(getField('text'), attempts.length) ?? buildChatResponse(api);
  });
  const { outbox } = await openAccountSession(services, {
    userId: api.account.id,
    token: 'token',
    account: api.account,
    onUnauthenticated: jest.fn(),
  });

  async function sendMessage(text: string, sentAt = NOW) {
    await outbox.enqueueMessage({ clientId: randomUUID(), text, sentAt, timezone: 'UTC' });
    await jest.advanceTimersByTimeAsync(0);
  }

  const getItems = () => outbox.queue.store.getState().items;
  return { api, outbox, attempts, sendMessage, getItems };
}

function buildBusyResponse(): Response {
  const error: Schemas['ErrorRead'] = { code: 'model_busy', message: '', parameters: {} };
  return Response.json(error, { status: 503, headers: { 'Retry-After': '20' } });
}

describe('a message that keeps failing', () => {
  const failApple = (text: string) =>
    text === 'an apple' ? buildErrorResponse(503, 'model_unavailable') : undefined;

  test('is attempted a bounded number of times', async () => {
    const { attempts, sendMessage } = await openOutbox(failApple);

    await sendMessage('an apple');
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(attempts).toHaveLength(MAX_FAILED_ATTEMPTS);
  });

  test('does not block a later one', async () => {
    const { sendMessage, getItems } = await openOutbox(failApple);

    await sendMessage('an apple');
    await sendMessage('a pear');

    expect(getItems()).toMatchObject([{ payload: { text: 'an apple' } }]);
  });
});

test('a rejection by the model server is not retried', async () => {
  const { attempts, sendMessage } = await openOutbox(() =>
    buildErrorResponse(502, 'model_request_rejected'),
  );

  await sendMessage('an apple');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(attempts).toHaveLength(1);
});

test('messages that were written offline are sent in order, however late', async () => {
  const { api, attempts, sendMessage } = await openOutbox(() => undefined);
  api.isReachable = false;
  await sendMessage('two eggs');
  await sendMessage('make that three');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  api.isReachable = true;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attempts.map(({ text }) => text)).toEqual(['two eggs', 'make that three']);
});

describe('Retry-After', () => {
  test('delays the next attempt, even after a trigger', async () => {
    const { outbox, attempts, sendMessage } = await openOutbox(buildBusyResponse);
    await sendMessage('an apple');

    void outbox.sendQueuedMessages();
    await jest.advanceTimersByTimeAsync(19_999);

    expect(attempts).toHaveLength(1);
  });

  test('of a busy model does not use up attempts', async () => {
    const { sendMessage, getItems } = await openOutbox((_, attemptNumber) =>
      attemptNumber <= MAX_FAILED_ATTEMPTS ? buildBusyResponse() : undefined,
    );

    await sendMessage('an apple');
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getItems()).toEqual([]);
  });
});

describe('a stream', () => {
  async function startStream() {
    const stream = openChatStream();
    const context = await openOutbox((_, attemptNumber) =>
      attemptNumber === 1 ? stream.response : undefined,
    );
    await context.sendMessage('an apple');
    await stream.writeEvent({ type: 'start' });
    return { ...context, stream };
  }

  test('that is interrupted is requested again with the same clientId', async () => {
    const { stream, attempts } = await startStream();

    stream.disconnect();
    await jest.advanceTimersByTimeAsync(1000);

    expect(attempts).toEqual([attempts[0], attempts[0]]);
  });

  test('that stalls is requested again', async () => {
    const { getItems } = await startStream();

    await jest.advanceTimersByTimeAsync(40_000);

    expect(getItems()).toEqual([]);
  });

  test('that starts again discards its earlier text', async () => {
    const { stream, outbox } = await startStream();
    await stream.writeEvent({ type: 'text', text: 'First' });

    await stream.writeEvent({ type: 'start' });

    expect(outbox.activity.getState().preview).toEqual({ cards: [], text: '' });
  });

  test('that ends with a final error rejects the message', async () => {
    const { stream, getItems } = await startStream();

    const error = { code: 'model_photo_rejected', message: '', parameters: {} } as const;
    await stream.writeEvent({ type: 'error', error });

    expect(getItems()).toMatchObject([{ rejection: { code: 'model_photo_rejected' } }]);
  });
});

describe('after a message is withdrawn', () => {
  async function withdrawApple() {
    const context = await openOutbox((_, attemptNumber) =>
      attemptNumber === 1 ? buildErrorResponse(409, 'chat_in_progress') : undefined,
    );
    await context.sendMessage('an apple');
    await Promise.all(context.getItems().map(context.outbox.withdrawMessage));
    const countIds = () => new Set(context.attempts.map(({ clientId }) => clientId)).size;
    return { ...context, countIds };
  }

  test('the same text keeps its clientId', async () => {
    const { sendMessage, attempts } = await withdrawApple();

    await sendMessage('an apple');

    expect(attempts).toEqual([attempts[0], attempts[0]]);
  });

  test('an edited text is a new message', async () => {
    const { sendMessage, countIds } = await withdrawApple();

    await sendMessage('two apples');

    expect(countIds()).toBe(2);
  });

  test('the same text an hour after its answer is a new message', async () => {
    const { api, sendMessage, attempts, countIds } = await withdrawApple();
    api.storeRecord('messages', buildMessage({ id: attempts[0]?.clientId, createdAt: NOW }));
    await jest.advanceTimersByTimeAsync(0);

    await sendMessage('an apple', new Date(Date.parse(NOW) + HOUR_MS).toISOString());

    expect(countIds()).toBe(2);
  });
});
