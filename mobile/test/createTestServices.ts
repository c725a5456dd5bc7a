import { randomUUID } from 'node:crypto';

import type { CalendarSettings } from '@/services/device';
import type { Services } from '@/services/services';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import type { InMemoryApi } from '@dev/fakes/inMemoryApi';

import { MemoryStorage } from './memoryStorage';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices(api: InMemoryApi) {
  const storage = new MemoryStorage();
  const fakeServices = createFakeServices(storage);
  fakeServices.push.timezone = api.account.timezone;
  return {
    ...fakeServices,
    storage,
    transport: api,
    connectivity: { subscribe: () => () => undefined },
    DateTimePicker: () => null,
    device: {
      getSettings: () => ({
        locale: 'en',
        region: api.account.region,
        units: 'metric',
        timezone: api.account.timezone,
      }),
      getCalendarSettings: (): CalendarSettings => ({ uses24HourClock: null, firstWeekday: null }),
      createUuid: () => randomUUID(),
      openSystemSettings: jest.fn(),
      shareText: jest.fn(),
    },
  } satisfies Services;
}
