import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { readData, type ApiClient } from '@/api/client';
import { AppError } from '@/api/errors';
import type { Clock } from '@/services/clock';
import type { CrashReporter } from '@/services/crashReporter';
import type { Health } from '@/services/health/health';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';

import { reportUnexpectedError } from './errorReporting';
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

/** Imports one account's steps and sleep from this device's health app. */
export interface HealthConnection {
  store: StoreApi<HealthConnectionState>;
  /** Requests permission, and imports. */
  connect(): Promise<void>;
  /** Stops imports immediately, and deletes every imported day as soon as the server is reachable. */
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
  crashReporter: CrashReporter;
}

export async function openHealthConnection(
  options: HealthConnectionOptions,
): Promise<HealthConnection> {
  const { api, storage, replica, clock, health, crashReporter } = options;
  const storedState = await readJson<HealthConnectionState>(storage, STORAGE_KEY, stateSchema);
  const store = createStore<HealthConnectionState>(
    () => storedState ?? { status: 'disconnected', isDeletionPending: false },
  );
  let isStopped = false;

  const syncLoop = createRetryLoop(crashReporter, async () => {
    if (store.getState().isDeletionPending) await deleteImportedDays();
    if (!isImportEnabled()) return;
    const outcome = await importDays().catch((error) => {
      reportUnexpectedError(crashReporter, error);
      return { status: 'failed' as const };
    });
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
    // On iOS a revoked permission returns no data, which must not erase the stored days.
    if (!readings.some(hasHealthData)) return { status: 'noData' };
    if (isImportEnabled()) {
      await saveChangedDays(readings, replica, createRecordWriter(replica, clock));
    }
    return { status: 'connected', lastImportAt: now.toISOString() };
  }

  async function deleteImportedDays(): Promise<void> {
    // A queued day that reached the server after the deletion would be stored again.
    await replica.synchronize();
    const { syncFailure } = replica.store.getState();
    if (syncFailure && hasPendingDays()) {
      throw new AppError(syncFailure.code, 'The queued healthDays writes were not sent.');
    }
    await readData(api.DELETE('/health-days'));
    await replica.synchronize();
    await saveState({ isDeletionPending: false });
  }

  function hasPendingDays(): boolean {
    return replica.writeQueue.store
      .getState()
      .items.some(
        ({ payload, rejection }) =>
          !rejection && payload.kind === 'record' && payload.collection === 'healthDays',
      );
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
