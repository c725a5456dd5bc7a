import { z } from 'zod';

import type { HealthMetric } from '@/domain/health/healthDays';
import type { Device } from '@/services/device';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';

const STORAGE_KEY = 'healthConnection';
const DEVICE_ID_KEY = 'healthDeviceId';
const STATUSES = ['disconnected', 'connected', 'noData', 'denied', 'failed'] as const;
const stateSchema = z.object({ status: z.enum(STATUSES), isDeletionPending: z.boolean() });

export interface HealthConnectionState {
  status: (typeof STATUSES)[number];
  /** The ids that this device's readings have. New readings get the first. */
  deviceIds: [string, ...string[]];
  /** The time of the last import that found data. */
  lastImportAt?: string;
  /** A metric that this device imported before, and that the last import did not find. */
  missingMetric?: HealthMetric;
  /** True from a disconnection until the server has deleted the imported days. */
  isDeletionPending: boolean;
  /** Whether the pending deletion includes the readings of other devices. */
  isDeletingAllDevices?: boolean;
}

type StoredState = Omit<HealthConnectionState, 'deviceIds'> & Partial<HealthConnectionState>;

export interface ConnectionStorage {
  storage: KeyValueStorage;
  /** Keeps the device's id after a sign-out, so that its earlier readings remain its own. */
  deviceStorage: KeyValueStorage;
  device: Pick<Device, 'createUuid'>;
}

export async function readConnectionState(
  { storage, deviceStorage, device }: ConnectionStorage,
  userId: string,
): Promise<HealthConnectionState> {
  const deviceId = (await deviceStorage.getItem(DEVICE_ID_KEY)) ?? device.createUuid();
  const stored = await readJson<StoredState>(storage, STORAGE_KEY, stateSchema);
  if (!stored) return { status: 'disconnected', deviceIds: [deviceId], isDeletionPending: false };
  // The first release stored no `deviceIds`, and its readings have the user's id.
  return { ...stored, deviceIds: stored.deviceIds ?? [deviceId, userId] };
}

export async function writeConnectionState(
  { storage, deviceStorage }: ConnectionStorage,
  state: HealthConnectionState,
): Promise<void> {
  await deviceStorage.setItem(DEVICE_ID_KEY, state.deviceIds[0]);
  await storage.setItem(STORAGE_KEY, JSON.stringify(state));
}
