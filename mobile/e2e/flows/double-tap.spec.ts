import type { Locator, Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import { expect, test } from '../support/fixtures';

const TAP_INTERVAL_MS = 120;

/** Taps one point twice, whatever is there by the second tap. */
async function doubleTap(page: Page, control: Locator) {
  await control.hover();
  await page.mouse.down();
  // A finger does not wait for the app to render the first tap's result.
  const firstRelease = page.mouse.up();
  await setTimeout(TAP_INTERVAL_MS);
  await Promise.all([firstRelease, page.mouse.down(), page.mouse.up()]);
}

test('a double tap on Confirm does not reach Undo', async ({ phone, page }) => {
  await phone.signIn();
  await phone.sendMessage('maybe a 20 minute walk');

  await doubleTap(page, phone.getButton('Confirm'));

  await expect(phone.getButton('Undo')).toBeVisible();
});

test('a double tap on Send does not start dictation', async ({ phone, page }) => {
  await phone.signIn();
  await page.getByRole('textbox').fill('two glasses of water');

  await doubleTap(page, phone.getButton('Send'));

  await expect(phone.getCard('Water')).toBeVisible();
  await expect(phone.getButton('Dictate')).toBeVisible();
});
