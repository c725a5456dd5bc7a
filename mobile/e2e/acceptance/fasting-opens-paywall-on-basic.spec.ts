import { expect, test } from '../support/fixtures';

test('a Basic user who taps Fasting gets the paywall', async ({ phone, page }) => {
  await phone.signIn({ tier: 'basic' });
  await phone.openQuickAdd();

  await phone.getButton('Fasting', phone.getSheet()).click();

  await expect(page.getByRole('heading', { name: phone.t('paywall.headline') })).toBeVisible();
});
