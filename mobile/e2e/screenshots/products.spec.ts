import type { Route } from '@playwright/test';

import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { takeCameraPhoto } from '../support/photo';
import { GRANOLA_BARCODE, openScanner, scanBarcode, UNKNOWN_BARCODE } from '../support/products';

const BASIC_AI_LIMIT = 15;

function getField({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function openLabelCamera(phone: Phone): Promise<void> {
  await openScanner(phone);
  await scanBarcode(phone, UNKNOWN_BARCODE);
  await phone.getButton(phone.t('products.label.read')).click();
}

test('the scanner @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await openScanner(phone);
  await phone.captureScreen('product-scanner');

  await getField(phone, t('products.barcode')).fill('2000000000023');
  await phone.getButton(t('products.lookUp')).click();
  await phone.captureScreen('product-wrong-digit');

  await phone.setOffline(true);
  await scanBarcode(phone, GRANOLA_BARCODE);
  await phone.captureScreen('product-offline');

  await phone.setOffline(false);
  await phone.getButton(t('products.lookUp')).click();
  await phone.captureScreen('product-found');

  await phone.getButton(t('foods.addFood')).click();
  await getField(phone, t('foods.searchPlaceholder')).fill('greek yogurt');
  await phone.page.getByText(t('products.credit')).scrollIntoViewIfNeeded();
  await phone.captureScreen('product-search');
});

test('an unknown code and its label @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await openScanner(phone);
  await scanBarcode(phone, UNKNOWN_BARCODE);
  await phone.captureScreen('product-unknown');

  await phone.getButton(t('products.label.read')).click();
  await phone.captureScreen('label-camera');

  const pendingRoute = new Promise<Route>(
    (resolve) => void page.route('**/label-readings', resolve, { times: 1 }),
  );
  await takeCameraPhoto(phone);
  await phone.captureScreen('label-reading');

  await (await pendingRoute).abort();
  await phone.captureScreen('label-failed');

  await phone.getButton(t('common.retry')).click();
  await page.getByText(t('products.label.done')).waitFor();
  await phone.captureScreen('label-read');
});

test('a denied camera', async ({ phone, page }) => {
  await phone.signIn();
  await page.evaluate(() => {
    Object.assign(haruServices.photos.cameraPermission, { promptAnswer: 'denied' });
  });
  await openScanner(phone);
  await phone.captureScreen('product-camera-denied');
});

test('a label without consent', async ({ phone }) => {
  await phone.signIn({ hasAiConsent: false });
  await openLabelCamera(phone);
  await phone.captureScreen('label-consent');
});

test('a label at the daily limit', async ({ phone }) => {
  await phone.signIn();
  for (let count = 0; count < BASIC_AI_LIMIT; count++) await phone.sendMessage('Hi');
  await openLabelCamera(phone);
  await phone.captureScreen('label-limit');
});
