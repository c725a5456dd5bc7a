import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWeight, PRO_MAX_ENTITLEMENT } from '@test/builders';
import { pickDateTime } from '@test/pickDateTime';
import { fillField, pressControl, renderApp } from '@test/renderApp';

async function openWeightForm(api?: InMemoryApi) {
  const app = await renderApp(api);
  await pressControl('Quick add');
  await pressControl(/Weight$/);
  return app;
}

test('a decimal comma is read as a decimal point', async () => {
  const { api } = await openWeightForm();

  await fillField('Weight', '65,4');
  await pressControl('Save');

  expect(api.listRecords('weights')).toMatchObject([{ kg: 65.4 }]);
});

test('an untouched field in pounds keeps the exact stored kilograms', async () => {
  const api = new InMemoryApi(buildAccount({ units: 'imperial' }));
  api.storeRecord('weights', buildWeight({ kg: 65.4321 }));
  await openWeightForm(api);

  await pressControl('Save');

  expect(api.listRecords('weights')).toMatchObject([{ kg: 65.4321 }, { kg: 65.4321 }]);
});

test("an out-of-range value names the range in the user's units", async () => {
  await openWeightForm(new InMemoryApi(buildAccount({ units: 'imperial' })));

  await fillField('Weight', '900');
  await pressControl('Save');

  expect(screen.getByText('Weight must be a number from 55.2 to 661.3 lb.')).toBeOnTheScreen();
});

test('a full device keeps the form open with its input', async () => {
  const { services } = await openWeightForm();
  services.storage.isFull = true;

  await fillField('Weight', '65');
  await pressControl('Save');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('65');
});

test.each([
  ['Basic', {}, '2026-12-11T12:00Z', /Your plan goes back to .*Dec 12/],
  ['Pro Max', { entitlement: PRO_MAX_ENTITLEMENT }, '1999-06-01T12:00Z', /in 2000 or later/],
])('on %s, a date that is too early is rejected', async (_, account, instant, expected) => {
  const { services } = await openWeightForm(new InMemoryApi(buildAccount(account)));
  await fillField('Weight', '65');

  await pressControl(/^Today /);
  await pickDateTime(services, 'Date', instant);
  await pressControl('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a date in 1999 is not stored, and its error names the date', async () => {
  const account = buildAccount({ entitlement: PRO_MAX_ENTITLEMENT });
  const { api, services } = await openWeightForm(new InMemoryApi(account));
  await fillField('Weight', '65');

  await pressControl(/^Today /);
  await pickDateTime(services, 'Date', '1999-06-01T12:00Z');
  await pressControl('Save');

  expect(screen.getByText('Pick a date in 2000 or later.')).toBeOnTheScreen();
  expect(api.listRecords('weights')).toEqual([]);
});

test('a date of another year is shown with its year', async () => {
  const { services } = await openWeightForm();

  await pressControl(/^Today /);
  await pickDateTime(services, 'Date', '2025-05-05T12:00Z');

  expect(screen.getByText('May 5, 2025')).toBeOnTheScreen();
});
