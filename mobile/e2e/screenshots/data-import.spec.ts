import type { Route } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { buildSampleExport, chooseFile, IMPORT_TIMEOUT, openDataImport } from '../support/imports';
import type { Phone } from '../support/Phone';

const AMBIGUOUS_WEIGHTS = [
  'Date,Weight',
  '1/2/2026,154.0',
  '1/3/2026,153.6',
  '1/4/2026,1530',
  'soon,152',
];

async function captureWhenShown(phone: Phone, text: string, name: string): Promise<void> {
  await expect(phone.page.getByText(text, { exact: true })).toBeVisible(IMPORT_TIMEOUT);
  await phone.captureScreen(name);
}

test('importing a file @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'basic' });
  await openDataImport(phone);
  await phone.captureScreen('import');
  await chooseFile(phone, 'File-Export.zip', buildSampleExport('myfitnesspal'));
  await captureWhenShown(phone, t('dataImport.previewTitle'), 'import-preview');

  const pausedUpload = new Promise<Route>((resolve) =>
    page.route('**/imports', resolve, { times: 1 }),
  );
  await phone.getButton(/3[,.]?755/).click();
  await captureWhenShown(phone, t('dataImport.stages.records'), 'import-progress');
  await (await pausedUpload).continue();
  await captureWhenShown(phone, t('dataImport.doneTitle'), 'import-result');

  await phone.getButton(t('common.done')).click();
  await captureWhenShown(phone, t('dataImport.past.title'), 'import-past');
  await phone.getButton(t('common.undo')).click();
  await phone.captureScreen('import-undo');
});

test('the questions and the skipped rows of a file', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'promax' });
  await openDataImport(phone);
  await chooseFile(phone, 'Measurement-Summary.csv', AMBIGUOUS_WEIGHTS.join('\n'));

  for (const answer of ['mdy', 'lb'] as const) {
    await page
      .getByRole('radio', { name: t(`dataImport.answers.${answer}`) })
      .click(IMPORT_TIMEOUT);
    await phone.captureScreen(`import-question-${answer}`);
    await phone.getButton(t('common.continue')).click();
  }
  await captureWhenShown(phone, t('dataImport.skipped.title'), 'import-skipped');
  await phone.getButton(new RegExp(t('dataImport.skipped.reasons.invalid_date'))).click();
  await phone.captureScreen('import-skipped-rows');
});

test('an unknown file, and the instructions for an app', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await openDataImport(phone);
  await chooseFile(phone, 'shopping-list.csv', 'item,count\nrice,1');
  await captureWhenShown(phone, t('dataImport.rejectedTitle'), 'import-rejected');

  await phone.getButton(t('dataImport.showSources')).click();
  await phone.getButton(/Clue/).click();
  await phone.captureScreen('import-instructions');
});
