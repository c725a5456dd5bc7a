import type { AccountSession } from '@/stores/accountSession';
import { createStores, loadStores } from '@/stores/stores';
import type { InMemoryApi } from '@dev/fakes/inMemoryApi';
import type { TestServices } from '@test/createTestServices';

import { createReleasedDevice, QUEUED_REQUESTS, readReleasedValues } from './firstRelease';

const { header, ...releasedTables } = readReleasedValues('copy.');
const releasedWrites = Object.values(readReleasedValues('writes.'));
const releasedMessages = Object.values(readReleasedValues('outbox.'));

let api: InMemoryApi;
let services: TestServices;
let stores: ReturnType<typeof createStores>;
let session: AccountSession;

async function launchApp() {
  stores = createStores(services);
  await loadStores(stores);
  session = stores.auth.getState().session!;
  await jest.advanceTimersByTimeAsync(2000);
}

async function relaunchApp({ isOnline }: { isOnline: boolean }) {
  await session.close();
  api.isReachable = isOnline;
  await launchApp();
}

/** Returns the released copy with the pending records over it, by collection and id. */
function buildExpectedRecords() {
  const tables: Record<string, Record<string, object>> = {};
  for (const [collection, records] of Object.entries<{ id: string }[]>(releasedTables)) {
    tables[collection] = Object.fromEntries(records.map((record) => [record.id, record]));
  }
  for (const { payload } of releasedWrites.filter(({ rejection }) => !rejection)) {
    if (payload.kind === 'record') tables[payload.collection]![payload.record.id] = payload.record;
  }
  return tables;
}

/** Returns the requests that `api` received for the write queue, shaped like `QUEUED_REQUESTS`. */
function listSentWrites() {
  const requests = api.requests.filter(
    ({ method, url }) => ['PUT', 'PATCH', 'DELETE'].includes(method) && !url.endsWith('/devices'),
  );
  return Promise.all(
    requests.map(async (request) => ({
      method: request.method,
      path: request.url.slice(api.baseUrl.length),
      json: request.method === 'DELETE' ? undefined : await request.json(),
    })),
  );
}

beforeEach(async () => {
  ({ api, services } = await createReleasedDevice());
  await launchApp();
});

afterEach(async () => {
  await session.close();
  jest.restoreAllMocks();
});

describe.each([
  { launch: 'first', relaunchCount: 0 },
  { launch: 'second', relaunchCount: 1 },
])('on the $launch offline launch after the update', ({ relaunchCount }) => {
  beforeEach(async () => {
    if (relaunchCount > 0) await relaunchApp({ isOnline: false });
  });

  test('every record is whole', () => {
    expect(session.replica.store.getState().records).toMatchObject(buildExpectedRecords());
  });

  test('the account shows its queued changes', () => {
    const { account } = header;

    expect(session.replica.store.getState().account).toMatchObject({
      ...account,
      coachNotifications: false,
      profile: { ...account.profile, goalWeightKg: 63 },
      targets: { ...account.targets, waterTargetGlasses: 9 },
    });
  });

  test('the device keeps its preferences', () => {
    expect(stores.preferences.getState()).toMatchObject({
      colorScheme: 'dark',
      isLockEnabled: true,
      areAlarmsEnabled: false,
      areFastingRemindersEnabled: false,
    });
  });

  test('the health connection keeps the time of its last import', () => {
    const { lastImportAt } = readReleasedValues('').healthConnection;

    expect(session.healthConnection.store.getState()).toMatchObject({ lastImportAt });
  });

  test('every cached catalog is restored', () => {
    const { queries } = readReleasedValues('').queries.clientState;

    for (const { queryKey, state } of queries) {
      if (queryKey[0] !== 'catalog') continue;
      expect(session.queryClient.getQueryData(queryKey)).toMatchObject(state.data);
    }
  });

  test('the cached stats and prediction, which lack newer fields, are discarded', () => {
    expect(session.queryClient.getQueriesData({ queryKey: ['user'] })).toEqual([]);
  });
});

test('each queued write is sent once, whole and in order', async () => {
  await relaunchApp({ isOnline: true });
  await relaunchApp({ isOnline: true });

  expect(await listSentWrites()).toMatchObject(QUEUED_REQUESTS.filter(({ form }) => !form));
});

test('each queued message is sent once, whole and in order', async () => {
  const appendField = jest.spyOn(FormData.prototype, 'append');

  await relaunchApp({ isOnline: true });
  await relaunchApp({ isOnline: true });

  const expectedForms = QUEUED_REQUESTS.flatMap(({ form }) => (form ? [form] : []));
  const sentFields = appendField.mock.calls.filter(([name]) => name in expectedForms[0]!);
  expect(sentFields).toEqual(expectedForms.flatMap((form) => Object.entries(form)));
  expect(api.requests.filter(({ url }) => url.endsWith('/chat'))).toHaveLength(2);
});

test('the queued photo is read from its released key and uploaded', async () => {
  const appendField = jest.spyOn(FormData.prototype, 'append');

  await relaunchApp({ isOnline: true });

  expect(services.photos.readPhoto).toHaveBeenLastCalledWith(releasedMessages[0].payload.photoKey);
  expect(appendField).toHaveBeenCalledWith('photo', expect.any(Blob));
});

test('only the rejected write remains in the queue after a sync', async () => {
  await relaunchApp({ isOnline: true });

  expect(session.replica.writeQueue.store.getState().items).toMatchObject(
    releasedWrites.filter(({ rejection }) => rejection),
  );
});
