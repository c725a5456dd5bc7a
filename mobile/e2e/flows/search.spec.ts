import { expect, test } from '../support/fixtures';

test('an entry beyond the first page opens and can be logged again', async ({ phone, page }) => {
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Stats');
  await phone.getButton('Search').click();
  await expect(page.getByLabel('Search your entries')).toBeFocused();
  const nextPage = page.waitForResponse(/entries\/search.*cursor=/);
  await page.keyboard.type('CHICKEN');
  const rows = phone.getButton(/^Chicken/);
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('heading', { name: /Oct/ }).first()).toBeAttached({ timeout: 300 });
  }).toPass();
  await nextPage;

  await phone
    .getButton(/^Log Chicken.* again/)
    .last()
    .click();
  await expect(page.getByRole('img', { name: /Chicken/ })).toBeAttached();
  await rows.last().click();
  await expect(phone.getSheet()).toContainText('Chicken');
});
