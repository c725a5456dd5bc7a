import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { readData, type ApiClient } from '@/api/client';
import { isRejection } from '@/api/errors';
import { getLocalDate } from '@/domain/dates';
import {
  limitSamples,
  listTrackedSampleTypes,
  SAMPLE_TYPES,
  type SampleType,
  type WeightSample,
  type WorkoutSample,
} from '@/domain/health/samples';
import type { TimeInterval } from '@/domain/health/sleep';
import { getTracking } from '@/domain/profile/tracking';
import { resolveWallTime } from '@/domain/wallTime';
import type { Clock } from '@/services/clock';
import type { CrashReporter } from '@/services/crashReporter';
import { ENTRY_SOURCES, READ_TIMEOUT_MS, type Health } from '@/services/health/health';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';
import { rejectAfterTimeout } from '@/services/timeout';

import { reportUnexpectedError } from '../errorReporting';
import type { Replica } from '../replica/replica';
import { getRetentionStart } from '../replica/retention';
import { createRetryLoop } from '../retryLoop';

const STORAGE_KEY = 'healthSampleImport';
const STATUSES = ['off', 'reading', 'synced', 'pending', 'noData', 'denied', 'failed'] as const;
const statusesSchema = z.record(z.enum(SAMPLE_TYPES), z.enum(STATUSES));

/** `pending`: the samples were read, and the server could not be reached. */
type SampleStatus = (typeof STATUSES)[number];
export type SampleStatuses = Record<SampleType, SampleStatus>;

/** Sends this device's weights and workouts to the server, which decides which become entries. */
export interface HealthSampleImport {
  store: StoreApi<SampleStatuses>;
  /** Requests the permission of `type` alone, and imports. */
  enableType(type: SampleType): Promise<void>;
  /** Stops reading `type`. Its entries stay. */
  disableType(type: SampleType): Promise<void>;
  /** Imports each type that is enabled and tracked. Never rejects. */
  synchronize(): Promise<void>;
  stop(): void;
}

interface HealthSampleImportOptions {
  api: ApiClient;
  replica: Replica;
  storage: KeyValueStorage;
  clock: Clock;
  health: Health;
  crashReporter: CrashReporter;
}

export async function openHealthSampleImport(
  { api, replica, storage, clock, health, crashReporter }: HealthSampleImportOptions,
  deviceId: string,
): Promise<HealthSampleImport> {
  const stored = await readJson<SampleStatuses>(storage, STORAGE_KEY, statusesSchema);
  const store = createStore<SampleStatuses>(() => stored ?? { weights: 'off', workouts: 'off' });
  const typesAwaitingPermission = new Set<SampleType>();
  let isStopped = false;

  // Nothing is queued: a retry reads the health app again.
  const syncLoop = createRetryLoop(crashReporter, async () => {
    const types = listTrackedSampleTypes(getTracking(replica.store.getState().account));
    const results = await Promise.allSettled(types.filter(canRead).map(importType));
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  });

  /** A sign-out or the switch can change this while the health app is being read. */
  function canRead(type: SampleType): boolean {
    return !isStopped && store.getState()[type] !== 'off' && !typesAwaitingPermission.has(type);
  }

  async function saveStatus(type: SampleType, status: SampleStatus): Promise<void> {
    store.setState({ [type]: status });
    if (!isStopped) await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
  }

  async function saveOutcome(type: SampleType, status: SampleStatus): Promise<void> {
    if (canRead(type)) await saveStatus(type, status);
  }

  async function importType(type: SampleType): Promise<void> {
    const interval = getReadInterval(clock.getTime(), replica.store.getState().account.timezone);
    const outcome = await rejectAfterTimeout(readSamples(type, interval), READ_TIMEOUT_MS).catch(
      (error) => {
        reportUnexpectedError(crashReporter, error);
        return 'failed' as const;
      },
    );
    if (typeof outcome === 'string') return saveOutcome(type, outcome);
    if (!canRead(type)) return;
    const { samples, startAt } = limitSamples(outcome, interval.start.toISOString());
    const body = { deviceId, source: ENTRY_SOURCES[health.provider], startAt, [type]: samples };
    try {
      await readData(api.POST('/health-samples', { body }));
    } catch (error) {
      if (isRejection(error)) return saveOutcome(type, 'failed');
      await saveOutcome(type, 'pending');
      throw error;
    }
    await replica.synchronize();
    await saveOutcome(type, 'synced');
  }

  async function readSamples(
    type: SampleType,
    interval: TimeInterval,
  ): Promise<(WeightSample | WorkoutSample)[] | 'denied' | 'noData'> {
    if (!(await health.hasSamplePermission(type))) return 'denied';
    const samples = await (type === 'weights'
      ? health.readWeights(interval)
      : health.readWorkouts(interval));
    return samples.length > 0 ? samples : 'noData';
  }

  return {
    store,
    synchronize: syncLoop.trigger,
    async enableType(type) {
      // Closing the permission dialog foregrounds the app, which must not read before the answer.
      typesAwaitingPermission.add(type);
      try {
        await saveStatus(type, 'reading');
        await health.requestSamplePermission(type);
      } catch (error) {
        await saveStatus(type, 'off');
        throw error;
      } finally {
        typesAwaitingPermission.delete(type);
      }
      await syncLoop.trigger();
    },
    disableType: (type) => saveStatus(type, 'off'),
    stop() {
      isStopped = true;
      syncLoop.stop();
    },
  };
}

/** Every read covers all retained days, so that it also shows which samples were deleted. */
function getReadInterval(now: Date, timezone: string): TimeInterval {
  const startDate = getRetentionStart(getLocalDate(now, timezone));
  return { start: resolveWallTime(startDate, '00:00', timezone), end: now };
}
