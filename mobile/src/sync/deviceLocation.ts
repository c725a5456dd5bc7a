import { z } from 'zod';

import type { Schemas } from '@/api/types';
import type { DeviceSettings } from '@/services/device';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';

import type { Replica } from './replica';

const LOCATION_KEY = 'deviceLocation';

type Location = Pick<DeviceSettings, 'timezone' | 'region'>;

const locationSchema = z.object({ timezone: z.string(), region: z.string().nullable() });

/**
 * Sets the account's time zone and region when this device's own have changed, so that two devices
 * in different zones do not overwrite each other. The first call compares with the account.
 */
export async function syncDeviceLocation(
  { timezone, region }: Location,
  replica: Replica,
  storage: KeyValueStorage,
): Promise<void> {
  const stored = await readJson<Location>(storage, LOCATION_KEY, locationSchema);
  const previous = stored ?? replica.store.getState().account;
  const changes: Schemas['AccountPatch'] = {
    ...(timezone !== previous.timezone && { timezone }),
    ...(region !== previous.region && { region }),
  };
  const hasChanged = Object.keys(changes).length > 0;
  if (hasChanged) await replica.enqueueWrite({ kind: 'account', changes });
  if (hasChanged || !stored)
    await storage.setItem(LOCATION_KEY, JSON.stringify({ timezone, region }));
}

/** Makes the next `syncDeviceLocation` compare with the account, as a sign-in requires. */
export function forgetDeviceLocation(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(LOCATION_KEY);
}
