import { test } from '../support/fixtures';
import { createPromise } from '../support/promises';

test('a day of habits and the month of a promise @main', async ({ phone, page }) => {
  const { t } = phone;
  const api = await phone.signIn({ tier: 'promax', hasHistory: true });
  // The clock is on a Sunday, so a week from Monday has a result in every ring.
  await api.PATCH('/account', { body: { firstWeekday: 1 } });
  await phone.openTab('Habits');
  await phone.getButton(t('habits.lastWeek')).waitFor({ state: 'hidden' });
  await phone.captureScreen('habits');

  await page
    .getByRole('radiogroup', { name: t('habits.days') })
    .getByRole('radio')
    .nth(2)
    .click();
  await phone.captureScreen('habits-earlier-day');

  await phone.getCard(t('habits.list')).getByRole('button').nth(1).click();
  await phone.captureScreen('promise-month');

  await phone.getButton(t('common.back')).click();
  await phone.getButton(t('habits.allPromises')).click();
  await phone.getButton(new RegExp(t('promises.anyTime'))).click();
  await phone.getButton(t('common.previousMonth')).click();
  await phone.getText(t('promises.month.partial')).waitFor({ state: 'hidden' });
  await phone.captureScreen('promise-month-weekly');

  await phone.getButton(t('common.edit')).click();
  await phone.captureScreen('promise-form-weekly');
});

test("the week's first day, and last week @main", async ({ phone }) => {
  const api = await phone.signIn({ tier: 'promax', hasHistory: true });
  await api.PATCH('/account', { body: { firstWeekday: 7 } });
  await phone.openTab('Habits');
  await phone.getButton(phone.t('habits.lastWeek')).waitFor();
  await phone.captureScreen('habits-week-start');

  await phone.getButton(phone.t('habits.lastWeek')).click();
  await phone.captureScreen('habits-last-week');
});

test('the first visit, and a sunrise', async ({ phone, page }) => {
  const { t } = phone;
  const api = await phone.signIn();
  await phone.openTab('Habits');
  await phone.captureScreen('habits-first-use');

  const titles = ['Read', 'Stretch', 'Water the plants'];
  for (const title of titles) {
    await createPromise(api, { title, isAnyTime: true, startDate: '2026-11-01' });
  }
  for (const [index, title] of titles.entries()) {
    await page.getByRole('checkbox', { name: title }).click();
    await phone.captureScreen(`habits-sunrise-${index + 1}`);
  }

  await phone.getButton(/^Read/).click();
  await phone.getButton(t('common.previousMonth')).click();
  await phone.captureScreen('promise-month-locked');
});
