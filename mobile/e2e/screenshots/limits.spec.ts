import { test } from '../support/fixtures';

test('a workout that is unknown or too long', async ({ phone, page }) => {
  const { t } = phone;
  const getField = (name: string) => page.getByRole('textbox', { name });
  await phone.signIn();
  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.workouts')).click();
  await getField(t('entries.fields.activity')).fill('Quidditch');
  await getField(t('entries.fields.distance')).fill('5');
  await phone.captureScreen('workout-general-estimate');

  await getField(t('entries.fields.activity')).fill('Morning walk');
  await getField(t('entries.fields.distance')).fill('400');
  await phone.getSaveButton().click();
  await phone.captureScreen('workout-too-far');
});

test('a calorie target below the minimum', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('Profile');
  await phone.getTile(t('profileTab.targets')).click();
  await phone.getButton(new RegExp(t('targets.calorieTarget'))).click();
  await page.getByRole('textbox', { name: t('targets.calorieTarget') }).fill('800');
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('target-caution');
});
