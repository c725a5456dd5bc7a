import { randomUUID } from 'node:crypto';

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
  NOW,
  TODAY,
} from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildGoal } from '@test/goalBuilders';

import { storeCredentials } from './authStore';
import { askConfirmation, useOverlays } from './overlays';
import { createStores, loadStores } from './stores';

async function startApp(services: TestServices) {
  const stores = createStores(services);
  await loadStores(stores);
  await jest.advanceTimersByTimeAsync(0);
  const { session, signOut } = stores.auth.getState();
  if (!session) throw new Error('loadStores did not restore the session.');
  return { stores, session, signOut };
}

async function signIn(api = new InMemoryApi(buildAccount())) {
  const services = createTestServices(api);
  await storeCredentials(services, { token: 'token', account: api.account });
  return { api, services, ...(await startApp(services)) };
}

describe('start-up', () => {
  function storeDay(api: InMemoryApi, localDate: string) {
    const at = `${localDate}T08:00:00.000Z`;
    api.storeRecord('meals', buildMeal({ localDate, eatenAt: at }));
    api.storeRecord('water', buildWater({ localDate, at }));
    api.storeRecord('weights', buildWeight({ localDate, at }));
    api.storeRecord('messages', buildMessage({ createdAt: at }));
    api.storeRecord('reports', buildReport({ date: localDate }));
    api.storeRecord('goals', buildGoal({ startDate: localDate }));
    api.storeRecord('promises', buildPromise({ deletedAt: at }));
  }

  async function countBytesReadAtStartUp(dayCount: number): Promise<number> {
    const api = new InMemoryApi(buildAccount());
    const dates = Array.from({ length: dayCount }, (_, index) => shiftDate(TODAY, -index));
    for (const date of dates) storeDay(api, date);
    const { services, session } = await signIn(api);
    for (const date of dates) session.queryClient.setQueryData(['user', 'stats', date], {});
    await jest.advanceTimersByTimeAsync(5000);
    await session.close();

    const getItem = jest.spyOn(services.storage, 'getItem');
    await startApp(services);
    const values = await Promise.all(getItem.mock.results.map(({ value }) => value));
    return Buffer.byteLength(values.join(''));
  }

  test('the bytes read do not grow with history', async () => {
    const shortHistoryByteCount = await countBytesReadAtStartUp(70);
    const longHistoryByteCount = await countBytesReadAtStartUp(700);

    expect(longHistoryByteCount / shortHistoryByteCount).toBeCloseTo(1);
  });

  describe.each(['{}', '7', '[null]', '{"account":{},"cursor":9,"payload":{}}'])('%s', (json) => {
    test.each(['copy.header', 'copy.water', 'writes.1', 'outbox.1', 'queries', 'healthConnection'])(
      'at the key %s is ignored',
      async (key) => {
        const { api, services, session: firstSession } = await signIn();
        await firstSession.close();
        const water = api.storeRecord('water', buildWater());
        await getAccountStorage(services.storage, api.account.id).setItem(key, json);

        const { replica, outbox, healthConnection } = (await startApp(services)).session;

        expect(replica.store.getState().records.water).toEqual({ [water.id]: water });
        expect(outbox.queue.store.getState().items).toEqual([]);
        expect(healthConnection.store.getState().status).toBe('disconnected');
      },
    );
  });

  test('an invalid preference gets its default, and the others are kept', async () => {
    const { services } = await signIn();
    const stored = { state: { colorScheme: 7, isLockEnabled: true }, version: 0 };
    await getDeviceStorage(services.storage).setItem('preferences', JSON.stringify(stored));

    const { preferences } = (await startApp(services)).stores;

    expect(preferences.getState()).toMatchObject({ colorScheme: 'system', isLockEnabled: true });
  });
});

describe('sign-out', () => {
  test('clears the account although a queued photo cannot be deleted', async () => {
    const { api, services, session, signOut } = await signIn();
    api.isReachable = false;
    jest.spyOn(services.photos, 'readPhoto').mockResolvedValue(new Blob());
    const deletePhoto = jest.spyOn(services.photos, 'deletePhoto').mockImplementation(() => {
      throw new Error('The file is not writable.');
    });
    const fields = { clientId: randomUUID(), text: '', sentAt: NOW, timezone: 'UTC' };
    await session.outbox.enqueueMessage({ ...fields, photoKey: 'lunch.jpg' });

    await signOut();

    expect(deletePhoto).toHaveBeenCalledWith('lunch.jpg');
    expect(await session.storage.getAllKeys()).toEqual([]);
  });

  test('rejects a write that arrives afterwards', async () => {
    const { session, signOut } = await signIn();

    await signOut();

    await expect(session.writer.saveRecord('water', buildWater())).rejects.toThrow();
    expect(await session.storage.getAllKeys()).toEqual([]);
  });

  test("closes the account's open dialog", async () => {
    const { signOut } = await signIn();
    void askConfirmation({ title: 'Delete this meal?', message: '', confirmLabel: 'Delete' });

    await signOut();

    expect(useOverlays.getState().dialog).toBeNull();
  });
});

test("another account's sign-in dismisses the first account's notifications", async () => {
  const { services, stores } = await signIn();
  const dismissNotifications = jest.spyOn(services.push, 'dismissNotifications');

  await stores.auth.getState().completeSignIn({ token: 'second', account: buildAccount() });
  await jest.advanceTimersByTimeAsync(0);

  expect(dismissNotifications).toHaveBeenCalled();
});
