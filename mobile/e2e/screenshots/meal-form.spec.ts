import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openMealForm(phone: Phone): Promise<void> {
  await phone.openQuickAdd();
  await phone.getButton(phone.t('entries.types.meals')).click();
}

async function searchFoods({ page, t }: Phone, query: string): Promise<void> {
  await page.getByRole('textbox', { name: t('entries.fields.description') }).fill(query);
}

/** Picks a search result by the weight of its portion, which is the same in every language. */
async function addResult(phone: Phone, grams: number): Promise<void> {
  await phone
    .getSheet()
    .getByRole('button', { name: `· ${grams}` })
    .first()
    .click();
}

test('the Meal form @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await openMealForm(phone);
  await phone.captureScreen('meal-first-use');

  await searchFoods(phone, 'salmon');
  await phone.captureScreen('meal-search');

  await addResult(phone, 150);
  await phone.captureScreen('meal-one-item');

  await searchFoods(phone, 'rice');
  await addResult(phone, 158);
  await phone.captureScreen('meal-several-items');

  await phone.getSheet().getByRole('button', { expanded: true }).click();
  await phone
    .getSheet()
    .getByRole('button', { name: t('entries.fields.protein') })
    .click();
  await phone.captureScreen('meal-macros');

  await phone.getButton(t('common.save')).click();
  await phone.setOffline(true);
  await openMealForm(phone);
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('meal-recent-and-error');

  await searchFoods(phone, 'sal');
  await phone.captureScreen('meal-offline');
});
