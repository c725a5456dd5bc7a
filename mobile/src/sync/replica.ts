import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { readData, type ApiClient } from '@/api/client';
import { isRetryable, toFailure, type Failure } from '@/api/errors';
import type { Account } from '@/api/types';
import type { Clock } from '@/services/clock';
import { scopeStorage, type KeyValueStorage } from '@/services/keyValueStorage';

import { buildLocalView, type LocalView } from './localView';
import { openPersistedQueue, type PersistedQueue, type QueueItem } from './persistedQueue';
import { createRetryLoop } from './retryLoop';
import { applySyncPage, EMPTY_TABLES, mergeRecords, type ServerCopy } from './serverCopy';
import { loadServerCopy, saveServerCopy } from './serverCopyStorage';
import { fetchSyncPage } from './syncPage';
import { isSupersededBy, sendWrite, writeSchema, type ServerChanges, type Write } from './writes';

interface ReplicaState extends LocalView {
  /** The last pulled revision; null until the first pull has finished. */
  cursor: number | null;
  /** Why the last attempt to sync failed; null if it succeeded. */
  syncFailure: Failure | null;
}

/** One account's data on this device, and the loop that keeps it in step with the server. */
export interface Replica {
  store: StoreApi<ReplicaState>;
  writeQueue: PersistedQueue<Write>;
  /** Resolves once the write is stored on the device. It never waits for the network. */
  enqueueWrite(write: Write): Promise<void>;
  /** Merges the result of any other request into the local copy. */
  mergeServerChanges(changes: ServerChanges): void;
  getServerAccount(): Account;
  /** Sends the queued writes and then pulls. */
  synchronize(): Promise<void>;
  /** Synchronizes, unless `revision` has been pulled by the end of the current run. */
  pullRevision(revision: number): Promise<void>;
  stop(): Promise<void>;
}

interface ReplicaOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  clock: Clock;
  /** The account as a sign-in just returned it. */
  account?: Account;
}

export async function openReplica(options: ReplicaOptions): Promise<Replica> {
  const { api, clock } = options;
  const copyStorage = scopeStorage(options.storage, 'copy.');
  const [storedCopy, writeQueue] = await Promise.all([
    loadServerCopy(copyStorage),
    openPersistedQueue<Write>(scopeStorage(options.storage, 'writes.'), writeSchema),
  ]);
  const account = options.account ?? storedCopy?.account ?? (await readData(api.GET('/account')));
  let copy: ServerCopy = { records: EMPTY_TABLES, cursor: null, ...storedCopy, account };
  let savedCopy = copy.cursor === null ? null : storedCopy;

  const store = createStore<ReplicaState>(() => ({ ...buildState(), syncFailure: null }));
  writeQueue.store.subscribe(() => store.setState(buildState()));

  const saveLoop = createRetryLoop(async () => {
    const currentCopy = copy;
    await saveServerCopy(copyStorage, currentCopy, savedCopy, clock.getTime());
    savedCopy = currentCopy;
  });

  const syncLoop = createRetryLoop(async () => {
    try {
      await sendQueuedWrites().catch(async (error) => {
        // A write that the server keeps failing must not hide the changes of other devices.
        if (toFailure(error).code === 'internal_error') await pullChanges();
        throw error;
      });
      await pullChanges();
      store.setState({ syncFailure: null });
    } catch (error) {
      store.setState({ syncFailure: toFailure(error) });
      throw error;
    }
  });

  function buildState(): Omit<ReplicaState, 'syncFailure'> {
    const writes = writeQueue.store.getState().items.map((item) => item.payload);
    return { ...buildLocalView(copy, writes), cursor: copy.cursor };
  }

  async function replaceCopy(nextCopy: ServerCopy): Promise<void> {
    copy = { ...nextCopy, account: replaceEqualDeep(copy.account, nextCopy.account) };
    store.setState(buildState());
    await saveLoop.trigger();
  }

  function mergeServerChanges({ records = {}, account = copy.account }: ServerChanges) {
    return replaceCopy({ ...copy, account, records: mergeRecords(copy.records, records) });
  }

  async function sendQueuedWrites(): Promise<void> {
    for (let item; (item = writeQueue.findNextPendingItem());) {
      try {
        await mergeServerChanges(await sendWrite(api, item.payload));
        await writeQueue.removeItem(item);
      } catch (error) {
        const failure = toFailure(error);
        if (isRetryable(failure)) throw error;
        await (isRejectionObsolete(item, failure, writeQueue.store.getState().items)
          ? writeQueue.removeItem(item)
          : writeQueue.setRejection(item, failure));
      }
    }
  }

  async function pullChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const { account: accountBeforeRequest, cursor } = copy;
      const page = await fetchSyncPage(api, cursor);
      // An account has no revision, so if another response changed it meanwhile and this page
      // differs, only a new request shows which one is current.
      const isAccountAmbiguous =
        copy.account !== accountBeforeRequest &&
        copy.account !== replaceEqualDeep(copy.account, page.account);
      if (isAccountAmbiguous) continue;
      await replaceCopy(applySyncPage(copy, page));
      hasMore = page.hasMore;
    }
  }

  if (!storedCopy) await saveLoop.trigger();

  return {
    store,
    writeQueue,
    mergeServerChanges: (changes) => void mergeServerChanges(changes),
    getServerAccount: () => copy.account,
    synchronize: syncLoop.trigger,
    async pullRevision(revision) {
      await syncLoop.waitUntilIdle();
      if (revision > (copy.cursor ?? 0)) await syncLoop.trigger();
    },
    async enqueueWrite(write) {
      const supersededRejections = writeQueue.store
        .getState()
        .items.filter((item) => item.rejection && isSupersededBy(item.payload, write));
      await writeQueue.addItem(write);
      void syncLoop.trigger();
      await Promise.all(supersededRejections.map(writeQueue.removeItem));
    },
    async stop() {
      syncLoop.stop();
      writeQueue.close();
      await saveLoop.trigger();
      saveLoop.stop();
    },
  };
}

/** A rejection needs no attention if a later write replaces it, or there was nothing to delete. */
function isRejectionObsolete(
  { payload, sequence }: QueueItem<Write>,
  failure: Failure,
  items: readonly QueueItem<Write>[],
): boolean {
  const isDeletion = payload.kind === 'record' && payload.record.deletedAt !== null;
  if (isDeletion && failure.code === 'not_found') return true;
  return items.some((other) => other.sequence > sequence && isSupersededBy(payload, other.payload));
}
