import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';

test('a run from the health app counts once after it is also told to chat', async ({
  phone,
  page,
}) => {
  const api = await phone.signIn();
  async function listWorkoutSources() {
    const { records } = await readData(api.GET('/sync'));
    const workouts = records.workouts.filter(({ deletedAt }) => deletedAt === null);
    return workouts.map(({ source }) => source).sort();
  }
  await phone.openTab('Stats');
  await phone.getTile('Apple Health').click();
  await page.getByRole('switch', { name: 'Workouts' }).click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getEntryRows()).toContainText(['Apple Health']);

  await phone.openTab('Chat');
  await phone.sendMessage('A 30-minute run');

  await expect.poll(listWorkoutSources).toEqual(['apple_health', 'apple_health', 'chat']);
});
