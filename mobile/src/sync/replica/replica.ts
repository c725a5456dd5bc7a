import { createStore, type StoreApi } from 'zustand';

import { readData, type ApiClient } from '@/api/client';
import { toFailure, type Failure } from '@/api/errors';
import type { Account, Schemas } from '@/api/types';
import { computeNextVersion } from '@/domain/records';
import { applyTierExpiry } from '@/domain/tiers';
import type { Clock } from '@/services/clock';
import type { CrashReporter } from '@/services/crashReporter';
import { scopeStorage, type KeyValueStorage } from '@/services/keyValueStorage';

import { listRestoringWrites, WRITE_CONFLICT } from './conflicts';
import { buildLocalView, type LocalView } from './localView';
import { mergeAccount } from './mergeAccount';
import { openPersistedQueue, type PersistedQueue } from '../persistedQueue';
import { createRetryLoop } from '../retryLoop';
import { applySyncPage, EMPTY_TABLES, mergeRecords, type ServerCopy } from './serverCopy';
import { loadServerCopy, saveServerCopy } from './serverCopyStorage';
import { fetchSyncPage } from './syncPage';
import {
  isSupersededBy,
  isWriteOfRecord,
  writeSchema,
  type ServerChanges,
  type Write,
} from '../writes/writes';
import { createWriteSender, isServerFault } from '../writes/writeSender';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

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
    const { items } = writeQueue.store.getState();
    const writes = items.filter((item) => !item.rejection).map((item) => item.payload);
    const { account, records } = buildLocalView(copy, writes);
    return { account: applyTierExpiry(account, clock.getTime()), records, cursor: copy.cursor };
  }

  /** No write announces an expiry. The pull shows whether the subscription has renewed. */
  function checkTierExpiry(): void {
    const { account } = store.getState();
    if (applyTierExpiry(account, clock.getTime()) === account) return;
    store.setState(buildState());
    void syncLoop.trigger();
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
      await enqueueConflicts(page);
      await replaceCopy(applySyncPage(copy, page));
      hasMore = page.hasMore;
    }
  }

  /** Runs before the cursor moves past `page`, so that an interruption loses no notice. */
  async function enqueueConflicts(page: Schemas['SyncPage']): Promise<void> {
    const tables = mergeRecords(copy.records, page.records);
    for (const write of listRestoringWrites(page.overwrittenRecords, tables).reverse()) {
      const { items } = writeQueue.store.getState();
      const isQueued = items.some((item) => isWriteOfRecord(item.payload, write.record.id));
      if (!isQueued) await writeQueue.addItem(write, WRITE_CONFLICT);
    }
  }

  function addSettingsVersion(write: Write): Write {
    if (write.kind === 'record') return write;
    const { settingsUpdatedAt } = store.getState().account;
    return { ...write, updatedAt: computeNextVersion(clock.getTime(), settingsUpdatedAt) };
  }

  if (!storedCopy) await saveLoop.trigger();
  const expiryTimer = setInterval(checkTierExpiry, EXPIRY_CHECK_INTERVAL_MS);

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
      await writeQueue.addItem(addSettingsVersion(write));
      void syncLoop.trigger();
      await Promise.all(supersededRejections.map(writeQueue.removeItem));
    },
    async stop() {
      clearInterval(expiryTimer);
      syncLoop.stop();
      writeQueue.close();
      await saveLoop.trigger();
      saveLoop.stop();
    },
  };
}
