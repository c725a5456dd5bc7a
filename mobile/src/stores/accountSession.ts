import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, readData, type ApiClient } from '@/api/client';
import type { Account } from '@/api/types';
import { subscribeToForeground } from '@/services/appState';
import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services } from '@/services/services';
import { openPurchaseDelivery, type PurchaseDelivery } from '@/sync/billing/purchaseDelivery';
import { openChatOutbox, type ChatOutbox } from '@/sync/chat/chatOutbox';
import { reportUnexpectedError } from '@/sync/errorReporting';
import { openHealthConnection, type HealthConnection } from '@/sync/health/healthConnection';
import { openQueryCache } from '@/sync/queryCache';
import { subscribeToRevisions } from '@/sync/replica/liveUpdates';
import { openReplica, type Replica } from '@/sync/replica/replica';
import { getAccountStorage, getDeviceStorage } from '@/sync/storageKeys';
import { forgetDeviceLocation, syncDeviceLocation } from '@/sync/writes/deviceLocation';
import { createRecordWriter, type RecordWriter } from '@/sync/writes/recordWriter';
import { openServerClock } from '@/sync/writes/serverClock';

/** Everything that belongs to one account on this device. */
export interface AccountSession {
  userId: string;
  api: ApiClient;
  /** The server's time, for versions and default entry times. Alarms follow the device's clock. */
  clock: Clock;
  storage: KeyValueStorage;
  replica: Replica;
  writer: RecordWriter;
  outbox: ChatOutbox;
  healthConnection: HealthConnection;
  purchaseDelivery: PurchaseDelivery;
  queryClient: QueryClient;
  getToken(): string | null;
  close(): Promise<void>;
}

interface AccountSessionOptions {
  userId: string;
  /** Null opens the local data without a connection, as after a 401. */
  token: string | null;
  /** From the sign-in response. */
  account?: Account;
  onUnauthenticated(isAccountDeleted: boolean): void;
}

export async function openAccountSession(
  services: Services,
  options: AccountSessionOptions,
): Promise<AccountSession> {
  const { billing, crashReporter, device, health, photos, transport } = services;
  const storage = getAccountStorage(services.storage, options.userId);
  if (options.account) await forgetDeviceLocation(storage);
  const clock = await openServerClock(services.clock, transport, storage);
  let token = options.token;
  let closeSocket: (() => void) | undefined;

  const api = createApiClient({
    baseUrl: transport.baseUrl,
    fetch: clock.fetch,
    getToken: () => token,
    onUnauthenticated(isAccountDeleted) {
      if (token === null) return;
      disconnectFromServer();
      options.onUnauthenticated(isAccountDeleted);
    },
  });
  const replica = await openReplica({
    api,
    storage,
    clock,
    crashReporter,
    account: options.account,
  });
  const [outbox, queryCache, healthConnection] = await Promise.all([
    openChatOutbox({ api, storage, replica, photos, crashReporter }),
    openQueryCache(storage),
    openHealthConnection({
      api,
      storage,
      replica,
      clock,
      health,
      device,
      deviceStorage: getDeviceStorage(services.storage),
      crashReporter,
    }),
  ]);
  const purchaseDelivery = openPurchaseDelivery({ api, replica, billing, crashReporter });

  replica.store.subscribe((state, previous) => {
    const hasRecovered = previous.syncFailure !== null && state.syncFailure === null;
    const { queryClient } = queryCache;
    if (hasRecovered) {
      void queryClient.invalidateQueries({ predicate: (query) => query.state.status === 'error' });
      void outbox.sendQueuedMessages();
    }
    if (state.cursor !== previous.cursor)
      void queryClient.invalidateQueries({ queryKey: ['user'] });
  });

  /** Always opens a new socket: one can close without an event while the app is suspended. */
  function reconnectToServer(): void {
    closeSocket?.();
    if (token === null) return;
    closeSocket = subscribeToRevisions(transport, token, (revision) => {
      void (revision === null ? replica.synchronize() : replica.pullRevision(revision));
    });
    void replica.synchronize();
    void outbox.sendQueuedMessages();
    void purchaseDelivery.deliverOutstandingPurchases();
  }

  function disconnectFromServer(): void {
    token = null;
    closeSocket?.();
    purchaseDelivery.stop();
  }

  function handleForeground(): void {
    reconnectToServer();
    if (token !== null) {
      // Both run again on the next foreground, so neither needs a retry loop.
      const reportError = (error: unknown) => reportUnexpectedError(crashReporter, error);
      renewToken().catch(reportError);
      const location = { ...device.getSettings(), ...device.getCalendarSettings() };
      syncDeviceLocation(location, replica, storage).catch(reportError);
    }
    void healthConnection.synchronize();
  }

  async function renewToken(): Promise<void> {
    const renewed = await readData(api.POST('/auth/refresh'));
    if (token === null) return;
    token = renewed.token;
    await services.tokenStorage.saveToken(token);
  }

  let wasOnline = true;
  const unsubscribeConnectivity = services.connectivity.subscribe((isOnline) => {
    if (isOnline !== wasOnline) reconnectToServer();
    wasOnline = isOnline;
  });
  const unsubscribeForeground = subscribeToForeground(handleForeground);
  handleForeground();

  return {
    userId: options.userId,
    api,
    clock,
    storage,
    replica,
    writer: createRecordWriter(replica, clock),
    outbox,
    healthConnection,
    purchaseDelivery,
    queryClient: queryCache.queryClient,
    getToken: () => token,
    async close() {
      disconnectFromServer();
      unsubscribeConnectivity();
      unsubscribeForeground();
      outbox.stop();
      healthConnection.stop();
      queryCache.close();
      clock.close();
      await replica.stop();
    },
  };
}
