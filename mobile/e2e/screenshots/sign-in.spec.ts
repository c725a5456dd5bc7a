import { test } from '../support/fixtures';

test('sign-in @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launchApp();
  await phone.captureScreen('welcome');

  await phone.getButton(t('welcome.continueWithEmail')).click();
  await page.getByRole('textbox', { name: t('welcome.email') }).fill(phone.email);
  await phone.captureScreen('sign-in-email');

  await phone.getButton(t('welcome.sendCode')).click();
  await page.getByRole('textbox', { name: t('welcome.code') }).fill('000000');
  await page.getByText(t('errors.sign_in_code_invalid')).waitFor();
  await phone.captureScreen('sign-in-wrong-code');
});
