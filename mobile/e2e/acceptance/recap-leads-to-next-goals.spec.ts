import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';

test('after 7 days, the recap leads to new active goals', async ({ phone }) => {
  const api = await phone.signIn();
  const readWeek = () => readData(api.GET('/goals/progress'));
  await phone.openTab('Habits');
  await phone.getButton('Pick your first goals').click();
  await phone.getButton('Accept').click();
  await expect.poll(async () => (await readWeek())?.goals).toHaveLength(2);
  await phone.setTime('2027-01-17T17:40:00.000Z');

  await phone.getButton('Recap with Haru').click();
  await expect(phone.getCard('Your 7 days')).toContainText('Drink 8 glasses a day0 of 7');
  await phone.getButton('Pick next 7 days').click();
  await phone.getButton('Accept').click();

  await expect(phone.getCard('Drink 7 glasses a day')).toBeVisible();
  await expect.poll(readWeek).toMatchObject({ state: 'active', startDate: '2027-01-17' });
});
