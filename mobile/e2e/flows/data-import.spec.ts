import { readFile } from 'node:fs/promises';

import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';
import { buildSampleExport, chooseFile, IMPORT_TIMEOUT, openDataImport } from '../support/imports';
import type { Phone } from '../support/Phone';
import { attachCameraPhoto } from '../support/photo';

async function importFile(phone: Phone, name: string, content: Buffer): Promise<void> {
  await chooseFile(phone, name, content);
  await phone.getButton(/^Import [\d,]+ records$/).click(IMPORT_TIMEOUT);
  await phone.getButton('Done').click(IMPORT_TIMEOUT);
}

test('two years of MyFitnessPal and Strong history are imported and undone', async ({
  phone,
  page,
}) => {
  const api = await phone.signIn({ tier: 'promax' });
  const readOldDay = () =>
    readData(api.GET('/entries', { params: { query: { date: '2025-03-03' } } }));
  await openDataImport(phone);

  await importFile(phone, 'myfitnesspal.zip', buildSampleExport('myfitnesspal'));
  await importFile(phone, 'strong.csv', buildSampleExport('strong'));

  const oldDay = await readOldDay();
  expect([oldDay.meals.length, oldDay.weights.length, oldDay.workouts.length]).toEqual([4, 1, 1]);

  for (const remainingCount of [1, 0]) {
    await phone.getButton('Undo').first().click();
    await phone.getButton('Undo import').click();
    await expect(phone.getButton('Undo')).toHaveCount(remainingCount);
  }
  await expect(page.getByText('Import undone')).toBeVisible();
  expect(await readOldDay()).toMatchObject({ meals: [], weights: [], workouts: [] });
});

test("Haru's export brings a conversation and its photo to another account", async ({
  phone,
  page,
  secondPhone,
}) => {
  await phone.signIn();
  await attachCameraPhoto(phone);
  await phone.sendMessage('My lunch');
  await phone.openTab('Profile');
  await phone.getButton('Settings').click();
  await phone.getButton(/Export your data/).click();
  const download = page.waitForEvent('download');
  await phone.getButton('Create export').click();
  const archive = await readFile(await (await download).path());
  const api = await secondPhone.signIn();
  await openDataImport(secondPhone);

  await importFile(secondPhone, 'haru.zip', archive);

  await secondPhone.getButton('Back').click();
  await secondPhone.openTab('Chat');
  await expect(secondPhone.page.getByText('My lunch', { exact: true }).first()).toBeVisible();
  expect((await readData(api.GET('/account/export'))).tables.photos).toHaveLength(1);
});
