import { expect, test } from '../support/fixtures';

test('Sign in with Apple reaches the account that has the same address', async ({
  phone,
  page,
}) => {
  await phone.devApi.createSession({ email: phone.email, tier: 'pro' });
  await phone.launchApp();
  await page.evaluate((email) => (haruServices.appleSignIn.email = email), phone.email);

  await phone.getButton('Sign in with Apple').click();

  await expect(phone.getRemainingMessages(60)).toBeVisible();
});
