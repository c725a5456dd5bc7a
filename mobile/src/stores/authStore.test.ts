import { getAccountStorage } from '@/sync/storageKeys';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWater } from '@test/builders';
import { createTestServices } from '@test/createTestServices';

import { createAuthStore } from './authStore';

/** Signs in, and queues three writes that the server answers with a 401. */
async function expireSessionWithQueuedWrites() {
  const api = new InMemoryApi(buildAccount());
  const services = createTestServices(api);
  const fetchSpy = jest.spyOn(api, 'fetch');
  const auth = createAuthStore(services);
  await auth.getState().completeSignIn({ token: 'first', account: api.account });

  fetchSpy.mockImplementation(async () => buildErrorResponse(401, 'unauthenticated'));
  for (const glasses of [1, 2, 3]) {
    await auth.getState().session?.writer.saveRecord('water', buildWater({ glasses }));
  }
  await jest.advanceTimersByTimeAsync(0);
  fetchSpy.mockRestore();

  async function signInAgain() {
    await auth.getState().completeSignIn({ token: 'second', account: api.account });
    await jest.advanceTimersByTimeAsync(60_000);
  }
  return { api, auth, services, signInAgain };
}

test('a 401 ends the session', async () => {
  const { auth, services } = await expireSessionWithQueuedWrites();

  expect(auth.getState().status).toBe('expired');
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('writes queued before a 401 are sent after the same account signs in', async () => {
  const { api, signInAgain } = await expireSessionWithQueuedWrites();

  await signInAgain();

  expect(api.listRecords('water').map((water) => water.glasses)).toEqual([1, 2, 3]);
});

test("another account neither sees nor sends the first account's queue", async () => {
  const { api, auth, signInAgain } = await expireSessionWithQueuedWrites();

  api.account = buildAccount();
  await signInAgain();

  expect(api.listRecords('water')).toEqual([]);
  expect(auth.getState().session?.replica.store.getState().records.water).toEqual({});
});

test('a restart without a network stays signed in', async () => {
  const api = new InMemoryApi(buildAccount());
  const services = createTestServices(api);
  await createAuthStore(services)
    .getState()
    .completeSignIn({ token: 'token', account: api.account });
  api.isReachable = false;

  const restartedAuth = createAuthStore(services);
  await restartedAuth.getState().restoreSession();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(restartedAuth.getState().status).toBe('signedIn');
});

test('sign-out leaves nothing on the device', async () => {
  const { auth, services, signInAgain } = await expireSessionWithQueuedWrites();
  await signInAgain();

  await auth.getState().signOut();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await services.storage.getAllKeys()).toEqual([]);
});

async function signIn() {
  const api = new InMemoryApi(buildAccount());
  const services = createTestServices(api);
  const auth = createAuthStore(services);
  await auth.getState().completeSignIn({ token: 'token', account: api.account });
  await jest.advanceTimersByTimeAsync(0);
  return { api, auth, services };
}

test('a deleted account leaves nothing on the device', async () => {
  const { api, auth, services } = await signIn();
  jest
    .spyOn(api, 'fetch')
    .mockImplementation(async () => buildErrorResponse(401, 'account_deleted'));

  await auth.getState().session?.writer.saveRecord('water', buildWater());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await services.storage.getAllKeys()).toEqual([]);
});

describe('after another account signs in', () => {
  async function replaceAccount() {
    const { api, auth, services, signInAgain } = await expireSessionWithQueuedWrites();
    const firstStorage = getAccountStorage(services.storage, api.account.id);
    api.account = buildAccount();
    await signInAgain();
    return { auth, firstStorage };
  }

  test("only the first account's unsent writes remain", async () => {
    const { firstStorage } = await replaceAccount();

    expect(await firstStorage.getAllKeys()).toEqual(['writes.1', 'writes.2', 'writes.3']);
  });

  test('the unsent writes are counted', async () => {
    const { auth } = await replaceAccount();

    expect(auth.getState().waitingItemCount).toBe(3);
  });

  test('the unsent writes can be discarded', async () => {
    const { auth, firstStorage } = await replaceAccount();

    await auth.getState().discardWaitingItems();

    expect(await firstStorage.getAllKeys()).toEqual([]);
  });
});

describe('a session that was signed out offline', () => {
  async function signOutOffline() {
    const { api, auth, services } = await signIn();
    const handleSignOut = jest.fn();
    api.setRoute('POST /auth/sign-out', handleSignOut);
    api.isReachable = false;
    await auth.getState().signOut();
    await jest.advanceTimersByTimeAsync(0);
    api.isReachable = true;
    return { services, handleSignOut };
  }

  test('is revoked once after reconnecting', async () => {
    const { handleSignOut } = await signOutOffline();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(handleSignOut).toHaveBeenCalledTimes(1);
  });

  test('is revoked at the next launch', async () => {
    const { services, handleSignOut } = await signOutOffline();

    await createAuthStore(services).getState().restoreSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(handleSignOut).toHaveBeenCalledTimes(1);
  });
});
