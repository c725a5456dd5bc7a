import { expect, test } from '../support/fixtures';

test('scrolling the results loads the next page', async ({ phone, page }) => {
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Stats');
  await phone.getButton('Search').click();
  await expect(page.getByLabel('Search your entries')).toBeFocused();
  await page.keyboard.type('CHICKEN');
  const results = phone.getButton(/, (Jan|Dec|Nov) \d/);

  // The device's copy ends in December.
  await expect(async () => {
    await results.last().scrollIntoViewIfNeeded();
    expect(await results.last().textContent()).toContain('Nov');
  }).toPass({ intervals: [100] });
});

test('a result opens its form', async ({ phone, page }) => {
  await phone.signIn({ hasHistory: true });
  await phone.openTab('Stats');
  await phone.getButton('Search').click();
  await page.getByLabel('Search your entries').fill('bibim');

  await phone
    .getButton(/Bibimbap.*Lunch/)
    .first()
    .click();

  await expect(phone.getSheet()).toContainText('Bibimbap');
});
