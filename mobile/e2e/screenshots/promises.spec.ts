import { joinQuantities } from '@/domain/typography/lineBreaks';

import { expect, test } from '../support/fixtures';
import {
  createPromise,
  solveSum,
  typeSumAnswer,
  waitUntilAlarmsScheduled,
} from '../support/promises';

test('promises and a ringing mission @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Habits');
  await phone.getButton(t('habits.allPromises')).click();
  await phone.captureScreen('promises');

  await phone.getButton(new RegExp(joinQuantities(t('missions.names.math')))).click();
  await phone.getButton(t('common.edit')).click();
  await phone.captureScreen('promise-form');
  await phone.getButton(t('common.save')).click();

  await waitUntilAlarmsScheduled(phone);
  await phone.setTime('2027-01-11T07:02:10-05:00');
  await solveSum(phone);
  await typeSumAnswer(phone);
  await expect(phone.getCard('Notification')).toBeHidden();
  await phone.captureScreen('mission-math');

  await phone.getButton(t('missions.submit')).click();
  await solveSum(phone);
  await phone.captureScreen('mission-success');
});

test('the phrase and photo missions', async ({ phone, page }) => {
  const { t } = phone;
  const api = await phone.signIn({ tier: 'promax' });
  const longTitle =
    'Put the phone in the kitchen and read ten pages of a real book before going to sleep';
  await createPromise(api, { title: longTitle, time: '22:00', mission: 'phrase' });
  await createPromise(api, { title: 'Step outside', time: '15:00', mission: 'photo' });
  await phone.openTab('Habits');

  await page.getByRole('checkbox', { name: longTitle }).click();
  await page.getByRole('textbox', { name: t('missions.phrase.label') }).fill('I keep my');
  await phone.getButton(t('missions.submit')).click();
  await phone.captureScreen('mission-phrase');
  await phone.getButton(t('common.close')).click();

  await page.getByRole('checkbox', { name: 'Step outside' }).click();
  await phone.captureScreen('mission-photo');
  await phone.getButton(t('common.close')).click();

  await page.evaluate(() =>
    Object.assign(haruServices.photos.cameraPermission, { status: 'denied' }),
  );
  await page.getByRole('checkbox', { name: 'Step outside' }).click();
  await phone.captureScreen('mission-no-camera');
});

test('promises on Basic, and with notifications denied', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('Habits');
  await phone.getButton(t('promises.new')).click();
  await phone.getControl('radio', t('promises.form.once')).click();
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('promise-form-basic');

  await page.evaluate(() => (haruServices.push.permission.promptAnswer = 'denied'));
  await phone.setOffline(true);
  await page.getByRole('textbox', { name: t('promises.form.title') }).fill('Call Mum');
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('habits-denied-offline');

  await phone.openTab('Profile');
  await phone.getButton(t('settings.title')).click();
  await page.getByText(t('notifications.title'), { exact: true }).click();
  await phone.captureScreen('notification-settings');
});
