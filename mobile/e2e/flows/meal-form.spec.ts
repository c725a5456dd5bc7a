import { readData } from '@/api/client';

import { countActions } from '../support/countActions';
import { expect, test } from '../support/fixtures';

test('a searched food in grams takes 6 actions', async ({ phone, page }) => {
  const api = await phone.signIn();
  const sheet = phone.getSheet();

  const actionCount = await countActions(page, async () => {
    await phone.openQuickAdd();
    await phone.getButton('Search a food').click();
    await expect(sheet.getByRole('textbox', { name: 'Search a food' })).toBeFocused();
    await page.keyboard.type('banana');
    await phone
      .getButton(/^Banana/, sheet)
      .first()
      .click();
    await expect(sheet.getByRole('textbox', { name: 'Amount' })).toBeFocused();
    await page.keyboard.type('200');
    await phone.getButton('Save · 178 kcal').click();
    await expect(page.getByRole('alert')).toContainText('Logged: Banana');
  });

  expect(actionCount).toBe(6);
  await expect
    .poll(async () => (await readData(api.GET('/sync'))).records.meals)
    .toMatchObject([{ items: [{ grams: 200 }] }]);
});

test('two earlier foods take 3 actions', async ({ phone, page }) => {
  const api = await phone.signIn({ hasHistory: true });
  const countMeals = async () => (await readData(api.GET('/sync'))).records.meals.length;
  const initialMealCount = await countMeals();
  const logAgainButtons = phone.getButton(/^Log .+ again$/);

  const actionCount = await countActions(page, async () => {
    await phone.openQuickAdd();
    await logAgainButtons.nth(1).click();
    await logAgainButtons.nth(0).click();
    await expect.poll(countMeals).toBe(initialMealCount + 2);
  });

  expect(actionCount).toBe(3);
});

test('calories only take 4 actions', async ({ phone, page }) => {
  await phone.signIn();

  const actionCount = await countActions(page, async () => {
    await phone.openQuickAdd();
    await phone.getButton('Calories', phone.getSheet()).click();
    await expect(page.getByRole('textbox', { name: 'Calories' })).toBeFocused();
    await page.keyboard.type('450');
    await phone.getButton('Save · 450 kcal').click();
    await expect(page.getByRole('alert')).toContainText('Logged: Quick calories');
  });

  expect(actionCount).toBe(4);
});

test('a serving of a recipe has the same nutrients by form and by chat', async ({
  phone,
  page,
}) => {
  const api = await phone.signIn({ hasHistory: true });
  async function listChiliMeals() {
    const { meals } = (await readData(api.GET('/sync'))).records;
    return meals
      .filter((meal) => meal.description === 'My chili')
      .map(({ kcal, proteinG }) => ({ kcal, proteinG: Math.round(proteinG * 10) }));
  }

  await phone.sendMessage('I had a serving of my chili');
  await phone.openQuickAdd();
  await phone.getButton('Search a food').click();
  await page.getByRole('radio', { name: 'Recipes' }).click();
  await page.getByRole('checkbox', { name: 'My chili' }).click();
  await phone.getButton(/^Save 1 food/).click();

  await expect.poll(listChiliMeals).toHaveLength(2);
  const [firstMeal, secondMeal] = await listChiliMeals();
  expect(secondMeal).toEqual(firstMeal);
});

test('an amount in ounces reopens in ounces', async ({ phone, page }) => {
  const api = await phone.signIn();
  await api.PATCH('/account', { body: { units: 'imperial' } });
  const sheet = phone.getSheet();
  await phone.openQuickAdd();
  await phone.getButton('Search a food').click();
  await sheet.getByRole('textbox', { name: 'Search a food' }).fill('salmon');
  await phone
    .getButton(/^Salmon/, sheet)
    .first()
    .click();
  await sheet.getByRole('radio', { name: 'oz', exact: true }).click();
  await sheet.getByRole('textbox', { name: 'Amount' }).fill('6');
  await phone.getButton(/^Save · /).click();
  await expect.poll(async () => (await readData(api.GET('/sync'))).records.meals).toHaveLength(1);

  await phone.launchApp();
  await phone.openTab('Stats');
  await page.getByText(/^Salmon/).click();

  await expect(sheet.getByRole('radio', { name: 'oz', exact: true })).toBeChecked();
  await expect(sheet.getByRole('textbox', { name: 'Amount' })).toHaveValue('6');
});
