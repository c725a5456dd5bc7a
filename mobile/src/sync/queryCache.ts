import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/services/keyValueStorage';

/**
 * The first element of every query key:
 * - `user`: metrics that the server derives. Kept offline, and refetched after every change.
 * - `catalog`: reference data. Kept offline.
 * - `transient`: neither.
 */
type QueryScope = 'user' | 'catalog' | 'transient';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryScope, ...unknown[]];
  }
}

const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
/** Increment it when a `user` response gains a field: those of another version are discarded. */
const RESPONSE_FORMAT_VERSION = '2';
const STALE_TIME_MS = 60_000;
/** Bounds the one stored value, which start-up reads and Android cannot read above about 2 MB. */
const STORED_USER_QUERY_COUNT = 30;

export interface QueryCache {
  queryClient: QueryClient;
  close(): void;
}

export async function openQueryCache(storage: KeyValueStorage): Promise<QueryCache> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        staleTime: STALE_TIME_MS,
        networkMode: 'always',
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  let isClosed = false;
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    buster: RESPONSE_FORMAT_VERSION,
    persister: createAsyncStoragePersister({
      key: 'queries',
      serialize: (client) => JSON.stringify(dropOldestUserQueries(client)),
      deserialize: (json) => dropOutdatedUserQueries(JSON.parse(json) as PersistedClient),
      // The persister throttles, so its last write can come after a sign-out cleared the storage.
      storage: { ...storage, setItem: (key, value) => isClosed || storage.setItem(key, value) },
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey: [scope], state }) =>
        state.data !== undefined &&
        (scope === 'catalog' ||
          (scope === 'user' && Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS)),
    },
  });
  // The library discards a cache that it cannot read, and the queries are then fetched again.
  await restoration.catch(() => undefined);

  return {
    queryClient,
    close() {
      isClosed = true;
      stopPersisting();
      queryClient.clear();
    },
  };
}

function dropOldestUserQueries(client: PersistedClient): PersistedClient {
  const { clientState } = client;
  const droppedQueries = clientState.queries
    .filter(({ queryKey: [scope] }) => scope === 'user')
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(STORED_USER_QUERY_COUNT);
  const queries = clientState.queries.filter((query) => !droppedQueries.includes(query));
  return { ...client, clientState: { ...clientState, queries } };
}

/** The library would discard the catalogs too, which forms need offline. */
function dropOutdatedUserQueries(client: PersistedClient): PersistedClient {
  if (client.buster === RESPONSE_FORMAT_VERSION) return client;
  const { clientState } = client;
  const queries = clientState.queries.filter(({ queryKey: [scope] }) => scope !== 'user');
  return { ...client, buster: RESPONSE_FORMAT_VERSION, clientState: { ...clientState, queries } };
}
