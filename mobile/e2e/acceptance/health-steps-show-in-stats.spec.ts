import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';

test("a granted health connection shows today's steps in Stats", async ({ phone, page }) => {
  const api = await phone.signIn();
  await page.evaluate(() => (haruServices.health.dailyStepCount = 8000));

  await phone.openTab('Profile');
  await phone.getButton('Settings').click();
  await phone.getTile('Apple Health').click();
  await phone.getButton('Connect steps and sleep').click();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.openTab('Stats');

  await expect(phone.getTile('Steps')).toContainText('8,000');
  await expect.poll(() => readData(api.GET('/stats'))).toMatchObject({ days: [{ steps: 8000 }] });
});
