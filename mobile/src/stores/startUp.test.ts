import { shiftDate } from '@/domain/dates';
import { getAccountStorage, getDeviceStorage } from '@/sync/storageKeys';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMeal,
  buildMessage,
  buildPromise,
  buildReport,
  buildWater,
  buildWeight,
  buildWorkout,
  TODAY,
} from '@test/builders';
import { buildCycleDay } from '@test/cycleAndFastingBuilders';
import { buildGoal } from '@test/goalBuilders';
import { startSignedIn, startStores } from '@test/startStores';

function storeDay(api: InMemoryApi, localDate: string) {
  const at = `${localDate}T08:00:00.000Z`;
  api.storeRecord('meals', buildMeal({ localDate, eatenAt: at }));
  api.storeRecord('water', buildWater({ localDate, at }));
  api.storeRecord('weights', buildWeight({ localDate, at }));
  api.storeRecord('messages', buildMessage({ createdAt: at }));
  api.storeRecord('reports', buildReport({ date: localDate }));
  api.storeRecord('goals', buildGoal({ startDate: localDate }));
  api.storeRecord('workouts', buildWorkout({ localDate }));
  api.storeRecord('cycleDays', buildCycleDay(api.account.id, { date: localDate }));
  api.storeRecord('promises', buildPromise({ deletedAt: at }));
}

/** Returns the bytes that a launch reads after `dayCount` days of use. */
async function countBytesReadAtStartUp(dayCount: number) {
  const api = new InMemoryApi(buildAccount());
  const dates = Array.from({ length: dayCount }, (_, index) => shiftDate(TODAY, -index));
  for (const date of dates) storeDay(api, date);
  const { services, session } = await startSignedIn(api);
  for (const date of dates) session.queryClient.setQueryData(['user', 'stats', date], {});
  await jest.advanceTimersByTimeAsync(5000);
  await session.close();

  const getItem = jest.spyOn(services.storage, 'getItem');
  await startStores(services);
  const byteCounts = { cycleDays: 0, otherKeys: 0 };
  for (const [index, [key]] of getItem.mock.calls.entries()) {
    const byteCount = Buffer.byteLength((await getItem.mock.results[index]?.value) ?? '');
    byteCounts[key.endsWith('copy.cycleDays') ? 'cycleDays' : 'otherKeys'] += byteCount;
  }
  return byteCounts;
}

test('apart from cycle days, the bytes read do not grow with history', async () => {
  const shortHistory = await countBytesReadAtStartUp(70);
  const longHistory = await countBytesReadAtStartUp(700);

  expect(longHistory.otherKeys / shortHistory.otherKeys).toBeCloseTo(1);
});

test('a year of daily cycle days adds less than 100 KB to the bytes read', async () => {
  const { cycleDays } = await countBytesReadAtStartUp(365);

  expect(cycleDays).toBeLessThan(100_000);
});

test('cycle days of every age are available offline', async () => {
  const api = new InMemoryApi(buildAccount());
  const day = api.storeRecord('cycleDays', buildCycleDay(api.account.id, { date: '2019-03-01' }));
  const { services, session } = await startSignedIn(api);
  await session.close();
  api.isReachable = false;

  const { replica } = (await startStores(services)).session;

  expect(replica.store.getState().records.cycleDays).toEqual({ [day.id]: day });
});

const INVALID_VALUES = ['{}', '7', '[null]', '{"account":{},"cursor":9,"payload":{}}'];

describe.each(INVALID_VALUES)('the invalid value %s', (json) => {
  afterEach(() => jest.restoreAllMocks());

  async function restartWithInvalidKey(key: string) {
    const { api, services, session } = await startSignedIn();
    await session.close();
    const water = api.storeRecord('water', buildWater());
    await getAccountStorage(services.storage, api.account.id).setItem(key, json);
    return { water, ...(await startStores(services)).session };
  }

  test.each(['copy.header', 'copy.water'])('at %s is replaced by a pull', async (key) => {
    const { replica, water } = await restartWithInvalidKey(key);

    expect(replica.store.getState().records.water).toEqual({ [water.id]: water });
  });

  test('in the write queue is ignored', async () => {
    const { replica } = await restartWithInvalidKey('writes.1');

    expect(replica.writeQueue.store.getState().items).toEqual([]);
  });

  test('in the outbox is ignored', async () => {
    const { outbox } = await restartWithInvalidKey('outbox.1');

    expect(outbox.queue.store.getState().items).toEqual([]);
  });

  test('in the query cache is ignored', async () => {
    // Outside production builds, the library logs why it discards a cache.
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();

    const { queryClient } = await restartWithInvalidKey('queries');

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('as the health connection means disconnected', async () => {
    const { healthConnection } = await restartWithInvalidKey('healthConnection');

    expect(healthConnection.store.getState().status).toBe('disconnected');
  });
});

test('an invalid preference gets its default, and the others are kept', async () => {
  const { services } = await startSignedIn();
  const stored = { state: { colorScheme: 7, isLockEnabled: true }, version: 0 };
  await getDeviceStorage(services.storage).setItem('preferences', JSON.stringify(stored));

  const { preferences } = (await startStores(services)).stores;

  expect(preferences.getState()).toMatchObject({ colorScheme: 'system', isLockEnabled: true });
});
