import { createApiClient, readData, type ApiClient } from '@/api/client';
import { buildWorkout } from '@test/builders';

import { logFast } from '../support/arrangeCycleAndFasting';
import { failRequests } from '../support/failures';
import { expect, START_TIME, test } from '../support/fixtures';

test('an edit that another device overwrote @main', async ({ phone }) => {
  const { t } = phone;
  const api = await phone.signIn();
  const { token } = await phone.devApi.createSession({ email: phone.email });
  const otherApi = createApiClient({ baseUrl: phone.apiUrl, fetch, getToken: () => token });
  const run = buildWorkout({ at: START_TIME, updatedAt: START_TIME });
  const params = { path: { id: run.id }, header: { 'X-Base-Version': START_TIME } };
  const saveRun = (client: ApiClient, durationMin: number, updatedAt: string) =>
    readData(
      client.PUT('/entries/workouts/{id}', { params, body: { ...run, durationMin, updatedAt } }),
    );
  await saveRun(api, 45, '2027-01-10T17:41:00.000Z');

  await saveRun(otherApi, 20, '2027-01-10T17:42:00.000Z');

  await phone.getButton(t('sync.rejected', { count: 1 })).click();
  await phone.captureScreen('sync-conflict');
});

test('an account that another device deleted @main', async ({ phone, page }) => {
  const api = await phone.signIn();

  await readData(api.DELETE('/account'));

  await expect(page.getByText(phone.t('errors.account_deleted'))).toBeVisible();
  await phone.captureScreen('welcome-account-deleted');
});

test("an earlier account's unsent write @main", async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await failRequests(phone, '/entries/**', 401, 'unauthenticated');
  await phone.openQuickAdd();
  await phone.getButton(t('quickAdd.addGlass')).click();
  await page.getByText(t('errors.unauthenticated')).waitFor();
  const api = await phone.signIn({ email: `other-${phone.email}` });

  await readData(api.POST('/auth/sign-out'));
  await phone.launchApp();

  await expect(phone.getText(t('sync.waiting.title', { count: 1 }))).toBeVisible();
  await phone.captureScreen('welcome-waiting-writes');
});

test('a setting that another device changed later @main', async ({ phone }) => {
  const { t } = phone;
  const api = await phone.signIn();
  const body = { calorieTarget: 2200, updatedAt: '2027-01-10T17:44:00.000Z' };
  await phone.setOffline(true);
  await phone.openTab('Profile');
  await phone.getTile(t('profileTab.targets')).click();
  await phone.getButton(new RegExp(`^${t('targets.calorieTarget')}`)).click();
  await phone.getSheet().getByRole('textbox').fill('1800');
  await phone.getButton(t('common.save')).click();
  await phone.getButton(t('common.back')).click();
  await phone.openTab('Chat');
  await readData(api.PATCH('/profile', { body }));

  await phone.setOffline(false);

  await phone.getButton(t('sync.rejected', { count: 1 })).click();
  await phone.captureScreen('sync-setting-conflict');
});

test('a fast that an earlier one displaced @main', async ({ phone }) => {
  const api = await phone.signIn({ tier: 'promax' });
  await logFast(api, 3);
  await phone.openTab('Habits');
  await phone.getTile(phone.t('entries.types.fasts')).click();

  await logFast(api, 4);

  await expect(phone.getText(phone.t('fasting.displaced.title'))).toBeVisible();
  await phone.captureScreen('sync-displaced-fast');
});
