import type { Account, Schemas } from '@/api/types';
import { READ_TIMEOUT_MS } from '@/services/health/health';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { openHealthDevice } from '@test/openHealthDevice';

async function openDevice(accountFields: Partial<Account> = {}) {
  const server = new InMemoryApi(buildAccount({ timezone: 'UTC', ...accountFields }));
  const batches: Schemas['HealthSampleBatch'][] = [];
  server.setRoute('POST /health-samples', async (request) => batches.push(await request.json()));
  server.setRoute('DELETE /health-days', () => null);
  const { health, connection, openConnection } = await openHealthDevice(server);
  const { sampleImport } = connection;
  const getStatuses = sampleImport.store.getState;
  return { server, health, batches, connection, sampleImport, openConnection, getStatuses };
}

test('connecting steps and sleep sends no sample', async () => {
  const { connection, batches } = await openDevice();

  await connection.connect();
  await connection.synchronize();

  expect(batches).toEqual([]);
});

test('a switch sends 30 days of its own type', async () => {
  const { sampleImport, batches } = await openDevice();

  await sampleImport.enableType('weights');

  expect(batches).toEqual([
    {
      deviceId: expect.any(String),
      source: 'apple_health',
      startAt: '2026-12-12T00:00:00.000Z',
      weights: expect.arrayContaining([
        expect.objectContaining({ at: '2027-01-10T07:00:00.000Z' }),
      ]),
    },
  ]);
});

test('the switch and the device id survive a restart', async () => {
  const { sampleImport, openConnection, batches } = await openDevice();
  await sampleImport.enableType('weights');

  await (await openConnection()).synchronize();

  expect(batches[1]).toEqual(batches[0]);
});

test('a hidden topic is not read', async () => {
  const { sampleImport, batches } = await openDevice({ weightTracking: false });

  await sampleImport.enableType('weights');

  expect(batches).toEqual([]);
});

test.each([
  ['noData', 'noData'],
  ['deny', 'denied'],
  ['fail', 'failed'],
] as const)('behavior %s gives status %s and sends nothing', async (behavior, expectedStatus) => {
  const { health, sampleImport, batches, getStatuses } = await openDevice();
  health.behavior = behavior;

  await sampleImport.enableType('weights');

  expect([getStatuses().weights, batches]).toEqual([expectedStatus, []]);
});

test('a denied type does not block the other', async () => {
  const { health, sampleImport, getStatuses } = await openDevice();
  health.behavior = 'grantWorkoutsOnly';

  await sampleImport.enableType('weights');
  await sampleImport.enableType('workouts');

  expect(getStatuses()).toEqual({ weights: 'denied', workouts: 'synced' });
});

test('a read that hangs fails after the timeout', async () => {
  const { health, sampleImport, getStatuses } = await openDevice();
  health.behavior = 'hang';

  void sampleImport.enableType('weights');
  await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS + 1);

  expect(getStatuses().weights).toBe('failed');
});

test('a failed permission request leaves the switch off', async () => {
  const { health, sampleImport, getStatuses } = await openDevice();
  jest.spyOn(health, 'requestSamplePermission').mockRejectedValue(new Error('No activity.'));

  await expect(sampleImport.enableType('weights')).rejects.toThrow('No activity.');

  expect(getStatuses().weights).toBe('off');
});

test('samples that were read offline are sent once the server is reachable', async () => {
  const { server, sampleImport, batches } = await openDevice();
  server.isReachable = false;
  await sampleImport.enableType('weights');

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(1000);

  expect(batches).toHaveLength(1);
});

test('switching off during a read sends nothing', async () => {
  const { health, sampleImport, batches } = await openDevice();
  jest.spyOn(health, 'hasSamplePermission').mockImplementation(async () => {
    await sampleImport.disableType('weights');
    return true;
  });

  await sampleImport.enableType('weights');

  expect(batches).toEqual([]);
});

test('disconnecting turns the switches off', async () => {
  const { connection, sampleImport, getStatuses } = await openDevice();
  await sampleImport.enableType('workouts');

  await connection.disconnect();

  expect(getStatuses()).toEqual({ weights: 'off', workouts: 'off' });
});
