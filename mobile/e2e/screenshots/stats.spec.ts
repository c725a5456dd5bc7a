import { randomUUID } from 'node:crypto';

import { readData } from '@/api/client';
import { buildManualItem, buildNameOnlyItem } from '@/domain/entries/mealItems';
import type { Period } from '@/domain/stats/periods';

import { logPeriods } from '../support/arrangeCycleAndFasting';
import { arrangeMeal } from '../support/arrangeMeals';
import { START_TIME, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function selectPeriod(phone: Phone, period: Period): Promise<void> {
  const name = phone.t(`stats.periods.${period}`);
  await phone.page.getByRole('radio', { name, exact: true }).click();
}

async function showPreviousPeriod(phone: Phone, period: Period): Promise<void> {
  await phone.getButton(phone.t(`stats.previous.${period}`)).click();
}

async function scrollToCard(phone: Phone, title: string): Promise<void> {
  await phone.getCard(title).evaluate((card) => card.scrollIntoView());
}

test('stats with history @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Stats');
  await phone.captureScreen('stats-day');
  await phone.getEntryRows().last().scrollIntoViewIfNeeded();
  await phone.captureScreen('stats-day-entries');

  await selectPeriod(phone, 'week');
  await showPreviousPeriod(phone, 'week');
  await phone.captureScreen('stats-week');
  await scrollToCard(phone, t('entries.types.weights'));
  await phone.captureScreen('stats-week-weight');

  await phone.getCard(t('entries.types.weights')).getByRole('slider').click();
  await phone.captureScreen('stats-day-sheet');
  await phone.getButton(t('common.close')).click({ position: { x: 10, y: 10 } });

  await selectPeriod(phone, 'month');
  await showPreviousPeriod(phone, 'month');
  await phone.captureScreen('stats-month');
  await scrollToCard(phone, t('entries.types.weights'));
  await phone.captureScreen('stats-month-weight');
  await scrollToCard(phone, t('health.steps'));
  await phone.captureScreen('stats-month-health');
});

test('stats of a new account', async ({ phone }) => {
  await phone.signIn({ units: 'imperial' });
  await phone.openTab('Stats');
  await phone.captureScreen('stats-day-empty');
  await selectPeriod(phone, 'week');
  await phone.captureScreen('stats-week-empty');

  await phone.openQuickAdd();
  await phone.getButton(phone.t('entries.types.weights')).click();
  await phone.page.getByRole('textbox', { name: phone.t('entries.fields.weight') }).fill('147.5');
  await phone.getButton(phone.t('common.save')).click();
  await phone.captureScreen('stats-week-one-point');
});

test('a weight trend with a gap', async ({ phone }) => {
  const api = await phone.signIn({ tier: 'promax' });
  for (const [day, kg] of Object.entries({ '03': 67.2, '05': 66.6, '20': 65.9, '23': 65.3 })) {
    const at = `2026-12-${day}T12:00:00.000Z`;
    const body = { at, kg, timezone: 'UTC', updatedAt: at };
    await readData(
      api.PUT('/entries/weights/{id}', { params: { path: { id: randomUUID() } }, body }),
    );
  }
  await phone.openTab('Stats');
  await selectPeriod(phone, 'month');
  await showPreviousPeriod(phone, 'month');
  await phone.captureScreen('stats-month-gap');
});

test('stats beyond the history window', async ({ phone }) => {
  await phone.signIn({ hasHistory: true, units: 'imperial' });
  await phone.openTab('Stats');
  await selectPeriod(phone, 'month');
  await phone.captureScreen('stats-month-current');
  await showPreviousPeriod(phone, 'month');
  await phone.captureScreen('stats-month-partly-locked');
  await showPreviousPeriod(phone, 'month');
  await phone.captureScreen('stats-month-locked');
});

test('stats offline', async ({ phone }) => {
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Stats');
  await phone.getEntryRows().first().waitFor();
  await phone.setOffline(true);
  await selectPeriod(phone, 'month');
  await phone.captureScreen('stats-offline');
  await showPreviousPeriod(phone, 'month');
  await showPreviousPeriod(phone, 'month');
  await phone.captureScreen('stats-error');
});

test('a weight that waits to sync', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ hasHistory: true });
  await phone.openTab('Stats');
  await selectPeriod(phone, 'week');
  await showPreviousPeriod(phone, 'week');
  await phone.getCard(t('entries.types.weights')).getByRole('slider').click();
  await phone.setOffline(true);
  await phone.getButton(t('common.add'), phone.getSheet()).click();
  await phone.getButton(t('entries.types.weights'), phone.getSheet()).click();
  await page.getByRole('textbox', { name: t('entries.fields.weight') }).fill('69');
  await phone.getButton(t('common.save')).click();
  await phone.getButton(t('common.add'), phone.getSheet()).waitFor();
  await phone.captureScreen('stats-day-sheet-after-adding');

  await phone.getButton(t('common.close')).click({ position: { x: 10, y: 10 } });
  await scrollToCard(phone, t('entries.types.weights'));
  await phone.captureScreen('stats-weight-unsynced');
});

test('stats of only the cycle and mood @main', async ({ phone }) => {
  const api = await phone.signIn({ tier: 'promax' });
  await logPeriods(api, ['2026-11-06', '2026-12-04', '2026-12-31']);
  await api.PATCH('/account', {
    body: {
      mealTracking: false,
      weightTracking: false,
      workoutTracking: false,
      waterTracking: false,
      stepTracking: false,
      sleepTracking: false,
      fastingTracking: false,
    },
  });
  await phone.arrangeExchange('Feeling good', { action: 'mood', feeling: 'good' });
  await phone.openTab('Stats');
  await selectPeriod(phone, 'week');
  await phone.captureScreen('stats-week-cycle');
  await selectPeriod(phone, 'month');
  await phone.captureScreen('stats-month-cycle');
  await selectPeriod(phone, 'year');
  await showPreviousPeriod(phone, 'year');
  await phone.captureScreen('stats-year-cycle');
  await selectPeriod(phone, 'week');
  await phone.captureScreen('stats-past-week-cycle');
  await showPreviousPeriod(phone, 'week');
  await phone.captureScreen('stats-week-without-period');
  await selectPeriod(phone, 'year');
  await showPreviousPeriod(phone, 'year');
  await phone.captureScreen('stats-year-cycle-empty');
});

test('a day with a name-only food @main', async ({ phone }) => {
  const api = await phone.signIn();
  await arrangeMeal(api, {
    description: 'Rice, Stew',
    kcal: 205,
    proteinG: 4,
    eatenAt: START_TIME,
    mealType: 'breakfast',
    items: [buildManualItem('Rice', { kcal: 205, proteinG: 4 }), buildNameOnlyItem('Stew')],
  });
  await phone.openTab('Stats');
  await phone.getEntryRows().first().waitFor();
  await phone.captureScreen('stats-day-unknown-kcal');
  await phone.getEntryRows().first().click();
  await phone.captureScreen('meal-form-unknown-kcal');
});
