import { expect, test } from '../support/fixtures';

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

test('weights and workouts from the health app @main', async ({ phone, page }) => {
  const { t } = phone;
  const weightSwitch = page.getByRole('switch', { name: t('healthSamples.names.weights') });
  const workoutSwitch = page.getByRole('switch', { name: t('healthSamples.names.workouts') });
  async function captureSwitches(name: string) {
    await page.getByText(t('healthSamples.explanation')).evaluate((text) => text.scrollIntoView());
    await phone.captureScreen(`health-samples-${name}`);
  }
  async function readAgain(behavior: typeof haruServices.health.behavior) {
    await page.evaluate((value) => {
      haruServices.health.behavior = value;
      document.dispatchEvent(new Event('visibilitychange'));
    }, behavior);
  }
  await phone.signIn();
  await phone.openTab('Stats');
  await phone.getTile(t('health.providers.appleHealth')).click();
  await captureSwitches('off');

  await weightSwitch.click();
  await workoutSwitch.click();
  await expect(page.getByText(t('healthSamples.statuses.synced'))).toHaveCount(2);
  await captureSwitches('synced');

  await phone.getButton(t('common.back')).click();
  const source = ` · ${t('health.providers.appleHealth')}`;
  await page.getByText(source).last().scrollIntoViewIfNeeded();
  await phone.captureScreen('health-samples-diary');
  for (const index of [0, 1]) {
    await page.getByText(source).nth(index).click();
    await phone.captureScreen(`health-samples-form-${index + 1}`);
    await phone.getButton(new RegExp(`^${t('common.save')}`)).click();
  }

  await phone.getTile(t('health.providers.appleHealth')).first().click();
  for (const behavior of ['grantWeightsOnly', 'noData', 'fail'] as const) {
    await readAgain(behavior);
    await captureSwitches(behavior.toLowerCase());
  }
  await phone.setOffline(true);
  await readAgain('grant');
  await captureSwitches('offline');

  await weightSwitch.click();
  await readAgain('hang');
  await weightSwitch.click();
  await captureSwitches('reading');
});
