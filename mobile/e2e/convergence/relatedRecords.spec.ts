import { randomUUID } from 'node:crypto';

import { createApiClient, readData, type ApiClient } from '@/api/client';
import { createDevApi } from '@dev/devApi';
import { createShiftableClock } from '@dev/fakes/clock';
import { NOW } from '@test/builders';
import { buildFast } from '@test/cycleAndFastingBuilders';

import { signInDevice, type Device } from './Device';
import { expect, test } from '../support/fixtures';

const clock = createShiftableClock();
/** An online client and an offline device of one account. */
let api: ApiClient;
let device: Device;

test.beforeEach(async ({ apiUrl }) => {
  const devApi = createDevApi(apiUrl);
  const login = { email: `${randomUUID()}@example.com`, tier: 'promax' as const };
  await devApi.setClock(NOW);
  clock.setTime(NOW);
  const { token } = await devApi.createSession(login);
  api = createApiClient({ baseUrl: apiUrl, fetch, getToken: () => token });
  device = await signInDevice(apiUrl, login, clock);
});

test.afterEach(() => device.replica.stop());

async function sendMessage(text: string): Promise<void> {
  const body = { clientId: randomUUID(), text, sentAt: NOW, timezone: 'UTC' };
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  await readData(api.POST('/chat', { body, headers }));
}

async function readServerRecords() {
  return (await readData(api.GET('/sync'))).records;
}

test('a fast that starts and ends offline keeps a running one', async () => {
  const running = buildFast({ startHoursAgo: 1 });
  await readData(api.PUT('/entries/fasts/{id}', { params: { path: running }, body: running }));
  const finished = buildFast({ startHoursAgo: 64, endHoursAgo: 48 });

  await device.writer.saveRecord('fasts', { ...finished, endAt: null });
  await device.writer.saveRecord('fasts', finished);
  await device.synchronize();

  expect((await readServerRecords()).fasts).toHaveLength(2);
});

test('an offline deletion of a replaced memory keeps the new fact', async () => {
  await sendMessage("I'm vegetarian");
  await device.synchronize();
  const [oldMemory] = Object.values(device.replica.store.getState().records.memories);
  await sendMessage("I'm vegan");

  await device.writer.deleteRecord('memories', oldMemory!);
  await device.synchronize();

  expect((await readServerRecords()).memories).toMatchObject([
    { fact: expect.stringMatching(/vegan/) },
  ]);
});
