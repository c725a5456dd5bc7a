import { expect, test } from '../support/fixtures';

test('a trial raises the AI limit, and its expiry returns to Basic with nothing lost', async ({
  phone,
  page,
}) => {
  const api = await phone.signIn({ tier: 'basic' });

  await phone.getButton('15 left today').click();
  await phone.getButton('Start 3-day free trial').click();
  await expect(page.getByText('Free trial until January 13')).toBeVisible();
  await phone.getButton('Continue').click();
  await expect(phone.getButton('200 left today')).toBeVisible();
  await phone.sendMessage('two glasses of water');

  await phone.setTime('2027-01-13T18:00:00.000Z');

  await expect(phone.getButton('15 left today')).toBeVisible();
  await expect(phone.getCard('Water')).toBeVisible();
  const { data: snapshot } = await api.GET('/sync');
  expect(snapshot).toMatchObject({
    account: { entitlement: { tier: 'basic' } },
    records: { water: [{ glasses: 2 }] },
  });
});

test('a purchase made while the server is unreachable is delivered after a restart', async ({
  phone,
  page,
}) => {
  await phone.signIn({ tier: 'basic' });
  await page.route('**/billing/purchases', (route) => route.abort());
  await phone.getButton('15 left today').click();
  await phone.getButton('Start 3-day free trial').click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await page.goto('about:blank');

  await page.unroute('**/billing/purchases');
  await phone.launchApp();

  await expect(phone.getButton('200 left today')).toBeVisible();
});
