import { expect, test } from '../support/fixtures';
import { answerOnboardingPages } from '../support/onboarding';

test('onboarding @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ isOnboarded: false, hasAiConsent: false });
  await answerOnboardingPages(phone, ['move_more', 'drink_more_water'], (pageName) =>
    phone.captureScreen(`onboarding-${pageName}`),
  );
  await expect(phone.getButton(t('goals.accept'))).toBeEnabled();
  await phone.captureScreen('onboarding-goals');

  await page.getByText(t('goals.sources.water_glasses')).click();
  await phone.captureScreen('goals-form');
  await phone.getButton(t('common.save')).click();

  await phone.getButton(t('goals.editor.add')).click();
  await phone.captureScreen('goals-catalog');
  await phone.getText(t('goals.sources.sugar_grams')).click();

  await phone.getButton(t('goals.accept')).click();
  await page.getByRole('radio').first().waitFor();
  await phone.getButton(t('common.close')).click();
  await phone.captureScreen('onboarding-greeting');

  await phone.openTab('Habits');
  await phone.captureScreen('goals-habits-first-day');
});

test('a week of goals, its recap and the next week @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ hasHistory: true });
  await phone.openTab('Habits');
  await phone.captureScreen('goals-habits');

  await phone.getButton(t('goals.title')).click();
  await phone.captureScreen('goals');

  await phone.getButton(t('goals.editDays')).first().click();
  await phone.captureScreen('goals-days');
  await phone.getButton(t('common.done')).click();

  await phone.setTime('2027-01-12T16:00:00.000Z');
  // A restart clears the banner of a promise that came due while the clock moved.
  await phone.launchApp();
  await phone.openTab('Habits');
  await phone.getButton(t('goals.recap.open')).click();
  await phone.captureScreen('goals-recap-due');

  await phone.getButton(t('goals.recap.start')).click();
  await page.getByRole('textbox', { name: t('chat.placeholder') }).waitFor();
  await phone.captureScreen('goals-recap');

  await phone.openTab('Habits');
  await phone.captureScreen('goals-habits-empty');

  await phone.getButton(t('goals.title')).click();
  await phone.captureScreen('goals-past-weeks');

  await phone.setOffline(true);
  await phone.getButton(t('chat.actions.pick_next_goals')).click();
  await phone.captureScreen('goals-next-offline');

  await phone.setOffline(false);
  await expect(phone.getButton(t('goals.accept'))).toBeEnabled();
  await phone.captureScreen('goals-next');

  await phone.getButton(t('goals.accept')).click();
  await page.getByText(t('goals.startsTomorrow'), { exact: true }).waitFor();
  await phone.captureScreen('goals-starts-tomorrow');

  await phone.getButton(t('common.back')).click();
  await phone.captureScreen('goals-habits-starts-tomorrow');
});
