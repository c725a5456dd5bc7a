import type { TrendRange } from '@/domain/stats/trends';

import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function selectOption(phone: Phone, name: string): Promise<void> {
  await phone.getControl('radio', name).click();
}

async function selectRange(phone: Phone, range: TrendRange): Promise<void> {
  await selectOption(phone, phone.t(`trends.ranges.${range}`));
}

async function openTile(phone: Phone, label: string): Promise<void> {
  await phone
    .getButton(new RegExp(`^${label} `))
    .first()
    .click();
}

test('the weight trend @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Stats');
  await openTile(phone, t('entries.types.weights'));
  await selectRange(phone, 'quarter');
  await phone.captureScreen('trend-weight');
  await selectRange(phone, 'month');
  await page.getByRole('slider').click();
  await phone.captureScreen('trend-weight-touched');
  await selectRange(phone, 'all');
  await page.getByText(t('measurements.waistCm'), { exact: true }).click();
  await phone.captureScreen('trend-waist');
});

test('trends as bars', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Stats');
  await phone.getCard(t('entries.fields.kcal')).getByRole('link').click();
  await phone.captureScreen('trend-calories');
  await phone.getButton(t('common.back')).click();
  await openTile(phone, t('health.steps'));
  await selectRange(phone, 'halfYear');
  await page.getByRole('slider').click();
  await phone.captureScreen('trend-steps');
  await phone.setOffline(true);
  await selectRange(phone, 'year');
  await phone.captureScreen('trend-error');
});

test('a trend beyond the history window', async ({ phone }) => {
  await phone.signIn({ hasHistory: true, units: 'imperial' });
  await phone.openTab('Stats');
  await openTile(phone, phone.t('entries.types.weights'));
  await selectRange(phone, 'quarter');
  await phone.captureScreen('trend-locked');
  await phone.getButton(phone.t('common.back')).click();
  await phone.getButton(phone.t('common.today')).click();
  await phone.getButton(phone.t('common.previousMonth'), phone.getSheet()).click();
  await phone.captureScreen('stats-calendar-locked');
});

test('the trends of a new account', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('Stats');
  await openTile(phone, t('entries.types.water'));
  await phone.captureScreen('trend-empty');
  await phone.getButton(t('common.back')).click();
  await openTile(phone, t('entries.types.weights'));
  await phone.captureScreen('trend-weight-new');
});

test('a year of stats and the calendar @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Stats');
  await phone.getButton(t('common.today')).click();
  await phone.getButton(t('common.previousMonth'), phone.getSheet()).click();
  await phone.captureScreen('stats-calendar');
  await phone.getButton(t('common.today'), phone.getSheet()).click();
  await selectOption(phone, t('stats.periods.year'));
  await phone.getButton(t('stats.previous.year')).click();
  await phone
    .getCard(t('entries.fields.kcal'))
    .getByRole('slider')
    .click({ position: { x: 250, y: 50 } });
  await phone.captureScreen('stats-year');
  await phone.getCard(t('entries.types.weights')).evaluate((card) => card.scrollIntoView());
  await phone.captureScreen('stats-year-weight');
  await phone.getCard(t('entries.types.moodDays')).evaluate((card) => card.scrollIntoView());
  await phone.captureScreen('stats-year-mood');
});

test('stats of only sleep and mood', async ({ phone }) => {
  const api = await phone.signIn({ hasHistory: true });
  await api.PATCH('/account', {
    body: {
      mealTracking: false,
      weightTracking: false,
      workoutTracking: false,
      waterTracking: false,
      stepTracking: false,
      fastingTracking: false,
    },
  });
  await phone.openTab('Stats');
  await phone.captureScreen('stats-day-sleep-and-mood');
  await selectOption(phone, phone.t('stats.periods.week'));
  await phone.getButton(phone.t('stats.previous.week')).click();
  await phone.captureScreen('stats-week-sleep-and-mood');
});
