import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';
import { answerWellbeingPages } from '../support/onboarding';

test('meals without calorie numbers @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('Profile');
  await phone.getButton(new RegExp(t('tracking.title'))).click();
  await page.getByRole('switch', { name: t('tracking.topics.calories') }).click();
  await page.getByRole('switch', { name: t('tracking.topics.weight') }).click();
  await phone.captureScreen('tracking');
  await phone.getButton(t('common.back')).click();

  await phone.openTab('Chat');
  await phone.arrangeExchange(t('entries.fields.kcal'), { action: 'query', metric: 'kcal' });
  await phone.sendMessage(`${t('chat.examples.meal')}. ${t('tracking.examples.workouts')}`);
  await phone.captureScreen('tracking-chat-without-calories');
  await phone.openTab('Stats');
  await phone.captureScreen('tracking-stats-without-calories');
  await phone.openQuickAdd();
  await phone.captureScreen('tracking-quick-add-without-calories');
  await phone.getButton(t('entries.types.meals'), phone.getSheet()).click();
  await phone.getSheet().getByRole('checkbox').first().click();
  await phone.getButton(t('foods.review')).click();
  await phone.captureScreen('tracking-meal-form-without-calories');
});

test('only sleep, mood and cycle', async ({ phone, page }) => {
  const { t } = phone;
  const api = await phone.signIn({ isOnboarded: false, hasAiConsent: false });
  await answerWellbeingPages(phone, (pageName) =>
    phone.captureScreen(`onboarding-wellbeing-${pageName}`),
  );
  await expect(phone.getButton(t('goals.accept'))).toBeEnabled();
  await phone.captureScreen('onboarding-wellbeing-goals');
  await phone.getButton(t('goals.accept')).click();
  await page.getByRole('radio').first().waitFor();
  await phone.getButton(t('common.close')).click();
  await phone.captureScreen('tracking-wellbeing-greeting');
  expect((await readData(api.GET('/account'))).mealTracking).toBe(false);

  for (const topic of ['cycle', 'sleep', 'mood'] as const) {
    await phone.sendMessage(t(`tracking.examples.${topic}`));
  }
  await phone.captureScreen('tracking-wellbeing-chat');
  for (const tab of ['Stats', 'Habits', 'Profile'] as const) {
    await phone.openTab(tab);
    await phone.captureScreen(`tracking-wellbeing-${tab.toLowerCase()}`);
  }
  await phone.openQuickAdd();
  await phone.captureScreen('tracking-wellbeing-quick-add');
});
