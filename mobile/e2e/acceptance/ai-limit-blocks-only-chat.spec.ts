import { readData } from '@/api/client';

import { spendAiUses } from '../support/arrange';
import { expect, test } from '../support/fixtures';

test('at the AI limit a message is blocked and the + sheet still saves', async ({
  phone,
  page,
}) => {
  const api = await phone.signIn({ tier: 'basic' });
  await spendAiUses(api, 15);

  await phone.sendMessage('three glasses of water');
  await expect(page.getByText('Daily AI limit reached').first()).toBeVisible();
  await phone.openQuickAdd();
  await phone.getButton('+1 glass').click();

  const listStoredWater = async () => (await readData(api.GET('/sync'))).records.water;
  await expect.poll(listStoredWater).toMatchObject([{ glasses: 1 }]);
});
