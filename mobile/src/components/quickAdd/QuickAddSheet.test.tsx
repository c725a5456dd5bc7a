import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@dev/fakes/inMemoryApi';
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

test('a rejected glass stays editable', async () => {
  const { api } = await renderApp();
  api.setRoute('PUT /entries/water/{id}', () => buildErrorResponse(422, 'date_in_future'));
  await addGlass();

  await pressControl('1 change needs a look');
  await pressControl('Edit');

  expect(screen.getByLabelText('Glasses')).toHaveDisplayValue('1');
});
