import { screen } from '@testing-library/react-native';

import type { Water } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWater } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

const LATER = '2027-01-10T12:30:00.000Z';

/** Adds a glass, of which another device has already stored a newer version with `changes`. */
async function loseConflict(changes: Partial<Water>) {
  const api = new InMemoryApi(buildAccount());
  api.setRoute('PUT /entries/water/{id}', async (request) => {
    const water = await request.json();
    api.storeRecord('water', buildWater({ id: water.id, updatedAt: LATER, ...changes }));
    return api.storeRecord('water', water);
  });
  await renderApp(api);
  await pressControl('Quick add');
  await pressControl('+1 glass');
  await pressControl('1 change needs a look');
  return api;
}

test("the notice shows the other device's version", async () => {
  await loseConflict({ glasses: 3 });

  expect(screen.getByText(/changed this to: Water · 3 glasses/)).toBeOnTheScreen();
});

test('the notice says that the other device deleted the record', async () => {
  await loseConflict({ deletedAt: LATER });

  expect(screen.getByText(/Another device deleted this/)).toBeOnTheScreen();
});

test("Use mine stores this device's version", async () => {
  const api = await loseConflict({ glasses: 3 });

  await pressControl('Use mine');

  expect(api.listRecords('water')).toMatchObject([{ glasses: 1 }]);
});

test('Keep theirs removes the notice', async () => {
  await loseConflict({ glasses: 3 });

  await pressControl('Keep theirs');

  expect(screen.queryByText('1 change needs a look')).not.toBeOnTheScreen();
});
