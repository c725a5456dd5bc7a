import { test } from '../support/fixtures';

test('quick add and its forms @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.workouts')).click();
  await phone.captureScreen('form-workout-empty');

  // The first two radio buttons choose between cardio and strength.
  await phone.getSheet().getByRole('radio').nth(2).click();
  await page.getByRole('textbox', { name: t('entries.fields.distance') }).fill('2,5');
  await phone.captureScreen('form-workout');

  await phone.getSaveButton().click();
  await phone.captureScreen('toast-undo');

  await phone.openQuickAdd();
  await phone.getTile(t('entries.types.water')).click();
  await phone.captureScreen('form-water');

  await phone.getButton(t('common.save')).click();
  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.weights')).click();
  await page.getByRole('textbox', { name: t('entries.fields.weight') }).fill('650');
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('form-weight-error');

  await phone.getButton(t('common.close')).click({ position: { x: 10, y: 10 } });
  await phone.captureScreen('dialog-discard');
});

test('imperial units', async ({ phone }) => {
  await phone.signIn({ units: 'imperial' });
  await phone.sendMessage('Weighed in at 150 lb today');
  await phone.sendMessage('Cycled 10 miles');
  await phone.captureScreen('chat-imperial');

  await phone.getCard('Weight').getByRole('button').click();
  await phone.getButton('Edit', phone.getCard('Weight')).click();
  await phone.captureScreen('form-weight-imperial');
});
