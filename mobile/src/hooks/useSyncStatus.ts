import { useStore } from 'zustand';

import type { Failure } from '@/api/errors';
import type { QueueItem } from '@/sync/persistedQueue';
import { isWriteOfRecord, type Write } from '@/sync/writes/writes';

import { useAccountSession } from './useAuth';

/** Returns why the device cannot sync now, or null if it can. */
export function useSyncFailure(): Failure | null {
  return useStore(useAccountSession().replica.store, (state) => state.syncFailure);
}

/** False until this device's first pull, while an empty collection may still have records. */
export function useHasSynced(): boolean {
  return useStore(useAccountSession().replica.store, (state) => state.cursor !== null);
}

/** True before the first pull, and while the account has a revision that is not yet pulled. */
export function useIsPullPending(): boolean {
  return useStore(
    useAccountSession().replica.store,
    ({ account, cursor }) => cursor === null || cursor < account.revision,
  );
}

export function useQueuedWrites(): QueueItem<Write>[] {
  return useStore(useAccountSession().replica.writeQueue.store, (state) => state.items);
}

/** A write shows as pending only while sync is failing, so that a normal save does not flicker. */
export function useRecordSyncState(recordId: string): 'synced' | 'pending' | 'rejected' {
  const syncFailure = useSyncFailure();
  const write = useStore(useAccountSession().replica.writeQueue.store, (state) =>
    state.items.findLast((item) => isWriteOfRecord(item.payload, recordId)),
  );
  if (write?.rejection) return 'rejected';
  return write && syncFailure ? 'pending' : 'synced';
}
