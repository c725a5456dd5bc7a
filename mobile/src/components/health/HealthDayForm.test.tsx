import { act, screen } from '@testing-library/react-native';

import type { RecordOf } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, TODAY } from '@test/builders';
import { buildTypedHealthDay } from '@test/dailyBuilders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

import { openHealthDayForm } from './HealthDayForm';

const YESTERDAY = '2027-01-09';

async function openForm(date: string, storedFields?: Partial<RecordOf<'healthDays'>>) {
  const api = new InMemoryApi(buildAccount());
  if (storedFields) api.storeRecord('healthDays', buildTypedHealthDay({ date, ...storedFields }));
  await renderApp(api);
  act(() => openHealthDayForm(date));
  await advanceTime(400);
  return api;
}

test('decimal hours are stored as minutes', async () => {
  const api = await openForm(TODAY);

  await fillField('Hours asleep', '7,5');
  await pressControl('Save');

  expect(api.listRecords('healthDays')).toMatchObject([{ sleepMin: 450, steps: null }]);
});

test.each([
  [TODAY, true],
  [YESTERDAY, false],
])('steps typed for %s have isStepMinimum %s', async (date, isStepMinimum) => {
  const api = await openForm(date);

  await fillField('Steps', '8,000');
  await pressControl('Save');

  expect(api.listRecords('healthDays')).toMatchObject([{ steps: 8000, isStepMinimum }]);
});

test('a later edit of the sleep leaves the steps a minimum', async () => {
  const api = await openForm(YESTERDAY, { steps: 3000, isStepMinimum: true });

  await fillField('Hours asleep', '7');
  await pressControl('Save');

  expect(api.listRecords('healthDays')).toMatchObject([{ isStepMinimum: true }]);
});

test('an emptied field clears its value', async () => {
  const api = await openForm(TODAY, { steps: 3000, sleepMin: 420 });

  await fillField('Steps', '');
  await pressControl('Save');

  expect(api.listRecords('healthDays')).toMatchObject([{ steps: null, sleepMin: 420 }]);
});

test('more than 24 hours of sleep names the range', async () => {
  await openForm(TODAY);
  await fillField('Hours asleep', '24');

  await fillField('Minutes', '30');
  await pressControl('Save');

  expect(screen.getByText(/Sleep.*0.*24 h/)).toBeOnTheScreen();
});
