import type { FakeBilling } from '@dev/fakes/billing';

import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function setStoreBehavior(phone: Phone, behavior: FakeBilling['behavior']) {
  await phone.page.evaluate((value) => (haruServices.billing.behavior = value), behavior);
}

async function startTrial(phone: Phone, storeBehavior: FakeBilling['behavior']) {
  await setStoreBehavior(phone, storeBehavior);
  await phone.getButton(phone.t('paywall.startTrial', { count: 3 })).click();
}

test('paywall @main', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openPaywall();
  await page.getByText('$9.99', { exact: true }).waitFor();
  await phone.captureScreen('paywall');

  await page.getByRole('radio').nth(1).click();
  await phone.captureScreen('paywall-pro');
  await page.getByRole('radio').first().click();

  await startTrial(phone, 'refuse');
  await phone.captureScreen('paywall-refused');

  await startTrial(phone, 'pending');
  await phone.captureScreen('paywall-pending');

  await page.evaluate(() => haruServices.billing.chargeNextPeriod());
  await phone.getButton(phone.t('paywall.manage')).waitFor();
  await phone.captureScreen('paywall-subscribed');

  await setStoreBehavior(phone, 'grant');
  await page.getByRole('radio').nth(1).click();
  await phone.getButton(phone.t('paywall.switchTo', { tier: 'Pro' })).click();
  await phone.captureScreen('paywall-downgrade');
});

test('paywall failures', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await setStoreBehavior(phone, 'timeout');
  await phone.openPaywall();
  await phone.captureScreen('paywall-loading');

  await page.getByText(t('paywall.pricesFailedTitle')).waitFor();
  await phone.captureScreen('paywall-no-prices');

  await setStoreBehavior(phone, 'grant');
  await phone.getButton(t('common.retry')).click();
  await startTrial(phone, 'cancel');
  await phone.captureScreen('paywall-cancelled');

  await phone.setOffline(true);
  await startTrial(phone, 'grant');
  await phone.captureScreen('paywall-undelivered');
});
