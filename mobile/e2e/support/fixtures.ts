import { test as base, expect, type Page } from '@playwright/test';

import { startApiProcess } from './apiProcess';
import { Phone } from './Phone';

/** Every test starts on a Sunday at 12:40 in New York. */
export const START_TIME = '2027-01-10T17:40:00.000Z';

/** Console output that does not come from Haru's own code. */
const THIRD_PARTY_MESSAGES = [
  // Chromium reports each refused or failed request.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // Libraries pass props that react-native-web has deprecated.
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  // The bottom sheet's browser-only code logs this as a sheet unmounts.
  /^could not find scrollable ref/,
];

async function preparePhone(page: Page, apiUrl: string, problems: string[]): Promise<Phone> {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const isThirdParty = THIRD_PARTY_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (isProblem && !isThirdParty) problems.push(message.text());
  });
  // Without Metro's sockets, an edit to the source does not reload the page in mid-test.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.addInitScript((url) => (globalThis.haruApiUrl = url), apiUrl);
  const fontScale = test.info().project.metadata.fontScale as number | undefined;
  await page.addInitScript((scale) => (globalThis.haruFontScale = scale), fontScale);
  return new Phone(page, apiUrl);
}

interface TestFixtures {
  consoleProblems: string[];
  phone: Phone;
  /** Another device, with storage of its own. */
  secondPhone: Phone;
}

export const test = base.extend<TestFixtures, { apiUrl: string }>({
  // Each worker has its own API, because a test can move the API's clock.
  apiUrl: [
    async ({}, provide) => {
      const api = await startApiProcess();
      await provide(api.url);
      await api.stop();
    },
    { scope: 'worker' },
  ],

  consoleProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'errors and warnings in the console').toEqual([]);
  },

  phone: async ({ page, apiUrl, consoleProblems }, provide) => {
    const phone = await preparePhone(page, apiUrl, consoleProblems);
    await phone.devApi.setClock(START_TIME);
    await provide(phone);
  },

  secondPhone: async ({ browser, apiUrl, consoleProblems }, provide) => {
    const context = await browser.newContext();
    await provide(await preparePhone(await context.newPage(), apiUrl, consoleProblems));
    await context.close();
  },
});

export { expect };
