import { countActions } from '../support/countActions';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone, page }) => {
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await page.getByRole('group').first().waitFor();
});

for (const tab of ['Chat', 'Stats', 'Habits', 'Profile'] as const) {
  test(`a glass of water takes 2 actions from ${tab}`, async ({ phone, page }) => {
    await phone.openTab(tab);

    const actionCount = await countActions(page, async () => {
      await phone.openQuickAdd();
      await phone.getButton('+1 glass', phone.getSheet()).click();
      await expect(page.getByRole('alert')).toContainText('One glass added');
    });

    expect(actionCount).toBe(2);
  });
}

test('logging an earlier entry again takes 2 actions', async ({ phone, page }) => {
  const actionCount = await countActions(page, async () => {
    await phone.openQuickAdd();
    await phone
      .getButton(/^Log .+ again$/)
      .first()
      .click();
    await expect(page.getByRole('alert')).toContainText('Logged: ');
  });

  expect(actionCount).toBe(2);
});

test('an unchanged weight takes 3 actions', async ({ phone, page }) => {
  const actionCount = await countActions(page, async () => {
    await phone.openQuickAdd();
    await phone.getButton('Weight', phone.getSheet()).click();
    await phone.getButton('Save').click();
    await expect(page.getByRole('alert')).toContainText(/Logged: [\d.]+\skg/);
  });

  expect(actionCount).toBe(3);
});
