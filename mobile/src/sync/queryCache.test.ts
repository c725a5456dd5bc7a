import { scopeStorage } from '@/services/keyValueStorage';
import { MemoryStorage } from '@test/memoryStorage';

import { openQueryCache } from './queryCache';

test('a cache of another response format is discarded', async () => {
  const storage = scopeStorage(new MemoryStorage(), 'account.');
  const queryKey = ['user', 'stats', 'day', '2027-01-10'] as const;
  const query = {
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { data: {}, dataUpdatedAt: Date.now() },
  };
  const clientState = { mutations: [], queries: [query] };
  await storage.setItem(
    'queries',
    JSON.stringify({ buster: '', timestamp: Date.now(), clientState }),
  );

  const { queryClient } = await openQueryCache(storage);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
