import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';
import { attachCameraPhoto } from '../support/photo';

test('a photo becomes a meal whose edited kcal reaches Stats', async ({ phone, page }) => {
  const api = await phone.signIn();
  await attachCameraPhoto(phone);
  await phone.sendMessage('');

  const [meal] = (await readData(api.GET('/sync'))).records.meals;
  expect(meal?.source).toBe('photo');
  for (const value of [meal?.kcal, meal?.proteinG, meal?.carbsG, meal?.fatG]) {
    expect(value).toBeGreaterThan(0);
  }

  await phone.getButton('Edit').click();
  await page.getByRole('textbox', { name: 'Calories', exact: true }).fill('400');
  await phone.getButton(/^Save · 400/).click();
  await phone.openTab('Stats');

  await expect(phone.getCard('Calories')).toContainText(/400\skcal eaten/);
});
