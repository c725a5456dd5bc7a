import { arrangeMeal } from '../support/arrangeMeals';
import { START_TIME, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const LUNCH = { mealType: 'lunch', eatenAt: START_TIME } as const;

/** Opens the diary of an account with a lunch over the calorie target, and earlier meals. */
async function openDiary(phone: Phone): Promise<void> {
  const api = await phone.signIn();
  await arrangeMeal(api, { description: 'Salmon with rice', kcal: 684 });
  await arrangeMeal(api, { description: 'Chili', kcal: 459, eatenAt: '2027-01-07T23:00:00Z' });
  await arrangeMeal(api, {
    ...LUNCH,
    description: 'Bibimbap',
    kcal: 862,
    proteinG: 36,
    carbsG: 120,
    fatG: 26,
    sugarG: 12,
    fiberG: 9,
  });
  await arrangeMeal(api, {
    ...LUNCH,
    description: "Grandmother's birthday cake with whipped cream and strawberries",
    kcal: 1320,
  });
  await phone.openTab('Stats');
  await phone.page.getByText(/birthday cake/).waitFor();
}

test('the diary and copying @main', async ({ phone }) => {
  const { t } = phone;
  await openDiary(phone);
  await phone.captureScreen('diary-over-target');

  await phone.getButton(t('diary.copyLabel', { name: t('entries.mealTypes.lunch') })).click();
  await phone.captureScreen('diary-copy');
  await phone.getButton(t('common.close')).click({ position: { x: 10, y: 10 } });
  await phone.getSheet().waitFor({ state: 'detached' });

  await phone.openQuickAdd();
  await phone.getButton(t('quickAdd.logAgainLabel', { name: 'Chili' })).click();
  await phone.captureScreen('quick-add-logged');

  await phone.getButton(t('quickAdd.seeAll')).click();
  await phone.captureScreen('quick-add-see-all');
});

test('the Undo toast in Stats @main', async ({ phone }) => {
  await openDiary(phone);
  await phone.openQuickAdd();
  await phone.getTile(phone.t('entries.types.water')).click();
  await phone.getSaveButton().click();
  await phone.captureScreen('diary-toast');
});

test('macro targets @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('Profile');
  await phone.getTile(t('profileTab.targets')).click();
  await phone.getTile(t('targets.proteinTargetG')).click();
  await page.getByRole('textbox', { name: t('targets.proteinTargetG') }).fill('140');
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('targets-macros');

  await phone.getTile(t('targets.proteinTargetG')).click();
  await phone.captureScreen('targets-protein');
});
