import { createStore, type StoreApi } from 'zustand';

import { readData, type ApiClient } from '@/api/client';
import { toFailure, type Failure } from '@/api/errors';
import type { Account } from '@/api/types';
import type { Clock } from '@/services/clock';
import type { CrashReporter } from '@/services/crashReporter';
import { scopeStorage, type KeyValueStorage } from '@/services/keyValueStorage';

import { buildLocalView, type LocalView } from './localView';
import { mergeAccount } from './mergeAccount';
import { openPersistedQueue, type PersistedQueue } from './persistedQueue';
import { createRetryLoop } from './retryLoop';
import { applySyncPage, EMPTY_TABLES, mergeRecords, type ServerCopy } from './serverCopy';
import { loadServerCopy, saveServerCopy } from './serverCopyStorage';
import { fetchSyncPage } from './syncPage';
import { isSupersededBy, writeSchema, type ServerChanges, type Write } from './writes';
import { createWriteSender, isServerFault } from './writeSender';

interface ReplicaState extends LocalView {
  /** The last pulled revision; null until the first pull has finished. */
  cursor: number | null;
  /** The failure of the last synchronization, or null if it succeeded. */
  syncFailure: Failure | null;
}

/** One account's data on this device, and the loop that synchronizes it with the server. */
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
  crashReporter: CrashReporter;
  /** The account from the sign-in response. It replaces the stored one. */
  account?: Account;
}

export async function openReplica(options: ReplicaOptions): Promise<Replica> {
  const { api, clock, crashReporter } = options;
  const copyStorage = scopeStorage(options.storage, 'copy.');
  const [storedCopy, writeQueue] = await Promise.all([
    loadServerCopy(copyStorage),
    openPersistedQueue<Write>(scopeStorage(options.storage, 'writes.'), writeSchema),
  ]);
  const account = options.account ?? storedCopy?.account ?? (await readData(api.GET('/account')));
  let copy: ServerCopy = { records: EMPTY_TABLES, cursor: null, ...storedCopy, account };
  // With a cursor of null or 0 the stored tables may be incomplete, so the next save writes all.
  let savedCopy = copy.cursor ? storedCopy : null;

  const store = createStore<ReplicaState>(() => ({ ...buildState(), syncFailure: null }));
  writeQueue.store.subscribe(() => store.setState(buildState()));

  const saveLoop = createRetryLoop(crashReporter, async () => {
    const currentCopy = copy;
    await saveServerCopy(copyStorage, currentCopy, savedCopy, clock.getTime());
    savedCopy = currentCopy;
  });

  const sender = createWriteSender({
    api,
    queue: writeQueue,
    crashReporter,
    onSent: mergeServerChanges,
  });

  const syncLoop = createRetryLoop(crashReporter, async () => {
    try {
      await sender.sendQueuedWrites().catch(async (error) => {
        // The server is reachable, so a failing write must not block the pull.
        if (isServerFault(error)) await pullChanges();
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
    copy = nextCopy;
    store.setState(buildState());
    await saveLoop.trigger();
  }

  function mergeServerChanges({ records = {}, account = copy.account }: ServerChanges) {
    return replaceCopy({
      ...copy,
      account: mergeAccount(copy.account, account),
      records: mergeRecords(copy.records, records),
    });
  }

  async function pullChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const page = await fetchSyncPage(api, copy.cursor);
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
