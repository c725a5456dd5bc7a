import type { Schemas } from '@/api/types';

import type { Phone } from './Phone';

/** Chooses "How I feel" with the cycle, and answers the pages that remain before the goals. */
export async function answerWellbeingPages(
  phone: Phone,
  onPageAnswered?: (pageName: string) => Promise<void>,
): Promise<void> {
  const { page, t } = phone;
  await page.getByRole('radio', { name: t('onboarding.tracking.presets.wellbeing') }).click();
  await onPageAnswered?.('tracking');
  await phone.getButton(t('common.continue')).click();
  await page.getByRole('textbox', { name: t('profile.fields.birthYear') }).fill('1994');
  await onPageAnswered?.('birth-year');
  await phone.getButton(t('common.continue')).click();
  await page.getByRole('checkbox', { name: t('profile.preference.track_cycle') }).click();
  await onPageAnswered?.('preferences');
  await phone.getButton(t('common.continue')).click();
  await phone.getButton(t('consent.agree')).click();
}

/** Answers every page before the goals. `onPageAnswered` runs before each page is left. */
export async function answerOnboardingPages(
  phone: Phone,
  preferences: Schemas['Preference'][],
  onPageAnswered?: (pageName: string) => Promise<void>,
): Promise<void> {
  const { page, t } = phone;
  const chooseOption = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  const fillField = (name: string, text: string) => page.getByRole('textbox', { name }).fill(text);

  async function submitPage(pageName: string, label: string = t('common.continue')): Promise<void> {
    await onPageAnswered?.(pageName);
    await phone.getButton(label).click();
  }

  await submitPage('tracking');
  await chooseOption(t('profile.sex.female'));
  await submitPage('sex');
  await fillField(t('profile.fields.birthYear'), '1994');
  await submitPage('birth-year');
  await fillField(t('profile.fields.height'), '166');
  await chooseOption(t('onboarding.height.imperial'));
  await page.getByRole('textbox', { name: t('profile.fields.feet') }).waitFor();
  await submitPage('height');
  await fillField(t('profile.fields.currentWeight'), '150');
  await fillField(t('profile.fields.goalWeight'), '141');
  await submitPage('weight');
  await chooseOption(t('profile.bodyType.average'));
  await submitPage('body-type');
  await chooseOption(t('profile.activityLevel.light'));
  await submitPage('activity-level');
  for (const preference of preferences) {
    await page.getByRole('checkbox', { name: t(`profile.preference.${preference}`) }).click();
  }
  await submitPage('preferences');
  await submitPage('consent', t('consent.agree'));
}
