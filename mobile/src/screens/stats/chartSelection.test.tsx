import { fireEvent, screen } from '@testing-library/react-native';

import { buildNameOnlyItem } from '@/domain/entries/mealItems';
import { buildEmptyDay } from '@/domain/stats/statsDays';
import { buildMeal, buildWater, PRO_MAX_ENTITLEMENT } from '@test/builders';
import { createStatsApi, getCard, openStats } from '@test/openStats';
import { advanceTime, fillField, pressControl } from '@test/renderApp';

async function triggerChartAction(actionName: string) {
  fireEvent(getCard('Calories').getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(400);
}

/** Steps back from the last column, which is step 1. */
async function selectChartColumn(stepCount: number) {
  for (let step = 0; step < stepCount; step++) await triggerChartAction('decrement');
}

test('a chart has a summary for screen readers', async () => {
  const api = createStatsApi();
  api.storeRecord('water', buildWater({ glasses: 1, localDate: '2027-01-05' }));
  api.storeRecord('water', buildWater({ glasses: 7 }));

  await openStats(api, 'Week');

  expect(getCard('Water').getByRole('slider')).toHaveAccessibleName(
    'Water chart. 2 days with data. Lowest 1 glass, highest 7 glasses.',
  );
});

test('a screen reader steps to a day in a chart', async () => {
  const api = createStatsApi();
  api.storeRecord('meals', buildMeal({ localDate: '2027-01-09' }));
  await openStats(api, 'Week');

  await selectChartColumn(2);

  expect(getCard('Calories').getByRole('slider')).toHaveAccessibilityValue({
    text: 'Sat, Jan 9: 562 kcal',
  });
});

test('activating a day in a chart lists its entries', async () => {
  const api = createStatsApi();
  api.storeRecord('meals', buildMeal({ localDate: '2027-01-05' }));
  await openStats(api, 'Week');

  await selectChartColumn(6);
  await triggerChartAction('activate');

  expect(screen.getByText('Bibimbap')).toBeOnTheScreen();
});

test("a day's sheet marks a total that omits a name-only food", async () => {
  const api = createStatsApi();
  const localDate = '2027-01-05';
  api.storeRecord('meals', buildMeal({ localDate }));
  api.storeRecord('meals', buildMeal({ localDate, kcal: 0, items: [buildNameOnlyItem('Stew')] }));
  await openStats(api, 'Week');

  await selectChartColumn(6);
  await triggerChartAction('activate');

  expect(screen.getByText(/^At least 562\skcal/)).toBeOnTheScreen();
});

test("a day's sheet returns after an entry is added to it", async () => {
  const api = createStatsApi();
  api.storeRecord('meals', buildMeal({ localDate: '2027-01-05' }));
  await openStats(api, 'Week');
  await selectChartColumn(6);
  await triggerChartAction('activate');

  await pressControl('Add');
  await pressControl(/Weight$/);
  await fillField('Weight', '65');
  await pressControl('Save');
  await advanceTime(1000);

  expect(screen.getByText('Bibimbap')).toBeOnTheScreen();
});

test('the entries of an older day load on demand', async () => {
  const api = createStatsApi(
    { days: [{ ...buildEmptyDay('2026-12-01'), isLogged: true, kcalIn: 562 }] },
    { entitlement: PRO_MAX_ENTITLEMENT },
  );
  api.setRoute('GET /entries', () => ({ meals: [buildMeal({ localDate: '2026-12-01' })] }));
  await openStats(api, 'Month');
  await pressControl('Previous month');

  await selectChartColumn(31);
  await triggerChartAction('activate');

  expect(screen.getByText('Bibimbap')).toBeOnTheScreen();
});

test('a month in Year shows the mean of its logged days', async () => {
  const api = createStatsApi();
  api.storeRecord('meals', buildMeal({ kcal: 1000, localDate: '2027-01-05' }));
  api.storeRecord('meals', buildMeal({ kcal: 2000 }));
  await openStats(api, 'Year');

  await selectChartColumn(1);

  expect(screen.getByText('January · average 1,500 kcal')).toBeOnTheScreen();
});
