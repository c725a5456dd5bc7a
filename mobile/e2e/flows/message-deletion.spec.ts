import { expect, test } from '../support/fixtures';

const MESSAGE = 'two glasses of water';

test('a message deleted offline is erased on the server, and its entry stays', async ({
  phone,
  page,
}) => {
  const api = await phone.signIn();
  const readRecords = async () => (await api.GET('/sync')).data?.records;
  await phone.sendMessage(MESSAGE);
  await phone.getButton('Undo').waitFor();
  await phone.setOffline(true);

  await page.getByText(MESSAGE).click({ delay: 700 });
  await phone.getButton(/^Delete /).click();
  await phone.getButton('Delete').click();
  await expect(page.getByText(MESSAGE, { exact: true })).toBeHidden();
  await phone.setOffline(false);

  await expect.poll(async () => JSON.stringify(await readRecords())).not.toContain(MESSAGE);
  expect((await readRecords())?.water).toMatchObject([{ glasses: 2, deletedAt: null }]);
});
