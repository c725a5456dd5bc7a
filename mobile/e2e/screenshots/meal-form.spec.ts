import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openMealForm(phone: Phone): Promise<void> {
  await phone.openQuickAdd();
  await phone.getButton(phone.t('entries.types.meals')).click();
}

function getField({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function searchFoods(phone: Phone, query: string): Promise<void> {
  await getField(phone, phone.t('foods.searchPlaceholder')).fill(query);
}

/** Picks the first catalog result, which is the first row that shows protein. */
async function openResult(phone: Phone, query: string, grams: number): Promise<void> {
  await searchFoods(phone, query);
  const protein = phone.t('foods.proteinAmount', { amount: '' }).trim();
  await phone.getSheet().getByRole('button', { name: protein }).first().click();
  await getField(phone, phone.t('foods.amount')).fill(String(grams));
}

async function openTab(phone: Phone, tab: 'saved' | 'recipes'): Promise<void> {
  await phone.page.getByRole('radio', { name: phone.t(`foods.tabs.${tab}`) }).click();
}

test('the Meal form with earlier foods @main', async ({ phone }) => {
  await phone.signIn({ hasHistory: true });
  await openMealForm(phone);
  await phone.getSheet().getByRole('checkbox').nth(0).click();
  await phone.getSheet().getByRole('checkbox').nth(1).click();
  await phone.captureScreen('meal-recent');

  await openTab(phone, 'saved');
  await phone.getSheet().getByRole('button', { expanded: false }).click();
  await phone.captureScreen('meal-saved-and-time');

  await phone.setOffline(true);
  await searchFoods(phone, 'sal');
  await phone.captureScreen('meal-offline');
});

test('a recipe in the Meal form @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await openMealForm(phone);
  await phone.captureScreen('meal-first-use');

  await searchFoods(phone, 'salmon');
  await phone.captureScreen('meal-search');

  await searchFoods(phone, 'brocolli');
  await phone.captureScreen('meal-did-you-mean');

  await openResult(phone, 'ground beef', 900);
  await phone.captureScreen('meal-one-item');

  await phone.getButton(t('foods.addFood')).click();
  await openResult(phone, 'kidney beans', 800);
  await getField(phone, t('savedFoods.makes')).fill('6');
  await page.getByRole('checkbox', { name: t('savedFoods.keepRecipe') }).click();
  await getField(phone, t('savedFoods.recipeName')).fill(t('savedFoods.recipeExample'));
  await phone.captureScreen('meal-recipe');

  await phone.getButton(new RegExp(`^${t('common.save')} · `)).click();
  await openMealForm(phone);
  await openTab(phone, 'recipes');
  await phone.captureScreen('meal-recipes');

  await phone.getButton(t('savedFoods.editList')).click();
  await phone.getButton(t('savedFoods.editNamed', { name: t('savedFoods.recipeExample') })).click();
  await phone.captureScreen('meal-recipe-editor');
});

test('the label form and Calories only @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await openMealForm(phone);
  await phone.getButton(t('foods.caloriesOnly')).click();
  await phone.captureScreen('meal-calories-only');

  await phone.getButton(t('foods.addFood')).click();
  await phone.getButton(t('savedFoods.createFood')).click();
  await getField(phone, t('foods.itemName')).fill('Granola');
  await getField(phone, t('entries.fields.kcal')).fill('1880');
  await phone.getButton(t('savedFoods.saveFood')).click();
  await phone.captureScreen('meal-label-error');
});
