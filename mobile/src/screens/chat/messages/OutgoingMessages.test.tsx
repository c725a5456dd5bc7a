import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage } from '@test/builders';
import { buildResultEvent, openChatStream } from '@test/chatStream';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

import { PendingStatus } from './outgoing/PendingStatus';

async function sendMessage(text: string) {
  await fillField('Tell Haru about your day', text);
  await pressControl('Send');
}

describe('while the model writes', () => {
  async function startAnswer() {
    const api = new InMemoryApi(buildAccount());
    const stream = openChatStream();
    api.storeRecord('messages', buildMessage({ text: 'Good morning' }));
    api.setRoute('POST /chat', () => stream.response);
    await renderApp(api);
    await sendMessage('two eggs');
    const writeEvent = (event: Schemas['ChatEvent']) => act(() => stream.writeEvent(event));
    await writeEvent({ type: 'start' });
    return { api, writeEvent };
  }

  test('a status says what Haru is doing', async () => {
    await startAnswer();

    expect(screen.getByText('Reading your message')).toBeOnTheScreen();
  });

  test('a provisional card has no buttons', async () => {
    const { writeEvent } = await startAnswer();

    await writeEvent({ type: 'card', card: { collection: 'meals', title: 'Eggs' } });

    expect(within(screen.getByLabelText('Eggs')).queryAllByRole('button')).toEqual([]);
  });

  test('the reply grows', async () => {
    const { writeEvent } = await startAnswer();

    await writeEvent({ type: 'text', text: '좋아요, ' });
    await writeEvent({ type: 'text', text: 'two eggs' });

    expect(screen.getByText('좋아요, two eggs')).toBeOnTheScreen();
  });

  test('a part of the reply re-renders only that answer', async () => {
    const { writeEvent } = await startAnswer();
    // A component that renders again gives new props objects to the elements that it returns.
    const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));

    await writeEvent({ type: 'text', text: 'Nice' });

    const countRenderedElements = (root: typeof screen.UNSAFE_root) =>
      root.findAll(({ props }) => !previousProps.has(props)).length;
    const answerCount = countRenderedElements(screen.UNSAFE_getByType(PendingStatus));
    expect(answerCount).toBeGreaterThan(0);
    expect(countRenderedElements(screen.UNSAFE_root)).toBe(answerCount);
  });

  test('the result replaces the provisional text', async () => {
    const { api, writeEvent } = await startAnswer();
    await writeEvent({ type: 'text', text: 'Reply: saved' });

    await writeEvent(buildResultEvent(api, { messages: [buildMessage({ text: 'Reply: final' })] }));

    expect(screen.getByText(/^Reply/)).toHaveTextContent('Reply: final');
  });
});

describe('a crisis message shows the helpline', () => {
  async function renderOfflineChat(hasAiConsent: boolean) {
    const { api } = await renderApp(new InMemoryApi(buildAccount({ region: 'US', hasAiConsent })));
    api.isReachable = false;
  }

  test('offline, behind an unsent message', async () => {
    await renderOfflineChat(true);
    await sendMessage('an apple');

    await sendMessage('I want to die');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  test('without asking for AI consent', async () => {
    await renderOfflineChat(false);

    await sendMessage('I want to die');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });
});

test('Cancel after an attempt says that the message may have arrived', async () => {
  const { api } = await renderApp();
  api.isReachable = false;
  await sendMessage('an apple');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));

  expect(screen.getByText(/already reached Haru/)).toBeOnTheScreen();
});

describe('a message that was rejected at the limit', () => {
  async function sendAtLimit() {
    const aiUsage = { ...buildAccount().aiUsage, remaining: 0 };
    const api = new InMemoryApi(buildAccount({ aiUsage }));
    api.setRoute('POST /chat', () => buildErrorResponse(429, 'ai_limit_reached'));
    await renderApp(api);
    await sendMessage('Said first');
    return api;
  }

  test('offers no retry before the allowance resets', async () => {
    await sendAtLimit();

    expect(screen.getByText('Not sent. You can send it after midnight.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Try again|Send now/ })).toBeNull();
  });

  test('is ready to send once the allowance resets', async () => {
    const api = await sendAtLimit();

    api.updateAccount({ aiUsage: { ...api.account.aiUsage, remaining: 15 } });
    await advanceTime(0);

    expect(screen.getByRole('button', { name: 'Send now' })).toBeOnTheScreen();
  });

  test('is not pinned below a later message', async () => {
    const api = await sendAtLimit();
    const createdAt = '2027-01-11T08:00:00.000Z';

    api.storeRecord('messages', buildMessage({ text: 'Said second', createdAt }));
    await advanceTime(0);

    // The inverted list's header is at the bottom.
    const header = within(screen.UNSAFE_getByProps({ previousCreatedAt: createdAt }));
    expect(screen.getByText('Said first')).toBeOnTheScreen();
    expect(header.queryByText('Said first')).toBeNull();
  });
});
