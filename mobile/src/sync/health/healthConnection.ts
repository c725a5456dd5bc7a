import { createStore, type StoreApi } from 'zustand';

import { readData, type ApiClient } from '@/api/client';
import { AppError } from '@/api/errors';
import { findMissingMetric } from '@/domain/health/healthDays';
import { SAMPLE_TYPES } from '@/domain/health/samples';
import type { Clock } from '@/services/clock';
import type { CrashReporter } from '@/services/crashReporter';
import { READ_TIMEOUT_MS, type Health } from '@/services/health/health';
import { rejectAfterTimeout } from '@/services/timeout';

import { reportUnexpectedError } from '../errorReporting';
import {
  readConnectionState,
  writeConnectionState,
  type ConnectionStorage,
  type HealthConnectionState,
} from './healthConnectionState';
import {
  getImportRange,
  hasHealthData,
  listDeviceReadings,
  readHealthDays,
  saveChangedDays,
} from './healthImport';
import { openHealthSampleImport, type HealthSampleImport } from './healthSampleImport';
import type { Replica } from '../replica/replica';
import { createRetryLoop } from '../retryLoop';
import { createRecordWriter } from '../writes/recordWriter';

/** Imports one account's steps and sleep from this device's health app. */
export interface HealthConnection {
  store: StoreApi<HealthConnectionState>;
  /** Weights and workouts have their own switches, which work without `connect`. */
  sampleImport: HealthSampleImport;
  /** Requests permission, and imports. */
  connect(): Promise<void>;
  /**
   * Stops all imports immediately, and deletes this device's readings once the server is
   * reachable. Imported weights and workouts stay.
   */
  disconnect(): Promise<void>;
  /** Does `disconnect`, and deletes the readings of other devices too. */
  deleteAllReadings(): Promise<void>;
  /** Finishes a pending deletion, and imports unless disconnected. Never rejects. */
  synchronize(): Promise<void>;
  stop(): void;
}

interface HealthConnectionOptions extends ConnectionStorage {
  api: ApiClient;
  replica: Replica;
  clock: Clock;
  health: Health;
  crashReporter: CrashReporter;
}

export async function openHealthConnection(
  options: HealthConnectionOptions,
): Promise<HealthConnection> {
  const { api, replica, clock, health, crashReporter } = options;
  const initialState = await readConnectionState(options, replica.store.getState().account.id);
  const store = createStore<HealthConnectionState>(() => initialState);
  const sampleImport = await openHealthSampleImport(options, initialState.deviceIds[0]);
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
    if (!isStopped) await writeConnectionState(options, store.getState());
  }

  async function importDays(): Promise<Partial<HealthConnectionState>> {
    if (!(await rejectAfterTimeout(health.hasPermission(), READ_TIMEOUT_MS)))
      return { status: 'denied' };
    const now = clock.getTime();
    const { timezone } = replica.store.getState().account;
    const { deviceIds, lastImportAt } = store.getState();
    const range = getImportRange(now, timezone, lastImportAt);
    const readings = await rejectAfterTimeout(
      readHealthDays(health, range, timezone),
      READ_TIMEOUT_MS,
    );
    // On iOS a withdrawn permission returns no data.
    if (!readings.some(hasHealthData)) return { status: 'noData' };
    if (isImportEnabled()) {
      const writer = createRecordWriter(replica, clock);
      await saveChangedDays(readings, deviceIds[0], { replica, writer });
    }
    const missingMetric = findMissingMetric(readings, listDeviceReadings(replica, deviceIds));
    return { status: 'connected', lastImportAt: now.toISOString(), missingMetric };
  }

  async function requestDeletion(isDeletingAllDevices: boolean): Promise<void> {
    await Promise.all(SAMPLE_TYPES.map(sampleImport.disableType));
    await saveState({
      status: 'disconnected',
      lastImportAt: undefined,
      isDeletionPending: true,
      isDeletingAllDevices,
    });
    void syncLoop.trigger();
  }

  async function deleteImportedDays(): Promise<void> {
    // A queued day that reached the server after the deletion would be stored again.
    await replica.synchronize();
    const { syncFailure } = replica.store.getState();
    if (syncFailure && hasPendingDays()) {
      throw new AppError(syncFailure.code, 'The queued healthDays writes were not sent.');
    }
    const { deviceIds, isDeletingAllDevices } = store.getState();
    const query = isDeletingAllDevices ? {} : { deviceId: deviceIds };
    await readData(api.DELETE('/health-days', { params: { query } }));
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
    sampleImport: {
      ...sampleImport,
      async enableType(type) {
        // Stores the device's id, by which the server knows which device imported a sample.
        await saveState({});
        await sampleImport.enableType(type);
      },
    },
    async synchronize() {
      await Promise.all([syncLoop.trigger(), sampleImport.synchronize()]);
    },
    async connect() {
      await health.requestPermission();
      await saveState({ status: 'connected' });
      await syncLoop.trigger();
    },
    disconnect: () => requestDeletion(false),
    deleteAllReadings: () => requestDeletion(true),
    stop() {
      isStopped = true;
      syncLoop.stop();
      sampleImport.stop();
    },
  };
}
