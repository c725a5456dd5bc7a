import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWeight } from '@test/builders';
import { pickDateTime } from '@test/pickDateTime';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

const AFTER_MIDNIGHT = '2027-01-11T01:00:00.000Z';

function createApi() {
  const dayStartChanges = [{ since: '2027-01-01T12:00:00.000Z', hour: 4 }];
  return new InMemoryApi(buildAccount({ dayStartHour: 4, dayStartChanges }));
}

async function openWeightFormAt(instant: string) {
  jest.setSystemTime(new Date(instant));
  const app = await renderApp(createApi());
  await pressControl('Quick add');
  await pressControl(/Weight$/);
  await fillField('Weight', '65');
  await pressControl(/^Today /);
  return app;
}

test('a form at 01:00 says which day the entry counts toward', async () => {
  await openWeightFormAt(AFTER_MIDNIGHT);

  expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
  expect(screen.getByText('After midnight, so it counts toward Sunday.')).toBeOnTheScreen();
});

test.each([
  [AFTER_MIDNIGHT, 'Time', '2027-01-11T23:00Z', '2027-01-10T23:00:00.000Z', '2027-01-10'],
  [AFTER_MIDNIGHT, 'Date', '2027-01-08T01:00Z', '2027-01-09T01:00:00.000Z', '2027-01-08'],
  ['2027-01-11T12:00Z', 'Time', '2027-01-11T01:00Z', AFTER_MIDNIGHT, '2027-01-10'],
])('at %s, the %s picked as %s saves %s on %s', async (now, label, picked, at, localDate) => {
  const { api, services } = await openWeightFormAt(now);

  await pickDateTime(services, label, picked);
  await pressControl('Save');

  expect(api.listRecords('weights')).toMatchObject([{ at, localDate }]);
});

test('an edit keeps the stored date of an entry whose time is unchanged', async () => {
  const api = createApi();
  api.storeRecord(
    'weights',
    buildWeight({ at: '2027-01-10T01:00:00.000Z', localDate: '2027-01-10', kg: 65 }),
  );
  await renderApp(api);
  await pressControl(/Stats$/, 'tab');
  await pressControl(/^1:00/);

  await fillField('Weight', '66');
  await pressControl('Save');

  expect(api.listRecords('weights')).toMatchObject([{ kg: 66, localDate: '2027-01-10' }]);
});

test('an open app changes the day at the day start', async () => {
  jest.setSystemTime(new Date('2027-01-11T03:59:00Z'));
  const api = createApi();
  api.storeRecord('weights', buildWeight({ at: AFTER_MIDNIGHT, localDate: '2027-01-10', kg: 65 }));
  await renderApp(api);
  await pressControl(/Stats$/, 'tab');
  const rowName = /^1:00/;
  expect(screen.getByRole('button', { name: rowName })).toBeOnTheScreen();

  await advanceTime(75_000);

  expect(screen.queryByRole('button', { name: rowName })).not.toBeOnTheScreen();
});
