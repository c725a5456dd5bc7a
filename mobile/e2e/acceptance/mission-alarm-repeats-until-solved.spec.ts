import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';
import { solveSum, waitUntilAlarmsScheduled } from '../support/promises';

test('a math mission alarm repeats until 3 sums are solved, which keeps the promise', async ({
  phone,
  page,
}) => {
  const countDelivered = () => page.evaluate(() => haruServices.push.delivered.getState().length);
  const api = await phone.signIn({ tier: 'promax' });
  await phone.openTab('Habits');
  await phone.getButton('New promise').click();
  await page.getByRole('textbox', { name: 'I promise to' }).fill('Walk after lunch');
  await phone.getButton('Time, 1:00 PM').click();
  await page.getByLabel('Time', { exact: true }).fill('13:15');
  await page.getByRole('radio', { name: '3 sums' }).click();
  await phone.getButton('Save').click();
  await waitUntilAlarmsScheduled(phone);

  await phone.setTime('2027-01-10T13:14:59-05:00');
  await phone.getCard('Notification').getByText('Walk after lunch').click();
  await solveSum(phone);
  await solveSum(phone);
  await phone.setTime('2027-01-10T13:17:00-05:00');
  await expect.poll(countDelivered).toBe(2);

  await solveSum(phone);
  await phone.getButton('Done').click();
  await phone.setTime('2027-01-10T13:20:00-05:00');

  await expect(page.getByRole('checkbox', { name: 'Walk after lunch' })).toBeChecked();
  await expect
    .poll(async () => (await readData(api.GET('/sync'))).records.promiseChecks)
    .toMatchObject([{ date: '2027-01-10', streak: 1 }]);
  expect(await countDelivered()).toBe(0);
});
