import { readData } from '@/api/client';

import { logPeriods } from '../support/arrangeCycleAndFasting';
import { test } from '../support/fixtures';

test('the cycle calendar and its forms @main', async ({ phone, page }) => {
  const { t } = phone;
  const api = await phone.signIn();
  await logPeriods(api, ['2026-10-09', '2026-11-05', '2026-12-04', '2027-01-01']);
  await phone.openTab('Habits');
  await phone.getTile(t('entries.types.cycleDays')).click();
  await phone.captureScreen('cycle');

  await phone.getButton(t('cycle.about.title')).click();
  await phone.captureScreen('cycle-about');

  await phone.getButton(t('common.done')).click();
  await page.getByRole('switch', { name: t('cycle.pause') }).scrollIntoViewIfNeeded();
  await phone.captureScreen('cycle-history');

  await phone.getButton(t('cycle.logPeriod')).click();
  await phone.captureScreen('cycle-day-form');
});

test('the states of a prediction', async ({ phone, page }) => {
  const { t } = phone;
  const api = await phone.signIn();
  await logPeriods(api, []);
  await phone.openTab('Habits');
  await phone.getTile(t('entries.types.cycleDays')).click();
  await readData(api.PATCH('/profile', { body: { cycleTracking: false, cycleHidden: true } }));
  await phone.getButton(t('cycle.off.action')).waitFor();
  await phone.captureScreen('cycle-off');

  await phone.getButton(t('cycle.off.action')).click();
  await phone.captureScreen('cycle-empty');

  await logPeriods(api, ['2026-08-16']);
  await phone.captureScreen('cycle-stale');

  await logPeriods(api, ['2026-09-13', '2026-11-08', '2026-12-06']);
  await phone.captureScreen('cycle-missed-period');

  await phone.getButton(t('cycle.longCycle.add')).click();
  await phone.captureScreen('cycle-range-form');

  await phone.getButton(t('common.close')).click({ position: { x: 10, y: 10 } });
  await phone.getButton(t('cycle.longCycle.exclude')).click();
  await phone.captureScreen('cycle-late');

  await phone.setOffline(true);
  await phone.getButton(t('cycle.logPeriod')).click();
  await page.getByRole('textbox', { name: t('cycle.form.note') }).fill('Mild cramps');
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('cycle-offline');

  await page.getByRole('switch', { name: t('cycle.pause') }).click();
  await phone.getButton(t('cycle.resume')).scrollIntoViewIfNeeded();
  await phone.captureScreen('cycle-paused');
});

test('cycles outside the usual range', async ({ phone }) => {
  const { t } = phone;
  const api = await phone.signIn();
  await logPeriods(api, ['2026-10-04', '2026-11-25']);
  await phone.openTab('Habits');
  await phone.getTile(t('entries.types.cycleDays')).click();
  await phone.captureScreen('cycle-long-average');

  await logPeriods(api, ['2026-12-27', '2027-01-08'], 2);
  await phone.getButton(t('cycle.earlyFlow.decline')).waitFor();
  await phone.captureScreen('cycle-early-flow');

  await phone.getButton(t('cycle.earlyFlow.decline')).click();
  await phone.getButton(/\b8\b/).first().click();
  await phone.captureScreen('cycle-early-flow-form');
});

test('a hidden fertile window and the period reminder', async ({ phone, page }) => {
  const { t } = phone;
  const api = await phone.signIn();
  await logPeriods(api, ['2026-11-12', '2026-12-10']);
  await logPeriods(api, ['2027-01-08'], 3);
  await phone.openTab('Habits');
  await phone.getTile(t('entries.types.cycleDays')).click();
  await phone.captureScreen('cycle-during-period');

  await page.getByRole('switch', { name: t('cycle.hideFertile') }).click();
  await page.evaluate(() => (haruServices.push.permission.promptAnswer = 'denied'));
  await page.getByRole('switch', { name: t('cycle.reminder.title') }).click();
  await page.getByText(t('notifications.denied.title')).scrollIntoViewIfNeeded();
  await phone.captureScreen('cycle-settings');

  await page.getByText(t('cycle.ofCycle')).scrollIntoViewIfNeeded();
  await phone.captureScreen('cycle-without-fertile-window');
});
