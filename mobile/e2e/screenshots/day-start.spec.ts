import { openDayStartSheet } from '../support/dayStart';
import { test } from '../support/fixtures';

test('the day start and a form after midnight @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await openDayStartSheet(phone);
  await phone.getSheet().getByRole('radio').nth(4).click();
  await phone.captureScreen('day-start');

  await phone.getButton(t('common.save')).click();
  await phone.getSheet().waitFor({ state: 'detached' });
  await phone.launchApp();
  await phone.setTime('2027-01-11T06:00:00Z');
  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.weights')).click();
  await phone.getButton(new RegExp(`^${t('common.today')} `), phone.getSheet()).click();
  await phone.captureScreen('weight-form-after-midnight');
});
