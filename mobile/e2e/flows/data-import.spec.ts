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

async function undoImports(phone: Phone, importCount: number): Promise<void> {
  for (let remainingCount = importCount - 1; remainingCount >= 0; remainingCount--) {
    await phone.getButton('Undo').first().click();
    await phone.getButton('Undo import').click();
    await expect(phone.getButton('Undo')).toHaveCount(remainingCount);
  }
}

async function searchEntries(phone: Phone, query: string): Promise<void> {
  await phone.openTab('Stats');
  await phone.getButton('Search').click();
  await phone.page.getByLabel('Search your entries').fill(query);
}

async function openWholeWeightTrend(phone: Phone): Promise<void> {
  await phone.openTab('Stats');
  await phone
    .getButton(/^Weight (\d|No data)/)
    .first()
    .click();
  await phone.page.getByRole('radio', { name: 'All' }).click();
}

test('two years of MyFitnessPal and Strong history are imported, used and undone', async ({
  phone,
  page,
}) => {
  test.slow();
  await phone.signIn({ tier: 'promax' });

  await test.step('import', async () => {
    await openDataImport(phone);
    await importFile(phone, 'myfitnesspal.zip', buildSampleExport('myfitnesspal'));
    await importFile(phone, 'strong.csv', buildSampleExport('strong'));
    await phone.getButton('Back').click();
  });

  await test.step('search', async () => {
    await searchEntries(phone, 'squat');
    await expect(phone.getButton(/Nov 27/)).toBeAttached();
    await phone.getButton('Back').click();
  });

  await test.step('chart', async () => {
    await openWholeWeightTrend(phone);
    await expect(phone.getCard('Weight')).toContainText(/↓ [\d.]+ kg since Jan.*2025/);
    await phone.getButton('Back').click();
  });

  await test.step('ask in chat', async () => {
    await phone.openTab('Chat');
    const query = { action: 'query', metric: 'workouts', range: '2025-03' };
    await phone.arrangeExchange('How often did I train in March 2025?', query);
    await expect(page.getByText(/^18( workouts)?$/).first()).toBeVisible();
  });

  await test.step('undo', async () => {
    await openDataImport(phone);
    await undoImports(phone, 2);
    await phone.getButton('Back').click();
    await openWholeWeightTrend(phone);
    await expect(page.getByRole('slider')).toBeHidden();
    await phone.getButton('Back').click();
    await searchEntries(phone, 'squat');
    await expect(page.getByText('Nothing for “squat”')).toBeVisible();
  });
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
