import { addMinutes } from 'date-fns/addMinutes';

import { readData } from '@/api/client';

import { expect, START_TIME, test } from '../support/fixtures';

test('a phone whose clock is over an hour ahead can log', async ({ phone, page }) => {
  const api = await phone.signIn();
  const renewal = page.waitForResponse(`${phone.apiUrl}/auth/refresh`);
  await page.evaluate((now) => {
    haruServices.clock.setTime(now);
    document.dispatchEvent(new Event('visibilitychange'));
  }, addMinutes(START_TIME, 62).toISOString());
  await renewal;

  await phone.openQuickAdd();
  await phone.getButton(phone.t('quickAdd.addGlass')).click();

  const listWater = async () => (await readData(api.GET('/sync'))).records.water;
  await expect.poll(listWater).toHaveLength(1);
});

test('a session that is signed out offline is revoked on reconnecting', async ({ phone }) => {
  const { t, page } = phone;
  const api = await phone.signIn();
  await phone.openTab('Profile');
  await phone.getButton(t('settings.title')).click();
  await phone.setOffline(true);
  await phone.getButton(t('settings.signOut.action')).click();
  await phone.getButton(t('settings.signOut.action'), page.getByRole('alertdialog')).click();
  await phone.getButton(t('welcome.continueWithEmail')).waitFor();

  await phone.setOffline(false);

  await expect.poll(async () => (await api.GET('/account')).response.status).toBe(401);
});
