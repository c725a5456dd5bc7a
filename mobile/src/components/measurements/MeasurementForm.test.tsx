import { screen } from '@testing-library/react-native';

import type { Units } from '@/api/types';
import type { Measurement } from '@/domain/measurements/measurements';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { buildMeasurement } from '@test/dailyBuilders';
import { pickDateTime } from '@test/pickDateTime';
import { fillField, pressControl, renderApp } from '@test/renderApp';

async function openForm(units: Units, storedFields?: Partial<Measurement>) {
  const api = new InMemoryApi(buildAccount({ units }));
  if (storedFields) api.storeRecord('measurements', buildMeasurement(api.account.id, storedFields));
  const app = await renderApp(api);
  await pressControl('Quick add');
  await pressControl('Measurements');
  return app;
}

test('inches are stored as centimetres', async () => {
  const { api } = await openForm('imperial');

  await fillField('Waist', '30');
  await pressControl('Save');

  expect(api.listRecords('measurements')).toMatchObject([{ waistCm: 76.2, hipsCm: null }]);
});

test('an untouched field keeps its unrounded value', async () => {
  const { api } = await openForm('imperial', { waistCm: 78 });

  await fillField('Body fat', '24,5');
  await pressControl('Save');

  expect(api.listRecords('measurements')).toMatchObject([{ waistCm: 78, bodyFatPercent: 24.5 }]);
});

test('an impossible value names the field and its range', async () => {
  await openForm('metric');

  await fillField('Waist', '780');
  await pressControl('Save');

  expect(screen.getByText(/Waist.*40.*250 cm/)).toBeOnTheScreen();
});

test('picking a logged date joins the typed value with the stored ones', async () => {
  const { api, services } = await openForm('metric', { date: '2027-01-08', hipsCm: 96 });
  await fillField('Waist', '78');
  await pressControl('Today');

  await pickDateTime(services, 'Date', '2027-01-08T00:00:00Z');
  await pressControl('Save');

  expect(api.listRecords('measurements')).toMatchObject([{ waistCm: 78, hipsCm: 96 }]);
});
