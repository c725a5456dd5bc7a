import { storeCredentials } from '@/stores/authStore';
import { createStores, loadStores } from '@/stores/stores';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';

import { buildAccount } from './builders';
import { createTestServices, type TestServices } from './createTestServices';

export async function startStores(services: TestServices) {
  const stores = createStores(services);
  await loadStores(stores);
  await jest.advanceTimersByTimeAsync(0);
  const { session, signOut } = stores.auth.getState();
  if (!session) throw new Error('loadStores did not restore the session.');
  return { stores, session, signOut };
}

export async function startSignedIn(api = new InMemoryApi(buildAccount())) {
  const services = createTestServices(api);
  await storeCredentials(services, { token: 'token', account: api.account });
  return { api, services, ...(await startStores(services)) };
}
