import { screen } from '@testing-library/react-native';

import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMeal, TODAY } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

async function addGlass() {
  await pressControl('Quick add');
  await pressControl('+1 glass');
}

test('a glass counts at once without a network', async () => {
  const { api } = await renderApp();
  api.isReachable = false;

  await addGlass();

  expect(await screen.findByText('1 / 8')).toBeOnTheScreen();
});

test('Undo removes the added glass', async () => {
  const { api } = await renderApp();
  await addGlass();

  await pressControl('Undo');

  expect(api.listRecords('water')).toEqual([]);
});

test('a glass added after midnight counts on the new day', async () => {
  const { api, services } = await renderApp();

  services.clock.setTime('2027-01-11T07:00:00Z');
  await addGlass();

  expect(api.listRecords('water')).toMatchObject([{ localDate: '2027-01-11' }]);
});

test('Log again copies an earlier meal to today', async () => {
  const api = new InMemoryApi(buildAccount());
  api.storeRecord(
    'meals',
    buildMeal({ eatenAt: '2027-01-09T12:00:00.000Z', localDate: '2027-01-09' }),
  );
  await renderApp(api);

  await pressControl('Quick add');
  await pressControl('Log Bibimbap again');

  expect(api.listRecords('meals')[1]).toMatchObject({ kcal: 562, localDate: TODAY });
});

test('a rejected glass stays editable', async () => {
  const { api } = await renderApp();
  api.setRoute('PUT /entries/water/{id}', () => buildErrorResponse(422, 'date_in_future'));
  await addGlass();

  await pressControl('1 change needs a look');
  await pressControl('Edit');

  expect(screen.getByLabelText('Glasses')).toHaveDisplayValue('1');
});
