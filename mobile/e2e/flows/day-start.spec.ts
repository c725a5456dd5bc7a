import { readData, type ApiClient } from '@/api/client';

import { arrangeMeal } from '../support/arrangeMeals';
import { openDayStartSheet } from '../support/dayStart';
import { expect, test } from '../support/fixtures';

/** Wall times in New York. */
const SUNDAY_19_00 = '2027-01-11T00:00:00Z';
const MONDAY_01_00 = '2027-01-11T06:00:00Z';
const MONDAY_04_00 = '2027-01-11T09:00:00Z';

async function readKcal(api: ApiClient, date: string) {
  const query = { period: 'day', date } as const;
  const { days } = await readData(api.GET('/stats', { params: { query } }));
  return days[0]?.kcalIn;
}

test("a late eater's snack counts toward the evening before", async ({
  phone,
  secondPhone,
  page,
}) => {
  const api = await phone.signIn();
  await openDayStartSheet(phone);
  await page.getByRole('radio', { name: /^4:00/ }).click();
  await phone.getButton('Save').click();
  await expect.poll(() => readData(api.GET('/account'))).toMatchObject({ dayStartHour: 4 });
  await phone.launchApp();
  await phone.setTime(MONDAY_01_00);
  await arrangeMeal(api, { description: 'Pasta', kcal: 600, eatenAt: SUNDAY_19_00 });

  await phone.arrangeExchange('Toast, 200 kcal', {
    action: 'meal',
    items: [{ name: 'Toast', kcal: 200, stated: { kcal: 200 } }],
  });

  await expect(page.getByText('1,200', { exact: true })).toBeVisible();
  expect(await readKcal(api, '2027-01-10')).toBe(800);
  await secondPhone.signIn({ email: phone.email });
  await secondPhone.setTime(MONDAY_01_00);
  await secondPhone.openTab('Stats');
  await expect(secondPhone.getEntryRows()).toHaveCount(2);

  await phone.setTime(MONDAY_04_00);

  await expect(page.getByText('2,000', { exact: true })).toBeVisible();
  expect(await readKcal(api, '2027-01-11')).toBeNull();
});

test('a day start chosen offline applies to the entry queued after it', async ({ phone, page }) => {
  const api = await phone.signIn();
  await phone.setOffline(true);
  await openDayStartSheet(phone);
  await page.getByRole('radio', { name: /^4:00/ }).click();
  await phone.getButton('Save').click();
  await phone.getButton('Back').click();
  await phone.setTime(MONDAY_01_00);

  await phone.openTab('Stats');
  await phone.openQuickAdd();
  await phone.getButton('Weight').click();
  await phone.getButton(/^Today /, phone.getSheet()).click();
  await expect(page.getByText('After midnight, so it counts toward Sunday.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Weight' }).fill('65');
  await phone.getButton('Save').click();
  await phone.setOffline(false);

  await expect
    .poll(() => readData(api.GET('/entries', { params: { query: { date: '2027-01-10' } } })))
    .toMatchObject({ weights: expect.arrayContaining([expect.objectContaining({ kg: 65 })]) });
});
