import { createApiClient } from '@/api/client';
import { systemClock } from '@/services/clock';
import { openReplica } from '@/sync/replica/replica';
import { createRecordWriter } from '@/sync/writes/recordWriter';
import { FakeCrashReporter } from '@dev/fakes/crashReporter';
import type { InMemoryApi } from '@dev/fakes/inMemoryApi';

import { MemoryStorage } from './memoryStorage';

/** Opens a replica on `storage` and runs its first synchronization, as an app launch does. */
export async function startReplica(
  transport: Pick<InMemoryApi, 'baseUrl' | 'fetch'>,
  storage = new MemoryStorage(),
) {
  const api = createApiClient(transport);
  const crashReporter = new FakeCrashReporter();
  const replica = await openReplica({ api, storage, crashReporter, clock: systemClock });
  await replica.synchronize();
  return {
    ...createRecordWriter(replica, systemClock),
    ...replica,
    api,
    crashReporter,
    getAccount: () => replica.store.getState().account,
    getRecords: () => replica.store.getState().records,
    getQueue: () => replica.writeQueue.store.getState().items,
  };
}
