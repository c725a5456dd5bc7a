import { test } from '../support/fixtures';

test('quick add and its forms @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('Stats');
  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.workouts')).click();
  await phone.getSheet().getByRole('radio').first().click();
  await page.getByRole('textbox', { name: t('entries.fields.distance') }).fill('2,5');
  await phone.captureScreen('form-workout');

  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('toast-undo');

  await phone.openQuickAdd();
  await phone.captureScreen('quick-add');

  await phone.getButton(t('entries.types.weights')).click();
  await page.getByRole('textbox', { name: t('entries.fields.weight') }).fill('650');
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('form-weight-error');

  await phone.getButton(t('common.close')).click({ position: { x: 10, y: 10 } });
  await phone.captureScreen('dialog-discard');
});
