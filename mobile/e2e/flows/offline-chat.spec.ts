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

test('a message that is cancelled in flight and sent again is logged once', async ({
  phone,
  page,
}) => {
  await phone.signIn();
  await page.route(`${phone.apiUrl}/sync*`, (route) => route.abort());
  await page.route(`${phone.apiUrl}/chat`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await phone.submitMessage('two glasses of water');
  await phone.getButton('Cancel').click();
  await page.unrouteAll({ behavior: 'wait' });

  await phone.sendMessage('two glasses of water');

  await expect(phone.getCard('Water')).toHaveCount(1);
  await expect(page.getByText('14 messages left today')).toBeVisible();
});
