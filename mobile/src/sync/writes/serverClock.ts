import { z } from 'zod';

import type { Clock } from '@/services/clock';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';
import type { Transport } from '@/services/transport';

const OFFSET_KEY = 'clockOffset';
const SERVER_TIME_HEADER = 'X-Server-Time';
/** A smaller error is left alone, so that network jitter never moves the time backwards. */
const OFFSET_TOLERANCE_MS = 2000;

/** The device's clock, corrected by its last measured offset from the server's. */
export interface ServerClock extends Clock {
  /** Sends a request, and measures the offset from its response. */
  fetch: Transport['fetch'];
  /** A pending response can no longer change the storage. */
  close(): void;
}

export async function openServerClock(
  deviceClock: Clock,
  transport: Pick<Transport, 'fetch'>,
  storage: KeyValueStorage,
): Promise<ServerClock> {
  const getDeviceTimeMs = () => deviceClock.getTime().getTime();
  let offsetMs = (await readJson<number>(storage, OFFSET_KEY, z.number())) ?? 0;
  let isClosed = false;

  /** The server read its clock between the two device times, which bounds the offset. */
  function updateOffset(serverTimeMs: number, sentAtMs: number, receivedAtMs: number): void {
    const isPossible = (candidateMs: number) =>
      candidateMs >= serverTimeMs - receivedAtMs - OFFSET_TOLERANCE_MS &&
      candidateMs <= serverTimeMs - sentAtMs + OFFSET_TOLERANCE_MS;
    if (isClosed || isPossible(offsetMs)) return;
    offsetMs = isPossible(0) ? 0 : serverTimeMs - receivedAtMs;
    // If this fails, the next launch measures the offset again.
    storage.setItem(OFFSET_KEY, String(offsetMs)).catch(() => undefined);
  }

  return {
    getTime: () => new Date(getDeviceTimeMs() + offsetMs),
    async fetch(request, init) {
      const sentAtMs = getDeviceTimeMs();
      const response = await transport.fetch(request, init);
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) updateOffset(Date.parse(serverTime), sentAtMs, getDeviceTimeMs());
      return response;
    },
    close() {
      isClosed = true;
    },
  };
}
