import type { Meal } from '@/api/types';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMeal,
  buildPromise,
  buildPromiseCheck,
  buildWater,
} from '@test/builders';
import { buildFast } from '@test/cycleAndFastingBuilders';
import { startReplica } from '@test/startReplica';

const MAX_BACKOFF_MS = 60_000;

let server: InMemoryApi;
let app: Awaited<ReturnType<typeof startReplica>>;
let shouldFail: (request: Request) => boolean | Promise<boolean>;

beforeEach(async () => {
  server = new InMemoryApi(buildAccount());
  shouldFail = () => false;
  app = await startReplica({
    baseUrl: server.baseUrl,
    fetch: async (request) =>
      (await shouldFail(request.clone()))
        ? buildErrorResponse(500, 'internal_error')
        : server.fetch(request),
  });
});

afterEach(() => app.stop());

function failWritesOf({ id }: { id: string }) {
  shouldFail = ({ url }) => url.includes(id);
}

function runRetries() {
  return jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
}

describe('a write that keeps failing on the server', () => {
  test('does not block an independent write', async () => {
    const meal = buildMeal();
    failWritesOf(meal);

    await app.saveRecord('meals', meal);
    await app.saveRecord('water', buildWater());
    await runRetries();

    expect(server.listRecords('water')).toHaveLength(1);
  });

  test('blocks a record that refers to it', async () => {
    const promise = buildPromise();
    failWritesOf(promise);

    await app.saveRecord('promises', promise);
    await app.saveRecord('promiseChecks', buildPromiseCheck(promise));
    await runRetries();

    expect(server.listRecords('promiseChecks')).toEqual([]);
  });

  test('blocks a later write of an ordered collection', async () => {
    const endedFast = buildFast({ startHoursAgo: 30, endHoursAgo: 14 });
    failWritesOf(endedFast);

    await app.saveRecord('fasts', endedFast);
    await app.saveRecord('fasts', buildFast({ startHoursAgo: 1 }));
    await runRetries();

    expect(server.listRecords('fasts')).toEqual([]);
  });

  test('is sent before its dependents once the server recovers', async () => {
    const promise = buildPromise();
    const check = buildPromiseCheck(promise);
    failWritesOf(promise);
    await app.saveRecord('promises', promise);
    await app.saveRecord('promiseChecks', check);
    await runRetries();

    shouldFail = () => false;
    await runRetries();

    const puts = server.requests.filter(({ method }) => method === 'PUT');
    expect(puts.map(({ url }) => url.split('/').at(-1))).toEqual([promise.id, check.id]);
  });

  test('is superseded by an edit of the same record', async () => {
    const meal = buildMeal({ kcal: 100 });
    shouldFail = async (request) =>
      request.method === 'PUT' && ((await request.json()) as Meal).kcal === 100;

    await app.saveRecord('meals', meal);
    await app.saveRecord('meals', { ...meal, kcal: 200 });
    await runRetries();

    expect(server.listRecords('meals')).toMatchObject([{ kcal: 200 }]);
  });

  test('blocks a later change of other settings', async () => {
    shouldFail = async (request) => (await request.text()).includes('imperial');

    await app.enqueueWrite({ kind: 'account', changes: { units: 'imperial', locale: 'es' } });
    await app.enqueueWrite({ kind: 'account', changes: { locale: 'ja' } });
    await runRetries();

    expect(app.getQueue()).toHaveLength(2);
  });
});

describe('a TypeError while sending', () => {
  const error = new TypeError('undefined is not a function');

  beforeEach(async () => {
    jest.spyOn(app.api, 'PUT').mockImplementationOnce(() => {
      throw error;
    });
    await app.saveRecord('water', buildWater());
    await runRetries();
  });

  test('is reported', () => {
    expect(app.crashReporter.reportedErrors).toEqual([error]);
  });

  test('keeps the write as rejected', () => {
    expect(app.getQueue()).toMatchObject([{ rejection: { code: 'unexpected_error' } }]);
  });
});
