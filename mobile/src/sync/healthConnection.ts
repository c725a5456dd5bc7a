import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { readData, type ApiClient } from '@/api/client';
import type { Clock } from '@/services/clock';
import type { Health } from '@/services/health/health';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';

import { getImportRange, hasHealthData, readHealthDays, saveChangedDays } from './healthImport';
import { createRecordWriter } from './recordWriter';
import type { Replica } from './replica';
import { createRetryLoop } from './retryLoop';

const STORAGE_KEY = 'healthConnection';
const STATUSES = ['disconnected', 'connected', 'noData', 'denied', 'failed'] as const;
const stateSchema = z.object({ status: z.enum(STATUSES), isDeletionPending: z.boolean() });

export interface HealthConnectionState {
  status: (typeof STATUSES)[number];
  /** The time of the last import that found data. */
  lastImportAt?: string;
  /** True from a disconnection until the server has deleted the imported days. */
  isDeletionPending: boolean;
}

/** The link between one account and this device's health app. */
export interface HealthConnection {
  store: StoreApi<HealthConnectionState>;
  /** Asks for permission, and imports. */
  connect(): Promise<void>;
  /** Ends imports at once, and deletes every imported day as soon as the server is reachable. */
  disconnect(): Promise<void>;
  /** Finishes a pending deletion, and imports unless disconnected. Never rejects. */
  synchronize(): Promise<void>;
  stop(): void;
}

interface HealthConnectionOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  replica: Replica;
  clock: Clock;
  health: Health;
}

export async function openHealthConnection(
  options: HealthConnectionOptions,
): Promise<HealthConnection> {
  const { api, storage, replica, clock, health } = options;
  const storedState = await readJson<HealthConnectionState>(storage, STORAGE_KEY, stateSchema);
  const store = createStore<HealthConnectionState>(
    () => storedState ?? { status: 'disconnected', isDeletionPending: false },
  );
  let isStopped = false;

  const syncLoop = createRetryLoop(async () => {
    if (store.getState().isDeletionPending) await deleteImportedDays();
    if (!isImportEnabled()) return;
    const outcome = await importDays().catch(() => ({ status: 'failed' as const }));
    if (isImportEnabled()) await saveState(outcome);
  });

  /** A sign-out or a disconnection can happen while the health app is being read. */
  function isImportEnabled(): boolean {
    return !isStopped && store.getState().status !== 'disconnected';
  }

  async function saveState(changes: Partial<HealthConnectionState>): Promise<void> {
    store.setState(changes);
    if (!isStopped) await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
  }

  async function importDays(): Promise<Partial<HealthConnectionState>> {
    if (!(await health.hasPermission())) return { status: 'denied' };
    const now = clock.getTime();
    const { timezone } = replica.store.getState().account;
    const range = getImportRange(now, timezone, store.getState().lastImportAt);
    const readings = await readHealthDays(health, range, timezone);
    // On iOS a withdrawn permission looks like no data, which must not erase the stored days.
    if (!readings.some(hasHealthData)) return { status: 'noData' };
    if (isImportEnabled()) {
      await saveChangedDays(readings, replica, createRecordWriter(replica, clock));
    }
    return { status: 'connected', lastImportAt: now.toISOString() };
  }

  async function deleteImportedDays(): Promise<void> {
    // A queued day that reached the server after the deletion would be stored again.
    await replica.synchronize();
    if (replica.store.getState().syncFailure) throw new Error('The write queue was not sent.');
    await readData(api.DELETE('/health-days'));
    await replica.synchronize();
    await saveState({ isDeletionPending: false });
  }

  return {
    store,
    synchronize: syncLoop.trigger,
    async connect() {
      await health.requestPermission();
      await saveState({ status: 'connected' });
      await syncLoop.trigger();
    },
    async disconnect() {
      await saveState({ status: 'disconnected', lastImportAt: undefined, isDeletionPending: true });
      void syncLoop.trigger();
    },
    stop() {
      isStopped = true;
      syncLoop.stop();
    },
  };
}
