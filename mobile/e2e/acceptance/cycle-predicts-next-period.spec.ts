import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';

test('periods on January 1 and 29 predict February 26, with ovulation on February 12', async ({
  phone,
  page,
}) => {
  await phone.devApi.setClock('2027-01-30T17:00:00Z');
  const api = await phone.signIn();
  await readData(api.PATCH('/profile', { body: { cycleTracking: true } }));
  await phone.openTab('Habits');
  await phone.getTile('Cycle').click();

  for (const day of [/^Friday, January 1$/, /^Friday, January 29/]) {
    await phone.getButton(day).click();
    await phone.getButton('Save').click();
  }
  await phone.getButton('Next month').click();

  await expect(page.getByText('Next one around Friday, February 26')).toBeVisible();
  await expect(page.getByLabel('Friday, February 26, Predicted')).toBeVisible();
  await expect(page.getByLabel('Friday, February 12, Ovulation')).toBeVisible();
});
