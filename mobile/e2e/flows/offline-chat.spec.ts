import { expect, test } from '../support/fixtures';

test('a message written offline survives a restart and is counted once', async ({
  phone,
  page,
}) => {
  await phone.signIn();
  await page.route(`${phone.apiUrl}/chat`, (route) => route.abort());
  await phone.submitMessage('two glasses of water');
  await expect(page.getByText('Will send when online')).toBeVisible();

  await phone.launchApp();
  await expect(page.getByText('Will send when online')).toBeVisible();
  await page.unrouteAll();

  await expect(phone.getCard('Water')).toHaveCount(1);
  await expect(phone.getRemainingMessages(14)).toBeVisible();
});
