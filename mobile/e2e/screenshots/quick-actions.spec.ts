import { test } from '../support/fixtures';

test('quick actions', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();

  await page.evaluate(() => haruServices.quickActions.requestAction('water'));
  await page.getByText(t('quickAdd.glassAdded')).waitFor();
  await phone.captureScreen('quick-action-water');

  await page.evaluate(() => haruServices.quickActions.requestAction('barcode'));
  await page.getByRole('heading', { name: t('products.scan') }).waitFor();
  await phone.captureScreen('quick-action-barcode');
});

test('a quick action of an untracked area', async ({ phone, page }) => {
  const api = await phone.signIn();
  await api.PATCH('/account', { body: { mealTracking: false } });
  await phone.launchApp();
  await phone.getButton(phone.t('quickAdd.title')).waitFor();

  await page.evaluate(() => haruServices.quickActions.requestAction('photo'));
  await page.getByText(phone.t('quickActions.untracked.meals')).waitFor();
  await phone.captureScreen('quick-action-untracked');
});
