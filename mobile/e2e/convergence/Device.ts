import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Clock } from '@/services/clock';
import { openReplica, type Replica } from '@/sync/replica/replica';
import { createRecordWriter, type RecordWriter } from '@/sync/writes/recordWriter';
import { openServerClock } from '@/sync/writes/serverClock';
import { createDevApi, type DevLogin } from '@dev/devApi';
import { FakeCrashReporter } from '@dev/fakes/crashReporter';
import { MemoryStorage } from '@test/memoryStorage';

export const NETWORK_STATES = ['online', 'offline', 'losesResponses', 'replaysRequests'] as const;
export type NetworkState = (typeof NETWORK_STATES)[number];

/** The app's real sync code, with its own session, storage, clock and network. */
export class Device {
  readonly id = randomUUID();
  replica!: Replica;
  writer!: RecordWriter;
  private readonly storage = new MemoryStorage();
  private readonly crashReporter = new FakeCrashReporter();
  private network: NetworkState = 'offline';

  constructor(
    private readonly baseUrl: string,
    private readonly signIn: Schemas['SignInRead'],
    private readonly deviceClock: Clock,
  ) {}

  async launchApp(account?: Schemas['AccountRead']): Promise<void> {
    const { baseUrl, storage, crashReporter } = this;
    const clock = await openServerClock(this.deviceClock, { fetch: this.sendRequest }, storage);
    const api = createApiClient({ baseUrl, fetch: clock.fetch, getToken: () => this.signIn.token });
    this.replica = await openReplica({ api, storage, clock, crashReporter, account });
    this.writer = createRecordWriter(this.replica, clock);
  }

  async restartApp(): Promise<void> {
    await this.replica.stop();
    await this.launchApp();
  }

  /** The device is offline at all other times, so that its retry timers cannot reorder a run. */
  async synchronize(network: NetworkState = 'online'): Promise<void> {
    this.network = network;
    await this.replica.synchronize();
    this.network = 'offline';
  }

  private readonly sendRequest = async (request: Request): Promise<Response> => {
    const { network } = this;
    if (network === 'offline') throw new TypeError('Network request failed');
    if (network === 'replaysRequests') await (await fetch(request.clone())).text();
    const response = await fetch(request);
    if (network === 'losesResponses') throw new TypeError('Network request failed');
    return response;
  };
}

/** Returns a device with a session of its own, after its first pull. */
export async function signInDevice(apiUrl: string, login: DevLogin, clock: Clock): Promise<Device> {
  const signIn = await createDevApi(apiUrl).createSession(login);
  const device = new Device(apiUrl, signIn, clock);
  await device.launchApp(signIn.account);
  await device.synchronize();
  return device;
}
