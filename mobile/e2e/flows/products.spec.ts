import { readData, type ApiClient } from '@/api/client';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { takeCameraPhoto } from '../support/photo';
import { GRANOLA_BARCODE, openScanner, scanBarcode, UNKNOWN_BARCODE } from '../support/products';

async function saveMeal(phone: Phone): Promise<void> {
  await phone.getButton(/^Save · /).click();
  await expect(phone.getSheet()).toBeHidden();
}

async function listMealNutrients(api: ApiClient) {
  const { meals } = (await readData(api.GET('/sync'))).records;
  return meals.map((meal) => [meal.kcal, meal.proteinG, meal.carbsG, meal.fatG, meal.sodiumMg]);
}

test('a scanned product has equal nutrients by form and by chat', async ({ phone }) => {
  const api = await phone.signIn();
  await openScanner(phone);
  await scanBarcode(phone, GRANOLA_BARCODE);
  await saveMeal(phone);
  await expect.poll(() => listMealNutrients(api)).toHaveLength(1);

  await phone.sendMessage('I had one serving of honey almond granola');

  const [firstMeal, secondMeal] = await listMealNutrients(api);
  expect(firstMeal?.[0]).toBeCloseTo(203.4, 0);
  expect(secondMeal).toEqual(firstMeal);
});

test('an unknown code with a photographed label is found offline afterwards', async ({ phone }) => {
  await phone.signIn();
  await openScanner(phone);
  await scanBarcode(phone, UNKNOWN_BARCODE);
  await phone.getButton('Read a label').click();
  await takeCameraPhoto(phone);
  // The long form pins its footer after the first layout.
  await expect(phone.getButton('Save food')).toBeInViewport();
  await phone.getButton('Save food').click();
  await saveMeal(phone);
  await phone.setOffline(true);

  await openScanner(phone);
  await scanBarcode(phone, UNKNOWN_BARCODE);

  await expect(phone.getButton('Save · 180 kcal')).toBeVisible();
});
