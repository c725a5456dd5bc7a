import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { test } from '../support/fixtures';

/** Answers the next message with `events`, and leaves the stream open. A route cannot do that. */
async function streamEvents(page: Page, events: Schemas['ChatEvent'][]): Promise<void> {
  const text = events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join('');
  await page.evaluate((bodyText) => {
    const originalFetch = window.fetch;
    window.fetch = async (request, init) => {
      if (!(request as Request).url.endsWith('/chat')) return originalFetch(request, init);
      const chunk = new TextEncoder().encode(bodyText);
      return new Response(new ReadableStream({ start: (stream) => stream.enqueue(chunk) }));
    };
  }, text);
}

async function failMessages(page: Page, status: number, code: Schemas['ErrorCode']): Promise<void> {
  const json = { code, message: code, parameters: {} };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/chat', (route) => route.fulfill({ status, json, headers }));
}

const CARD_EVENTS: Schemas['ChatEvent'][] = [
  { type: 'start' },
  { type: 'card', card: { collection: 'water', title: null } },
  { type: 'card', card: { collection: 'workouts', title: 'Running' } },
];

test('provisional cards', async ({ phone, page }) => {
  await phone.signIn();
  await streamEvents(page, CARD_EVENTS);
  await phone.submitMessage(phone.t('chat.examples.waterAndRun'));
  await phone.captureScreen('chat-streaming-cards');
});

test('a partly written reply', async ({ phone, page }) => {
  await phone.signIn();
  await streamEvents(page, [...CARD_EVENTS, { type: 'text', text: 'A strong start, and a' }]);
  await phone.submitMessage(phone.t('chat.examples.waterAndRun'));
  await phone.captureScreen('chat-streaming-reply');
});

test('a rejected message and a busy model', async ({ phone, page }) => {
  await phone.signIn();
  await failMessages(page, 502, 'model_request_rejected');
  await phone.submitMessage(phone.t('chat.examples.meal'));
  await phone.getButton(phone.t('common.discard')).waitFor();
  await failMessages(page, 503, 'model_busy');
  await phone.submitMessage(phone.t('chat.examples.waterAndRun'));
  await phone.captureScreen('chat-model-busy');
});

test('a crisis message offline', async ({ phone }) => {
  await phone.signIn();
  await phone.setOffline(true);
  await phone.submitMessage(phone.t('chat.examples.meal'));
  await phone.submitMessage('I want to die');
  await phone.captureScreen('chat-crisis-offline');
});

test('a message that was rejected at the limit, with uses again', async ({ phone, page }) => {
  await phone.signIn();
  await failMessages(page, 429, 'ai_limit_reached');
  await phone.submitMessage(phone.t('chat.examples.meal'));
  await phone.getButton(phone.t('outbox.sendNow')).waitFor();
  await page.unrouteAll();
  await phone.sendMessage(phone.t('chat.examples.waterAndRun'));
  await phone.captureScreen('chat-ready-to-send');
});
