import { arrangeMeal } from '../support/arrangeMeals';
import { START_TIME, test } from '../support/fixtures';

test('log again @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await page.getByRole('group').first().waitFor();
  await phone.openQuickAdd();
  await phone.captureScreen('quick-add-history');

  await phone
    .getButton(new RegExp(`^${t('quickAdd.logAgainLabel', { name: '.+' })}$`))
    .nth(1)
    .click();
  await phone.captureScreen('quick-add-logged');

  await phone.getButton(t('quickAdd.seeAll')).click();
  await phone.captureScreen('quick-add-see-all');
});

test('a day over its target, and copying its lunch @main', async ({ phone }) => {
  const { t } = phone;
  const api = await phone.signIn({ hasHistory: true });
  await arrangeMeal(api, {
    description: "Grandmother's birthday cake with whipped cream and strawberries",
    kcal: 1120,
    mealType: 'lunch',
    eatenAt: START_TIME,
  });
  await phone.openTab('Stats');
  await phone.page.getByText(/birthday cake/).waitFor();
  await phone.captureScreen('diary-over-target');

  await phone.getButton(t('diary.copyLabel', { name: t('entries.mealTypes.lunch') })).click();
  await phone.captureScreen('diary-copy');
});

test('macro targets @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('Profile');
  await phone.getButton(t('settings.title')).click();
  await phone.getTile(t('targets.proteinTargetG')).click();
  await page.getByRole('textbox', { name: t('targets.proteinTargetG') }).fill('140');
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('targets-macros');

  await phone.getTile(t('targets.proteinTargetG')).click();
  await phone.captureScreen('targets-protein');
});
