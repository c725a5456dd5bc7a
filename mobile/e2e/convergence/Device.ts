import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Clock } from '@/services/clock';
import { createRecordWriter, type RecordWriter } from '@/sync/recordWriter';
import { openReplica, type Replica } from '@/sync/replica';
import { openServerClock } from '@/sync/serverClock';
import { FakeCrashReporter } from '@dev/fakes/crashReporter';
import { MemoryStorage } from '@test/memoryStorage';

export const NETWORK_STATES = ['online', 'offline', 'losesResponses', 'replaysRequests'] as const;
export type NetworkState = (typeof NETWORK_STATES)[number];

/** The app's real sync code, with its own session, storage, clock and network. */
export class Device {
  readonly id = randomUUID();
  readonly crashReporter = new FakeCrashReporter();
  api!: ApiClient;
  replica!: Replica;
  writer!: RecordWriter;
  private readonly storage = new MemoryStorage();
  private network: NetworkState = 'offline';

  constructor(
    private readonly baseUrl: string,
    private readonly signIn: Schemas['SignInRead'],
    private readonly deviceClock: Clock,
  ) {}

  async launchApp(account?: Schemas['AccountRead']): Promise<void> {
    const { baseUrl, storage, crashReporter } = this;
    const clock = await openServerClock(this.deviceClock, { fetch: this.sendRequest }, storage);
    this.api = createApiClient({ baseUrl, fetch: clock.fetch, getToken: () => this.signIn.token });
    this.replica = await openReplica({ api: this.api, storage, clock, crashReporter, account });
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
