import { expect, test } from '../support/fixtures';

test('Undo on a card removes only that entry from Stats', async ({ phone }) => {
  await phone.signIn();
  await phone.sendMessage('two glasses of water and a 30-minute run');

  await phone.getButton('Undo', phone.getCard('Water')).click();
  await phone.openTab('Stats');

  await expect(phone.getEntryRows()).toHaveText([/Running/]);
});
