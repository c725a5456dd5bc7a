import { shiftDate } from '@/domain/dates';

import { expect, test } from '../support/fixtures';
import { answerWellbeingPages } from '../support/onboarding';
import type { Phone } from '../support/Phone';

const HIDDEN_TERMS = /kcal|calori|protein|weigh|\d\s?(kg|lb)\b/i;
const FIRST_DATE = '2027-01-10';
const DAY_COUNT = 14;
const INSPECTED_DAYS = [2, 8, DAY_COUNT];

/** The accessibility tree has the visible text and every label. */
async function expectNoHiddenTerm({ page }: Phone): Promise<void> {
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(HIDDEN_TERMS);
}

async function inspectScreens(phone: Phone): Promise<void> {
  const { page, t } = phone;
  await phone.openTab('Stats');
  for (const period of ['week', 'month', 'day'] as const) {
    await page.getByRole('radio', { name: t(`stats.periods.${period}`), exact: true }).click();
    await expectNoHiddenTerm(phone);
    await expect(page.getByRole('slider', { name: /chart\. 0 days/ })).toHaveCount(0);
    await expect(page.getByRole('slider', { name: /^(?!Sleep|Mood).* chart\./ })).toHaveCount(0);
  }
  for (const tab of ['Habits', 'Profile', 'Chat'] as const) {
    await phone.openTab(tab);
    await expectNoHiddenTerm(phone);
  }
}

test('two weeks of sleep, mood and cycle show no calorie, weight or empty chart', async ({
  phone,
  page,
}) => {
  test.slow();
  await phone.signIn({ isOnboarded: false, hasAiConsent: false });
  await answerWellbeingPages(phone);
  await expect(page.getByText('Sleep 7 hours')).toBeVisible();
  await expectNoHiddenTerm(phone);
  await phone.getButton('Accept').click();
  await phone.getButton('Close').click();
  await inspectScreens(phone);
  await phone.sendMessage('My period started today');

  for (let day = 2; day <= DAY_COUNT; day += 1) {
    await phone.setTime(`${shiftDate(FIRST_DATE, day - 1)}T18:00:00.000Z`);
    const sleepHours = 6 + (day % 3);
    await phone.sendMessage(`Slept ${sleepHours} hours`);
    await phone.sendMessage('Feeling good today');
    const summary = new RegExp(`^${sleepHours}\\sh sleep Good mood Day ${day} cycle$`);
    await expect(phone.getButton(summary)).toBeVisible();
    await expectNoHiddenTerm(phone);
    if (INSPECTED_DAYS.includes(day)) await inspectScreens(phone);
  }

  await phone.openTab('Habits');
  await phone.getButton(phone.t('goals.recap.open')).click();
  await phone.getButton('Recap with Haru').click();
  await phone.getButton('Pick next 7 days').click();
  await expect(phone.getButton('Accept')).toBeEnabled();
  await expectNoHiddenTerm(phone);
});

test('a meal is logged by name while calorie numbers are off', async ({ phone, page }) => {
  const api = await phone.signIn();
  await api.PATCH('/account', { body: { calorieTracking: false, weightTracking: false } });
  await expect(page.getByText('kcal left')).toBeHidden();

  await phone.openQuickAdd();
  await phone.getButton('Meal', phone.getSheet()).click();
  await phone.getSheet().getByRole('textbox').fill('Banana');
  await phone.getSheet().getByRole('checkbox').first().waitFor();
  await expectNoHiddenTerm(phone);
  await page.getByText('Log it by its name').click();
  await expectNoHiddenTerm(phone);
  await phone.getButton('Save').click();
  await phone.openTab('Stats');

  await expect(phone.getCard(/Breakfast|Lunch|Dinner|Snack/).getByText('Banana')).toBeVisible();
  await expectNoHiddenTerm(phone);
});
