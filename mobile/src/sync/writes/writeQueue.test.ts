import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMeal, buildWater } from '@test/builders';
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

test('a queued write is retried automatically', async () => {
  const app = await startApp();
  server.isReachable = false;
  await app.saveRecord('water', buildWater());
  await jest.advanceTimersByTimeAsync(0);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.listRecords('water')).toHaveLength(1);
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

test('a write that keeps failing on the server does not block pulls', async () => {
  const app = await startApp();
  server.setRoute('PUT /entries/meals/{id}', () => buildErrorResponse(500, 'internal_error'));
  await app.saveRecord('meals', buildMeal());

  const water = server.storeRecord('water', buildWater());
  await app.synchronize();

  expect(app.getRecords().water).toEqual({ [water.id]: water });
});

test('a write that cannot be stored is rejected and not shown', async () => {
  const app = await startApp();
  storage.isFull = true;

  await expect(app.saveRecord('water', buildWater())).rejects.toMatchObject({
    code: 'storage_unavailable',
  });
  expect(app.getRecords().water).toEqual({});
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

test('a pull keeps a rejected write in the queue', async () => {
  const meal = buildMeal({ kcal: 100 });
  const app = await startApp();
  rejectMeals();
  await app.saveRecord('meals', { ...meal, kcal: 200 });

  server.storeRecord('meals', meal);
  await app.synchronize();

  expect(app.getQueue()).toMatchObject([{ payload: { record: { kcal: 200 } } }]);
});

test('a rejected write is not among the records', async () => {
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
