import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/client';
import { systemClock } from '@/services/clock';
import { openHealthConnection } from '@/sync/health/healthConnection';
import { openReplica } from '@/sync/replica/replica';
import { FakeCrashReporter } from '@dev/fakes/crashReporter';
import { FakeHealth } from '@dev/fakes/health';
import type { InMemoryApi } from '@dev/fakes/inMemoryApi';

import { MemoryStorage } from './memoryStorage';

/** Opens a replica and a health connection. `openConnection` reopens it, as a relaunch does. */
export async function openHealthDevice(server: InMemoryApi) {
  const health = new FakeHealth();
  const options = {
    api: createApiClient(server),
    storage: new MemoryStorage(),
    deviceStorage: new MemoryStorage(),
    clock: systemClock,
    device: { createUuid: randomUUID },
    crashReporter: new FakeCrashReporter(),
  };
  const replica = await openReplica(options);
  const openConnection = () => openHealthConnection({ ...options, replica, health });
  const connection = await openConnection();
  return { health, storage: options.storage, replica, connection, openConnection };
}
