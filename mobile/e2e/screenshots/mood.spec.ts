import { logPeriods } from '../support/arrangeCycleAndFasting';
import { test } from '../support/fixtures';

const WORKOUT_DAYS_AGO = [1, 3, 5, 7, 9];
const OTHER_DAYS_AGO = [2, 4, 6, 8, 12, 15, 17, 20, 22, 25];
const MOODS = [
  ...WORKOUT_DAYS_AGO.map((day) => ({ day, feeling: day % 3 ? 'good' : 'great' })),
  ...OTHER_DAYS_AGO.map((day) => ({
    day,
    feeling: day % 4 ? 'okay' : 'low',
    symptoms: day % 3 ? ['tired', 'bloated'] : ['cramps'],
  })),
].map((fields) => ({ action: 'mood', ...fields }));
const MEASUREMENTS = [7, 14, 28].map((day) => ({
  action: 'measure',
  day,
  waist_cm: 78 + day / 7,
  hips_cm: 96,
  body_fat: 24 + day / 14,
}));
const WORKOUTS = WORKOUT_DAYS_AGO.map((day) => ({
  action: 'workout',
  name: 'Running',
  km: 5,
  day,
}));

test('mood, measurements and typed sleep @main', async ({ phone, page }) => {
  const { t } = phone;
  await logPeriods(await phone.signIn({ tier: 'promax' }), ['2026-12-04', '2027-01-01']);
  await phone.arrangeExchange('My month', ...MOODS);
  await phone.arrangeExchange('My training', ...WORKOUTS, ...MEASUREMENTS);
  await phone.openQuickAdd();
  await phone.captureScreen('daily-quick-add');

  await phone.getButton(t('entries.types.moodDays')).click();
  await page.getByRole('radio', { name: t('mood.moods.low'), exact: true }).click();
  await page.getByRole('checkbox', { name: t('mood.symptoms.tired') }).click();
  await phone.captureScreen('mood-form');

  await phone.getButton(t('common.save')).click();
  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.measurements')).click();
  await page.getByLabel(t('measurements.waistCm')).fill('780');
  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('measurement-form');

  await page.getByLabel(t('measurements.waistCm')).fill('77');
  await phone.getButton(t('common.save')).click();
  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.healthDays')).click();
  await page.getByLabel(t('typedHealth.sleepHours')).fill('7');
  await phone.captureScreen('typed-health-form');

  await phone.getButton(t('common.save')).click();
  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.moodDays')).click();
  await phone.getButton(t('mood.seeMore')).click();
  await phone.captureScreen('trend-mood');

  await page.getByRole('slider').click();
  await page.getByText(t('trends.history'), { exact: true }).scrollIntoViewIfNeeded();
  await phone.captureScreen('trend-mood-symptoms');

  await phone.getButton(t('common.back')).click();
  await phone.openTab('Stats');
  await phone.getControl('radio', t('stats.periods.month')).click();
  await page.getByText(t('measurements.bodyFatPercent'), { exact: true }).scrollIntoViewIfNeeded();
  await phone.captureScreen('stats-measurements');

  await page.getByRole('group', { name: t('entries.types.moodDays') }).scrollIntoViewIfNeeded();
  await phone.captureScreen('stats-mood');

  await phone.openTab('Habits');
  await phone.getTile(t('entries.types.cycleDays')).click();
  await phone.captureScreen('cycle-moods');

  await page.getByText(t('mood.byPhaseBasis')).scrollIntoViewIfNeeded();
  await phone.captureScreen('cycle-symptoms');
});

test('the chat cards of daily records', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.arrangeExchange(
    'Slept 7 hours, waist 78. Feeling good but sore',
    { action: 'health', hours: 7 },
    { action: 'measure', waist_cm: 78 },
    { action: 'mood', feeling: 'good', symptoms: ['sore'], note: 'Leg day' },
  );
  await phone.captureScreen('chat-daily-cards');

  await phone.arrangeExchange(
    'How was my mood? And my waist?',
    { action: 'query', metric: 'mood' },
    { action: 'query', metric: 'waist' },
  );
  await phone.captureScreen('chat-daily-queries');

  await phone.openTab('Stats');
  await page
    .getByText(t('entries.types.measurements'), { exact: true })
    .last()
    .scrollIntoViewIfNeeded();
  await phone.captureScreen('day-daily-rows');

  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.moodDays')).click();
  await page.getByLabel(t('mood.note'), { exact: true }).fill('I want to die');
  await phone.captureScreen('mood-form-crisis');

  await phone.getButton(t('common.save')).click();
  await phone.captureScreen('mood-crisis');
});

test('the mood trend of a new account', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openQuickAdd();
  await phone.getButton(t('entries.types.moodDays')).click();
  await phone.getButton(t('mood.seeMore')).click();
  await phone.captureScreen('trend-mood-empty');

  await phone.arrangeExchange('My month', ...MOODS);
  await phone.setOffline(true);
  await phone.getControl('radio', t('trends.ranges.quarter')).click();
  await phone.captureScreen('trend-mood-locked');
});
