import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWater, buildWeight } from '@test/builders';
import { MemoryStorage } from '@test/memoryStorage';
import { startReplica } from '@test/startReplica';

let server: InMemoryApi;
let storage: MemoryStorage;

beforeEach(() => {
  server = new InMemoryApi(buildAccount());
  storage = new MemoryStorage();
});

function startApp() {
  return startReplica(server, storage);
}

test('a cold start without a network shows the stored copy', async () => {
  const water = server.storeRecord('water', buildWater());
  await startApp();
  server.isReachable = false;

  expect((await startApp()).getRecords().water).toEqual({ [water.id]: water });
});

test('changes pulled while storage was full are pulled again after a restart', async () => {
  const app = await startApp();
  storage.isFull = true;
  const water = server.storeRecord('water', buildWater());
  await app.synchronize();

  storage.isFull = false;

  expect((await startApp()).getRecords().water).toEqual({ [water.id]: water });
});

test.each(['copy.water', 'copy.header'])('a corrupt %s is rebuilt from the server', async (key) => {
  const water = server.storeRecord('water', buildWater());
  await startApp();

  storage.values.set(key, '[{"id": ');

  expect((await startApp()).getRecords().water).toEqual({ [water.id]: water });
});

describe('a stored copy that lacks a collection', () => {
  test('shows the other collections offline', async () => {
    const water = server.storeRecord('water', buildWater());
    await startApp();
    storage.values.delete('copy.meals');
    server.isReachable = false;

    expect((await startApp()).getRecords().water).toEqual({ [water.id]: water });
  });

  test('is complete again after the next pull', async () => {
    await startApp();
    storage.values.delete('copy.meals');

    await startApp();

    expect(storage.values.get('copy.meals')).toBe('[]');
  });
});

test('a rebuild that is interrupted while saving starts again', async () => {
  const water = server.storeRecord('water', buildWater());
  await startApp();
  storage.values.set('copy.meals', '[{"id": ');
  server.isReachable = false;
  const app = await startApp();
  const setItem = jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
    if (key === 'copy.messages') throw new Error('database or disk is full');
    storage.values.set(key, value);
  });
  await app.stop();

  setItem.mockRestore();
  server.isReachable = true;

  expect((await startApp()).getRecords().water).toEqual({ [water.id]: water });
});

test('a restart keeps only the latest weight from before the last 30 days', async () => {
  const oldDay = { at: '2026-06-01T12:00:00.000Z', localDate: '2026-06-01' };
  const olderDay = { at: '2026-05-01T12:00:00.000Z', localDate: '2026-05-01' };
  server.storeRecord('water', buildWater(oldDay));
  server.storeRecord('weights', buildWeight(olderDay));
  const latestWeight = server.storeRecord('weights', buildWeight(oldDay));
  await startApp();

  const { water, weights } = (await startApp()).getRecords();

  expect({ ...water, ...weights }).toEqual({ [latestWeight.id]: latestWeight });
});

test('a stored account without a revision opens with revision 0', async () => {
  const account = { ...server.account, revision: undefined };
  storage.values.set('copy.header', JSON.stringify({ account, cursor: 1 }));
  server.isReachable = false;

  expect((await startApp()).getAccount()).toEqual({ ...server.account, revision: 0 });
});
