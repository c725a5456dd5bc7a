import type { ApiClient } from '@/api/client';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const AFTER_TRIAL = '2027-01-13T18:00:00.000Z';

async function startTrial(phone: Phone): Promise<ApiClient> {
  const api = await phone.signIn({ tier: 'basic' });
  await phone.openPaywall();
  await phone.getButton('Start 3-day free trial').click();
  await expect(phone.page.getByText('Free trial until January 13', { exact: true })).toBeVisible();
  await phone.getButton('Continue').click();
  await phone.getButton('Back').click();
  await phone.openTab('Chat');
  return api;
}

test('a trial raises the AI limit', async ({ phone }) => {
  await startTrial(phone);

  await expect(phone.getRemainingMessages(200)).toBeVisible();
});

test('an expired trial returns to Basic', async ({ phone }) => {
  const api = await startTrial(phone);

  await phone.setTime(AFTER_TRIAL);

  await expect(phone.getRemainingMessages(15)).toBeVisible();
  expect((await api.GET('/account')).data?.entitlement.tier).toBe('basic');
});

test('entries made during a trial stay after it expires', async ({ phone }) => {
  const api = await startTrial(phone);
  await phone.sendMessage('two glasses of water');

  await phone.setTime(AFTER_TRIAL);

  await expect(phone.getCard('Water')).toBeVisible();
  expect((await api.GET('/sync')).data?.records.water).toMatchObject([{ glasses: 2 }]);
});

test('a purchase made while the server is unreachable is delivered after a restart', async ({
  phone,
  page,
}) => {
  await phone.signIn({ tier: 'basic' });
  await page.route('**/billing/purchases', (route) => route.abort());
  await phone.openPaywall();
  await phone.getButton('Start 3-day free trial').click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await page.goto('about:blank');

  await page.unroute('**/billing/purchases');
  await phone.launchApp();

  await expect(phone.getRemainingMessages(200)).toBeVisible();
});

test('a trial that expires offline returns to Basic', async ({ phone }) => {
  await startTrial(phone);
  await phone.setOffline(true);

  await phone.setTime(AFTER_TRIAL);

  await expect(phone.getRemainingMessages(15)).toBeVisible();
});

test('a scheduled downgrade is still shown after a restart', async ({ phone, page }) => {
  await phone.signIn({ tier: 'basic' });
  await phone.openPaywall();
  await phone.getButton('Start 3-day free trial').click();
  await page.getByRole('radio', { name: /60 AI messages/ }).click();
  await phone.getButton('Switch to Pro').click();
  await page.getByText('Your change is scheduled').waitFor();

  await phone.launchApp();
  await phone.openTab('Profile');
  await phone.getButton('Settings').click();

  await expect(page.getByText('Changes to Pro on January 13')).toBeVisible();
});

test('a pending payment is still shown after a restart', async ({ phone, page }) => {
  await phone.signIn({ tier: 'basic' });
  await phone.openPaywall();
  await page.evaluate(() => (haruServices.billing.behavior = 'pending'));
  await phone.getButton('Start 3-day free trial').click();
  await page.getByText('Waiting for the store', { exact: true }).waitFor();

  await phone.launchApp();
  await phone.openTab('Profile');
  await phone.getButton('Settings').click();
  await phone.getButton(/Waiting for the store/).click();

  await expect(
    page.getByText('Your plan starts as soon as the payment is approved.'),
  ).toBeVisible();
});
