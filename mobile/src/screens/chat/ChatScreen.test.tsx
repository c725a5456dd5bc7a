import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Schemas, Water } from '@/api/types';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage, buildWater } from '@test/builders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

const COMPOSER_LABEL = 'Tell Haru about your day';

async function renderChatWithCard(water: Water) {
  const api = new InMemoryApi(buildAccount());
  const card = { outcome: 'created', collection: 'water', recordId: water.id, error: null };
  api.storeRecord('water', water);
  api.storeRecord('messages', buildMessage({ cards: [card as Schemas['MessageCard']] }));
  return renderApp(api);
}

async function sendRejectedMessage(
  status: number,
  code: Schemas['ErrorCode'],
  account = buildAccount(),
) {
  const api = new InMemoryApi(account);
  const handleChat = jest.fn(() => buildErrorResponse(status, code));
  api.setRoute('POST /chat', handleChat);
  await renderApp(api);
  await fillField(COMPOSER_LABEL, 'an apple');
  await pressControl('Send');
  return handleChat;
}

test('Confirm turns a draft into a saved entry', async () => {
  const { api } = await renderChatWithCard(buildWater({ isDraft: true }));

  await pressControl('Confirm');

  expect(api.listRecords('water')).toMatchObject([{ isDraft: false }]);
});

test('Undo can be reversed', async () => {
  const { api } = await renderChatWithCard(buildWater());

  await pressControl('Undo');
  await pressControl('Restore');

  expect(api.listRecords('water')).toHaveLength(1);
});

test('declining consent sends nothing and keeps the text', async () => {
  const handleChat = await sendRejectedMessage(
    403,
    'consent_required',
    buildAccount({ hasAiConsent: false }),
  );

  await pressControl('Not now');
  await advanceTime(1000);

  expect(handleChat).not.toHaveBeenCalled();
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('an apple');
});

test('a model outage is named, with a form as the alternative', async () => {
  await sendRejectedMessage(503, 'model_unavailable');

  expect(screen.getByText(/AI is unavailable right now/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use a form' })).toBeOnTheScreen();
});

test.each(['Cancel', 'Use a form'])(
  '%s returns a delayed message to the composer',
  async (label) => {
    await sendRejectedMessage(503, 'model_unavailable');

    await pressControl(label);

    expect(screen.getByDisplayValue('an apple', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);

test("a crisis reply's button calls the helpline", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const api = new InMemoryApi(buildAccount());
  const text = 'You can talk to someone:\n\nSamaritans: 116 123';
  api.storeRecord('messages', buildMessage({ text, actions: ['contact_helpline'] }));
  await renderApp(api);

  await pressControl('Call 116 123');

  expect(openUrl).toHaveBeenCalledWith('tel:116123');
});

test('a message that is rejected at the limit is not retried by itself', async () => {
  const handleChat = await sendRejectedMessage(429, 'ai_limit_reached');

  await advanceTime(10_000);

  expect(handleChat).toHaveBeenCalledTimes(1);
});

test('Edit returns a failed message to the composer', async () => {
  await sendRejectedMessage(502, 'model_answer_invalid');

  await pressControl('Edit');

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('an apple');
});

test("yesterday's exhausted allowance is not shown today", async () => {
  const aiUsage = { date: '2027-01-09', limit: 15, remaining: 0 };

  await renderApp(new InMemoryApi(buildAccount({ aiUsage })));

  expect(screen.getByText('15 messages left today')).toBeOnTheScreen();
});
