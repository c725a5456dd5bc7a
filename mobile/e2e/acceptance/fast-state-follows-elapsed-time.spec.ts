import { addHours } from 'date-fns/addHours';

import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';

const CASES = [
  { hours: 10, state: 'broken', text: /10 h · Ended early/ },
  { hours: 16, state: 'completed', text: /16 h · Completed/ },
];

for (const { hours, state, text } of CASES) {
  test(`a 16:8 fast that ends after ${hours} hours is ${state}`, async ({ phone }) => {
    const api = await phone.signIn({ tier: 'promax' });
    const fetchFast = async () => (await readData(api.GET('/entries/fasts'))).records.fasts[0];
    await phone.openTab('Habits');
    await phone.getTile('Fasting').click();
    await phone.getButton('Start fast').click();
    await phone.getButton('I understand').click();
    await phone.getButton('Start fast', phone.getSheet()).click();
    await expect.poll(fetchFast).toMatchObject({ plan: '16:8', state: 'active' });

    await phone.setTime(addHours((await fetchFast())!.startAt, hours).toISOString());
    await phone.getButton('End fast').click();
    await phone.getButton('End fast', phone.getSheet()).click();

    await expect(phone.getButton(text)).toBeVisible();
    await expect.poll(fetchFast).toMatchObject({ state });
  });
}
