import { z } from 'zod';

import type { Schemas } from '@/api/types';
import type { CalendarSettings, DeviceSettings } from '@/services/device';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';

import type { Replica } from '../replica/replica';

const LOCATION_KEY = 'deviceLocation';

type Location = Pick<DeviceSettings, 'timezone' | 'region'> &
  Pick<CalendarSettings, 'firstWeekday'>;

/** The first release stored no `firstWeekday`. */
const locationSchema = z.object({ timezone: z.string(), region: z.string().nullable() });

/**
 * Sets the account's time zone, region and first weekday when this device's own have changed, so
 * that two devices do not overwrite each other. The first call compares with the account.
 */
export async function syncDeviceLocation(
  { timezone, region, firstWeekday }: Location,
  replica: Replica,
  storage: KeyValueStorage,
): Promise<void> {
  const stored = await readJson<Location>(storage, LOCATION_KEY, locationSchema);
  const previous = { ...replica.store.getState().account, ...stored };
  const hasRegionChanged = region !== previous.region;
  // Until it is sent, the account's first weekday follows the region.
  const hasWeekdayChanged = hasRegionChanged || firstWeekday !== previous.firstWeekday;
  const changes: Schemas['AccountPatch'] = {
    ...(timezone !== previous.timezone && { timezone }),
    ...(hasRegionChanged && { region }),
    ...(hasWeekdayChanged && firstWeekday !== null && { firstWeekday }),
  };
  const hasChanged = Object.keys(changes).length > 0;
  if (hasChanged) await replica.enqueueWrite({ kind: 'account', changes });
  if (hasChanged || stored?.firstWeekday !== firstWeekday) {
    await storage.setItem(LOCATION_KEY, JSON.stringify({ timezone, region, firstWeekday }));
  }
}

/** Makes the next `syncDeviceLocation` compare with the account, as a sign-in requires. */
export function forgetDeviceLocation(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(LOCATION_KEY);
}
