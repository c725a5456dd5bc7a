import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openSettings(phone: Phone): Promise<void> {
  await phone.openTab('Profile');
  await phone.getButton(phone.t('settings.title')).click();
}

async function pressRow(phone: Phone, title: string): Promise<void> {
  const { page } = phone;
  await page
    .getByRole('button')
    .filter({ has: phone.getText(title) })
    .click();
}

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView());
}

async function dismissSheet(phone: Phone): Promise<void> {
  await phone.getButton(phone.t('common.close')).click({ position: { x: 10, y: 10 } });
  await expect(phone.getSheet()).toBeHidden();
}

test('Profile, Settings and their screens @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ email: 'mina.park@example.com', tier: 'promax', hasHistory: true });
  await phone.openTab('Profile');
  await phone.captureScreen('profile');

  await openSettings(phone);
  await phone.captureScreen('settings');
  await scrollToTop(page.getByRole('heading', { name: t('settings.sections.tracking') }));
  await phone.captureScreen('settings-privacy');

  for (const [title, name] of [
    [t('settings.details.title'), 'profile-details'],
    [t('sources.title'), 'legal-sources'],
    [t('dataExport.title'), 'export'],
    [t('deletion.title'), 'delete-account'],
  ] as const) {
    await pressRow(phone, title);
    await phone.captureScreen(name);
    await phone.getButton(t('common.back')).click();
  }
});

test('the sheets of Settings', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn({ email: 'a.very.long.address.for.one.line@privaterelay.example.com' });
  await phone.openTab('Profile');
  await phone.captureScreen('profile-first-use');
  await pressRow(phone, t('profileTab.targets'));
  await pressRow(phone, t('targets.calorieTarget'));
  await phone.captureScreen('targets-calories');
  await dismissSheet(phone);
  await phone.getButton(t('common.back')).click();
  await openSettings(phone);

  for (const [title, name] of [
    [t('profile.fields.units'), 'settings-units'],
    [t('settings.language'), 'settings-language'],
    [t('settings.theme.title'), 'settings-theme'],
  ] as const) {
    await pressRow(phone, title);
    await phone.captureScreen(name);
    await dismissSheet(phone);
  }

  await pressRow(phone, t('privacy.title'));
  await phone.captureScreen('legal-privacy');
  await phone.getButton(t('common.back')).click();
  await pressRow(phone, t('settings.details.title'));
  await pressRow(phone, t('profile.fields.bodyType'));
  await phone.captureScreen('profile-body-type');
});

test('the states of export, sign-out and the lock', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await openSettings(phone);
  await page.getByRole('switch', { name: t('lock.setting') }).click();
  await phone.setOffline(true);
  await pressRow(phone, t('profile.fields.units'));
  await page.getByLabel(t('settings.unitSystem')).selectOption('imperial');
  await phone.getButton(t('common.done')).click();
  await phone.getButton(t('settings.signOut.action')).click();
  await phone.captureScreen('settings-sign-out-unsynced');
  await phone.getButton(t('common.cancel')).click();

  await pressRow(phone, t('dataExport.title'));
  await phone.getButton(t('dataExport.start')).click();
  await phone.captureScreen('export-offline');

  await phone.setOffline(false);
  await page.route('**/account/export', async (route) => {
    await phone.captureScreen('export-progress');
    await route.continue();
  });
  await phone.getButton(t('common.retry')).click();
  await expect(page.getByText(t('dataExport.readyTitle'))).toBeVisible();
  await phone.captureScreen('export-ready');

  await page.evaluate(() => {
    Object.assign(haruServices.biometrics, { behavior: 'rejected' });
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await phone.captureScreen('lock');
});
