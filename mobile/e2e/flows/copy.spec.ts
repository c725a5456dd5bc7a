import { readData, type ApiClient } from '@/api/client';

import { arrangeMeal } from '../support/arrangeMeals';
import { countActions } from '../support/countActions';
import { expect, test } from '../support/fixtures';

const DINNER_COPY = [
  { description: 'Salmon with rice', kcal: 560, mealType: 'dinner' },
  { description: 'White wine', kcal: 124, mealType: 'dinner' },
];

let api: ApiClient;

async function listTodayMeals() {
  const { meals } = await readData(
    api.GET('/entries', { params: { query: { date: '2027-01-10' } } }),
  );
  return meals.sort((first, second) => second.kcal - first.kcal);
}

test.beforeEach(async ({ phone }) => {
  api = await phone.signIn();
  await arrangeMeal(api, { description: 'Salmon with rice', kcal: 560 });
  await arrangeMeal(api, { description: 'White wine', kcal: 124, eatenAt: '2027-01-10T00:30:00Z' });
  await phone.launchApp();
  await phone.openTab('Stats');
  await phone.getButton("Copy yesterday's").waitFor();
  await phone.openTab('Chat');
});

test("yesterday's dinner takes 2 actions through the + sheet", async ({ phone, page }) => {
  const actionCount = await countActions(page, async () => {
    await phone.openQuickAdd();
    await phone.getButton('Log Salmon with rice, White wine again').click();
    await expect.poll(listTodayMeals).toMatchObject(DINNER_COPY);
  });

  expect(actionCount).toBe(2);
});

test("yesterday's dinner takes 2 actions through the diary", async ({ phone, page }) => {
  const actionCount = await countActions(page, async () => {
    await phone.openTab('Stats');
    await phone.getButton("Copy yesterday's", phone.getCard('Dinner')).click();
    await expect.poll(listTodayMeals).toMatchObject(DINNER_COPY);
  });

  expect(actionCount).toBe(2);
});

test('a double tap offline copies the meal once', async ({ phone }) => {
  await phone.openTab('Stats');
  await phone.setOffline(true);

  await phone.getButton("Copy yesterday's").dblclick();
  await expect(phone.getEntryRows()).toHaveCount(2);
  await phone.setOffline(false);

  await expect.poll(listTodayMeals).toMatchObject(DINNER_COPY);
});

test("the + of a meal opens the form with that meal's type", async ({ phone }) => {
  await phone.openTab('Stats');

  await phone.getButton('Add to Breakfast').click();

  await expect(phone.getButton(/^Breakfast · Today/, phone.getSheet())).toBeVisible();
});
