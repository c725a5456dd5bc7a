import { countActions } from '../support/countActions';
import { expect, test } from '../support/fixtures';

test('a six-month weight trend is 3 taps away', async ({ phone, page }) => {
  await phone.signIn({ tier: 'promax', hasHistory: true });

  const actionCount = await countActions(page, async () => {
    await phone.openTab('Stats');
    await phone
      .getButton(/^Weight (\d|No data)/)
      .first()
      .click();
    await page.getByRole('radio', { name: '6M' }).click();
  });

  await expect(phone.getCard('Weight')).toContainText(/↓ [\d.]+ kg since Sep/);
  await expect(phone.getCard('Weight')).toContainText('at this pace');
  expect(actionCount).toBe(3);
});

test("a touch on a trend's chart shows a day's value", async ({ phone, page }) => {
  await phone.signIn({ hasHistory: true });
  await phone.openTab('Stats');
  await phone
    .getButton(/^Water \d/)
    .first()
    .click();

  await page.getByRole('slider', { name: 'Water chart' }).click({ position: { x: 1, y: 50 } });

  await expect(phone.getCard('Water')).toContainText(/Sat, Dec 12 · \d+ glasses/);
});

test("Undo leaves Stats' date arrows uncovered", async ({ phone, page }) => {
  await phone.signIn();
  await phone.openTab('Stats');
  await phone.openQuickAdd();
  await phone.getButton('Weight', phone.getSheet()).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('67');
  await phone.getButton('Save').click();
  await phone.getButton('Undo').waitFor();

  await phone.getButton('Previous day').click();

  await expect(phone.getButton('Undo')).toBeVisible();
});
