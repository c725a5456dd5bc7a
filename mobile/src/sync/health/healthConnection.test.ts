import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, TODAY } from '@test/builders';
import { openHealthDevice } from '@test/openHealthDevice';

async function openConnectedDevice(timezone = 'UTC') {
  const server = new InMemoryApi(buildAccount({ timezone }));
  const handleDeletion = jest.fn();
  server.setRoute('DELETE /health-days', handleDeletion);
  const { health, storage, replica, connection, openConnection } = await openHealthDevice(server);
  await connection.connect();
  await replica.synchronize();
  return {
    server,
    storage,
    health,
    connection,
    handleDeletion,
    openConnection,
    async importAgain() {
      await connection.synchronize();
      await replica.synchronize();
    },
    findStoredToday: () => server.listRecords('healthDays').find(({ date }) => date === TODAY),
    countDaysWithSteps: (steps: number) =>
      server.listRecords('healthDays').filter((day) => day.steps === steps).length,
  };
}

test("connecting stores today's steps and sleep", async () => {
  const device = await openConnectedDevice();

  expect(device.findStoredToday()).toMatchObject({ steps: 8000, sleepMin: 440 });
});

test('the first import covers 30 days', async () => {
  const device = await openConnectedDevice();

  expect(device.countDaysWithSteps(8000)).toBe(30);
});

test('a later import replaces the last 7 days, also with a lower total', async () => {
  const device = await openConnectedDevice();
  device.health.dailyStepCount = 7000;

  await device.importAgain();

  expect(device.countDaysWithSteps(7000)).toBe(7);
});

test.each([
  ['2027-01-22T12:00:00Z', 13],
  ['2027-06-01T12:00:00Z', 30],
])('an import after a pause until %s covers %d days', async (now, expectedDayCount) => {
  const device = await openConnectedDevice();
  device.health.dailyStepCount = 7000;
  jest.setSystemTime(Date.parse(now));

  await device.importAgain();

  expect(device.countDaysWithSteps(7000)).toBe(expectedDayCount);
});

test('unchanged days are not written again', async () => {
  const device = await openConnectedDevice();
  const storedDays = device.server.listRecords('healthDays');

  await device.importAgain();

  expect(device.server.listRecords('healthDays')).toEqual(storedDays);
});

test('a step query covers a whole local day, also a 23-hour one', async () => {
  const device = await openConnectedDevice('America/New_York');
  const readStepCount = jest.spyOn(device.health, 'readStepCount');
  jest.setSystemTime(Date.parse('2027-03-15T15:00-04:00'));

  await device.importAgain();

  expect(readStepCount).toHaveBeenCalledWith({
    start: new Date('2027-03-14T00:00-05:00'),
    end: new Date('2027-03-15T00:00-04:00'),
  });
});

test.each([
  ['noData', 'noData'],
  ['deny', 'denied'],
  ['fail', 'failed'],
] as const)('behavior %s gives status %s and keeps the stored days', async (behavior, status) => {
  const device = await openConnectedDevice();
  device.health.behavior = behavior;

  await device.importAgain();

  expect(device.connection.store.getState().status).toBe(status);
  expect(device.countDaysWithSteps(8000)).toBe(30);
});

test('a disconnection during an import stores nothing', async () => {
  const device = await openConnectedDevice();
  device.health.dailyStepCount = 7000;

  await Promise.all([device.importAgain(), device.connection.disconnect()]);

  expect(device.countDaysWithSteps(7000)).toBe(0);
});

test('a deletion requested offline survives a restart', async () => {
  const device = await openConnectedDevice();
  device.server.isReachable = false;
  await device.connection.disconnect();
  await device.importAgain();
  device.connection.stop();

  device.server.isReachable = true;
  await (await device.openConnection()).synchronize();

  expect(device.handleDeletion).toHaveBeenCalledTimes(1);
});

test('queued days are sent before the deletion', async () => {
  const device = await openConnectedDevice();
  device.server.isReachable = false;
  device.health.dailyStepCount = 7000;
  await device.importAgain();

  device.server.isReachable = true;
  await device.connection.disconnect();
  await device.importAgain();

  expect(device.server.requests.findLast(({ method }) => method !== 'GET')?.method).toBe('DELETE');
});

test('a withdrawn sleep permission keeps the stored sleep', async () => {
  const device = await openConnectedDevice();
  device.health.behavior = 'grantStepsOnly';
  device.health.dailyStepCount = 9000;

  await device.importAgain();

  expect(device.findStoredToday()).toMatchObject({ steps: 9000, sleepMin: 440 });
});

test('a health app that does not answer gives status failed', async () => {
  const device = await openConnectedDevice();
  device.health.behavior = 'hang';

  void device.connection.synchronize();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(device.connection.store.getState().status).toBe('failed');
});

test("a connection from the first release also owns the readings with the user's id", async () => {
  const device = await openConnectedDevice();
  await device.storage.setItem(
    'healthConnection',
    '{"status":"connected","isDeletionPending":false}',
  );

  const connection = await device.openConnection();

  expect(connection.store.getState().deviceIds[1]).toBe(device.server.account.id);
});

test("the device's id outlasts the account's storage", async () => {
  const device = await openConnectedDevice();
  await device.storage.removeItem('healthConnection');

  const connection = await device.openConnection();

  expect(connection.store.getState().deviceIds).toEqual([device.findStoredToday()?.deviceId]);
});
