import fc from 'fast-check';

import { createApiClient } from '@/api/client';
import type { Water } from '@/api/types';
import { listLiveRecords } from '@/domain/records';
import { systemClock } from '@/services/clock';
import { FakeCrashReporter } from '@dev/fakes/crashReporter';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWater } from '@test/builders';
import { MemoryStorage } from '@test/memoryStorage';

import { createRecordWriter } from './recordWriter';
import { openReplica } from './replica';

const NETWORK_STATES = ['online', 'offline', 'losesResponses', 'replaysRequests'] as const;
type NetworkState = (typeof NETWORK_STATES)[number];

async function createDevice(server: InMemoryApi) {
  const storage = new MemoryStorage();
  const network = { state: 'online' as NetworkState };

  async function fetchOverNetwork(request: Request) {
    const { state } = network;
    if (state === 'offline') throw new TypeError('Network request failed');
    if (state === 'replaysRequests') await server.fetch(request.clone());
    const response = await server.fetch(request);
    if (state === 'losesResponses') throw new TypeError('Network request failed');
    return response;
  }

  const api = createApiClient({ baseUrl: server.baseUrl, fetch: fetchOverNetwork });
  const startApp = () =>
    openReplica({
      api,
      storage,
      clock: systemClock,
      crashReporter: new FakeCrashReporter(),
      account: server.account,
    });
  let replica = await startApp();
  return {
    network,
    getWriter: () => createRecordWriter(replica, systemClock),
    listWater: () => listLiveRecords<'water'>(replica.store.getState().records.water),
    synchronize: () => replica.synchronize(),
    stopApp: () => replica.stop(),
    async restartApp() {
      await replica.stop();
      replica = await startApp();
    },
  };
}

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  network: fc.constantFrom(...NETWORK_STATES),
  action: fc.constantFrom('create', 'edit', 'delete', 'synchronize', 'restart'),
  recordIndex: fc.nat(),
  glasses: fc.integer({ min: 1, max: 20 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs one step, and records in `expectedGlasses` what the newest write of each record said. */
async function runStep(
  device: Awaited<ReturnType<typeof createDevice>>,
  { action, glasses, recordIndex }: Step,
  expectedGlasses: Map<string, number>,
) {
  if (action === 'synchronize') return device.synchronize();
  if (action === 'restart') return device.restartApp();
  const visibleRecords = device.listWater();
  const record =
    action === 'create' ? buildWater() : visibleRecords[recordIndex % visibleRecords.length];
  if (!record) return;
  if (action === 'delete') {
    expectedGlasses.delete(record.id);
    return device.getWriter().deleteRecord('water', record);
  }
  expectedGlasses.set(record.id, glasses);
  return device.getWriter().saveRecord('water', { ...record, glasses });
}

function indexGlasses(records: Water[]) {
  return new Map(records.map(({ id, glasses }) => [id, glasses]));
}

test('two devices converge on the newest write of every record', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 60 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const server = new InMemoryApi(buildAccount());
    const devices = [await createDevice(server), await createDevice(server)] as const;
    const expectedGlasses = new Map<string, number>();

    for (const step of steps) {
      jest.setSystemTime(Date.now() + 1000);
      devices[step.deviceIndex].network.state = step.network;
      await runStep(devices[step.deviceIndex], step, expectedGlasses);
    }
    for (const device of [...devices, ...devices]) {
      device.network.state = 'online';
      await device.synchronize();
    }

    expect(indexGlasses(server.listRecords('water'))).toEqual(expectedGlasses);
    for (const device of devices) {
      expect(indexGlasses(device.listWater())).toEqual(expectedGlasses);
      await device.stopApp();
    }
  });

  await fc.assert(property, { seed: 20270110, numRuns: 100 });
});
