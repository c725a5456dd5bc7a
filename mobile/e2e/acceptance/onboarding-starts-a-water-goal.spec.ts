import { readData } from '@/api/client';

import { expect, test } from '../support/fixtures';
import { answerOnboardingPages } from '../support/onboarding';

test('onboarding with "drink more water" starts a water goal today', async ({ phone, page }) => {
  const api = await phone.signIn({ isOnboarded: false, hasAiConsent: false });
  await answerOnboardingPages(phone, ['drink_more_water']);
  await expect(page.getByText('Drink 8 glasses a day')).toBeVisible();

  await phone.getButton('Accept').click();
  await phone.getButton('Close').click();

  await expect(page.getByText("You'd like to drink more water.")).toBeVisible();
  await expect
    .poll(() => readData(api.GET('/goals/progress')))
    .toMatchObject({
      state: 'active',
      startDate: '2027-01-10',
      goals: [{ metric: 'water_glasses' }],
    });
});
