import { expect, test } from '../support/fixtures';

// Each step inside a `test.step` is one tap.
for (const tab of ['Chat', 'Stats', 'Habits', 'Profile'] as const) {
  test(`common entries take at most 3 taps from ${tab}`, async ({ phone, page }) => {
    const toast = page.getByRole('alert');
    await phone.signIn({ tier: 'promax', hasHistory: true });
    await page.getByRole('group').first().waitFor();
    await phone.openTab(tab);

    await test.step('water takes 2 taps', async () => {
      await phone.openQuickAdd();
      await phone.getButton('+1 glass', phone.getSheet()).click();
    });
    await expect(toast).toContainText('One glass added');

    await test.step('log again takes 2 taps', async () => {
      await phone.openQuickAdd();
      await phone
        .getButton(/^Log .+ again$/)
        .first()
        .click();
    });
    await expect(toast).toContainText('Logged: ');

    await test.step('weight takes 3 taps', async () => {
      await phone.openQuickAdd();
      await phone.getButton('Weight', phone.getSheet()).click();
      await phone.getButton('Save').click();
    });
    await expect(toast).toContainText(/Logged: [\d.]+\skg/);
  });
}
