import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMeal,
  buildWater,
  buildWeight,
  PRO_MAX_ENTITLEMENT,
} from '@test/builders';
import { buildCycleDay } from '@test/cycleAndFastingBuilders';
import { MemoryStorage } from '@test/memoryStorage';
import { startReplica } from '@test/startReplica';

let server: InMemoryApi;
let storage: MemoryStorage;
let fetchFromServer: jest.Mock<Promise<Response>, [Request]>;

beforeEach(() => {
  server = new InMemoryApi(buildAccount());
  storage = new MemoryStorage();
  fetchFromServer = jest.fn(server.fetch);
});

function startApp() {
  return startReplica({ baseUrl: server.baseUrl, fetch: fetchFromServer }, storage);
}

function rejectNextRequest() {
  fetchFromServer.mockResolvedValueOnce(buildErrorResponse(422, 'validation_failed'));
}

function rejectMeals() {
  server.setRoute('PUT /entries/meals/{id}', () => buildErrorResponse(422, 'date_in_future'));
}

test('a cold start without a network shows the stored copy', async () => {
  const water = server.storeRecord('water', buildWater());
  await startApp();
  server.isReachable = false;

  expect((await startApp()).getRecords().water).toEqual({ [water.id]: water });
});

test('the first pull adds the cycle days that the snapshot omits', async () => {
  const oldDay = { ...buildCycleDay(server.account.id, { date: '2019-03-01' }), revision: 1 };
  const snapshot = await (await server.fetch(new Request(`${server.baseUrl}/sync`))).json();
  server.setRoute('GET /sync', () => ({ ...snapshot, omittedCycleYears: [2019] }));
  server.setRoute('GET /entries/cycle-days', () => [oldDay]);

  expect((await startApp()).getRecords().cycleDays).toEqual({ [oldDay.id]: oldDay });
});

test('a queued write is retried automatically', async () => {
  const app = await startApp();
  server.isReachable = false;
  await app.saveRecord('water', buildWater());
  await jest.advanceTimersByTimeAsync(0);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.listRecords('water')).toHaveLength(1);
});

test('a pull keeps a rejected write in the queue', async () => {
  const meal = buildMeal({ kcal: 100 });
  const app = await startApp();
  rejectMeals();
  await app.saveRecord('meals', { ...meal, kcal: 200 });

  server.storeRecord('meals', meal);
  await app.synchronize();

  expect(app.getQueue()).toMatchObject([{ payload: { record: { kcal: 200 } } }]);
});

test('a rejected write counts nowhere', async () => {
  const app = await startApp();
  rejectMeals();

  await app.saveRecord('meals', buildMeal());
  await app.synchronize();

  expect(app.getRecords().meals).toEqual({});
});

test('a rejected write does not block later writes', async () => {
  const app = await startApp();
  rejectMeals();

  await app.saveRecord('meals', buildMeal());
  await app.saveRecord('water', buildWater());
  await app.synchronize();

  expect(server.listRecords('water')).toHaveLength(1);
  expect(app.getQueue()).toMatchObject([{ rejection: { code: 'date_in_future' } }]);
});

test('deleting a rejected record clears its rejection', async () => {
  const meal = buildMeal();
  const app = await startApp();
  rejectMeals();
  await app.saveRecord('meals', meal);
  await app.synchronize();

  await app.deleteRecord('meals', meal);
  await app.synchronize();

  expect(app.getQueue()).toEqual([]);
});

test("a proxy's error page leaves a write pending", async () => {
  const app = await startApp();
  server.setRoute(
    'PUT /entries/water/{id}',
    () => new Response('<h1>Blocked</h1>', { status: 403 }),
  );

  await app.saveRecord('water', buildWater());
  await app.synchronize();

  expect(app.getQueue()).toMatchObject([{ rejection: null }]);
});

test('a write that cannot be stored is rejected and not shown', async () => {
  const app = await startApp();
  storage.isFull = true;

  await expect(app.saveRecord('water', buildWater())).rejects.toMatchObject({
    code: 'storage_unavailable',
  });
  expect(app.getRecords().water).toEqual({});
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

test('one corrupt queue item does not lose the others', async () => {
  const app = await startApp();
  server.isReachable = false;
  await app.saveRecord('water', buildWater({ glasses: 1 }));
  await app.saveRecord('water', buildWater({ glasses: 2 }));
  await app.synchronize();

  storage.values.set('writes.1', '\u0000');
  server.isReachable = true;
  await startApp();

  expect(server.listRecords('water')).toMatchObject([{ glasses: 2 }]);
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

test('a corrected setting replaces its rejected value', async () => {
  const app = await startApp();
  rejectNextRequest();
  await app.enqueueWrite({ kind: 'profile', changes: { calorieTarget: 100 } });
  await app.synchronize();

  await app.enqueueWrite({ kind: 'profile', changes: { calorieTarget: 1800 } });
  await app.synchronize();

  expect(app.getAccount().targets.calorieTarget).toBe(1800);
});

test('a rejected setting stays queued when another setting changes', async () => {
  const app = await startApp();
  rejectNextRequest();
  await app.enqueueWrite({ kind: 'profile', changes: { calorieTarget: 100 } });
  await app.synchronize();

  await app.enqueueWrite({ kind: 'profile', changes: { glassMl: 300 } });
  await app.synchronize();

  expect(app.getQueue()).toMatchObject([{ payload: { changes: { calorieTarget: 100 } } }]);
});

test('a write that keeps failing on the server does not block pulls', async () => {
  const app = await startApp();
  server.setRoute('PUT /entries/meals/{id}', () => buildErrorResponse(500, 'internal_error'));
  await app.saveRecord('meals', buildMeal());

  const water = server.storeRecord('water', buildWater());
  await app.synchronize();

  expect(app.getRecords().water).toEqual({ [water.id]: water });
});

test('a slow pull does not undo a newer account', async () => {
  const app = await startApp();
  fetchFromServer.mockImplementationOnce(async (request) => {
    const staleResponse = await server.fetch(request);
    app.mergeServerChanges({ account: server.updateAccount({ entitlement: PRO_MAX_ENTITLEMENT }) });
    return staleResponse;
  });

  await app.synchronize();

  expect(app.getAccount().entitlement.tier).toBe('promax');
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

test('an account that changes without a new revision is applied', async () => {
  const app = await startApp();

  server.account = { ...server.account, aiUsage: { date: '2027-01-11', limit: 15, remaining: 15 } };
  await app.synchronize();

  expect(app.getAccount().aiUsage.date).toBe('2027-01-11');
});

test('a new revision alone keeps the identity of the profile', async () => {
  const app = await startApp();
  const { profile } = app.getAccount();

  server.updateAccount({});
  await app.synchronize();

  expect(app.getAccount().profile).toBe(profile);
});

test('a stored account without a revision opens with revision 0', async () => {
  const account = { ...server.account, revision: undefined };
  storage.values.set('copy.header', JSON.stringify({ account, cursor: 1 }));
  server.isReachable = false;

  expect((await startApp()).getAccount()).toEqual({ ...server.account, revision: 0 });
});

describe('a snapshot that replaces a copy', () => {
  /** Starts the app, then restores the server to before its glass of water and change of units. */
  async function startAppAndRestoreServer() {
    const backup = await (await server.fetch(new Request(`${server.baseUrl}/sync`))).json();
    server.storeRecord('water', buildWater());
    server.updateAccount({ units: 'imperial' });
    const app = await startApp();
    server.setRoute('GET /sync', () => backup);
    return app;
  }

  test('removes the records that the server no longer has', async () => {
    const app = await startAppAndRestoreServer();

    await app.synchronize();

    expect(app.getRecords().water).toEqual({});
  });

  test('replaces an account that has a higher revision', async () => {
    const app = await startAppAndRestoreServer();

    await app.synchronize();

    expect(app.getAccount().units).toBe('metric');
  });

  test('keeps the queued writes', async () => {
    const meal = buildMeal();
    const app = await startAppAndRestoreServer();
    rejectMeals();
    await app.saveRecord('meals', meal);

    await app.synchronize();

    expect(app.getQueue()).toMatchObject([{ payload: { record: { id: meal.id } } }]);
  });
});
