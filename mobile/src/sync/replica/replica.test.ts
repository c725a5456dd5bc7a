import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMeal, buildWater, PRO_MAX_ENTITLEMENT } from '@test/builders';
import { buildCycleDay } from '@test/cycleAndFastingBuilders';
import { startReplica } from '@test/startReplica';

let server: InMemoryApi;
let fetchFromServer: jest.Mock<Promise<Response>, [Request]>;

beforeEach(() => {
  server = new InMemoryApi(buildAccount());
  fetchFromServer = jest.fn(server.fetch);
});

function startApp() {
  return startReplica({ baseUrl: server.baseUrl, fetch: fetchFromServer });
}

test('the first pull adds the cycle days that the snapshot omits', async () => {
  const oldDay = { ...buildCycleDay(server.account.id, { date: '2019-03-01' }), revision: 1 };
  const snapshot = await (await server.fetch(new Request(`${server.baseUrl}/sync`))).json();
  server.setRoute('GET /sync', () => ({ ...snapshot, omittedCycleYears: [2019] }));
  server.setRoute('GET /entries/cycle-days', () => [oldDay]);

  expect((await startApp()).getRecords().cycleDays).toEqual({ [oldDay.id]: oldDay });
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
    server.setRoute('PUT /entries/meals/{id}', () => buildErrorResponse(422, 'date_in_future'));
    await app.saveRecord('meals', meal);

    await app.synchronize();

    expect(app.getQueue()).toMatchObject([{ payload: { record: { id: meal.id } } }]);
  });
});
