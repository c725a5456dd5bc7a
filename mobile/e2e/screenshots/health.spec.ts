import { test } from '../support/fixtures';

test('health connection @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('Stats');
  await phone.getTile(t('health.providers.appleHealth')).click();
  await phone.captureScreen('health-disconnected');

  await phone.getButton(t('health.connect')).click();
  await phone.captureScreen('health-connected');

  for (const behavior of ['grantStepsOnly', 'deny', 'noData', 'unavailable'] as const) {
    await page.evaluate((value) => {
      haruServices.health.behavior = value;
      document.dispatchEvent(new Event('visibilitychange'));
    }, behavior);
    await phone.captureScreen(`health-${behavior.toLowerCase()}`);
  }

  await phone.getButton(t('health.disconnect')).click();
  await phone.captureScreen('health-disconnect-dialog');
});
