import { expect, test } from '../support/fixtures';

test('a weight saved offline appears on a second device', async ({ phone, secondPhone }) => {
  await phone.signIn();
  await secondPhone.signIn({ email: phone.email });
  await phone.openTab('Stats');
  await secondPhone.openTab('Stats');

  await phone.setOffline(true);
  await phone.openQuickAdd();
  await phone.getButton('Weight').click();
  await phone.page.getByRole('textbox', { name: 'Weight' }).fill('65');
  await phone.getButton('Save').click();
  await expect(phone.getEntryRows()).toHaveAccessibleName(/Waiting to sync 65\.0 kg$/);
  await phone.setOffline(false);

  await expect(secondPhone.getEntryRows()).toHaveAccessibleName(/65\.0 kg$/);
});
