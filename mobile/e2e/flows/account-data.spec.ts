import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

import { expect, test } from '../support/fixtures';

test("a Basic user's export holds meals from beyond the history window", async ({
  phone,
  page,
}) => {
  await phone.signIn({ tier: 'basic', hasHistory: true });
  await phone.openTab('Profile');
  await phone.getButton('Settings').click();
  await phone.getButton(/Export your data/).click();

  const download = page.waitForEvent('download');
  await phone.getButton('Create export').click();

  const zip = await JSZip.loadAsync(await readFile(await (await download).path()));
  const csv = await zip.file('csv/mealEntries.csv')?.async('string');
  const meals = Papa.parse<{ localDate: string }>(csv ?? '', { header: true }).data;
  expect(new Set(meals.map((meal) => meal.localDate)).size).toBeGreaterThan(80);
});

test('deleting the account signs out every device', async ({ phone, secondPhone }) => {
  await phone.signIn();
  await secondPhone.signIn({ email: phone.email });
  await phone.openTab('Profile');
  await phone.getButton('Settings').click();

  await phone.getButton('Delete account').click();
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();

  for (const device of [phone, secondPhone]) {
    await expect(device.getButton(device.t('welcome.continueWithEmail'))).toBeVisible();
  }
});
