import type { Transport } from '@/services/transport';

import { computeBackoffMs } from '../retryLoop';

/**
 * Keeps the `/events` socket open, and returns a function that closes it. `onRevision` gets null
 * on every connection, because revisions may have been missed before it.
 */
export function subscribeToRevisions(
  transport: Transport,
  token: string,
  onRevision: (revision: number | null) => void,
): () => void {
  let closeSocket: () => void;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    closeSocket = transport.openEventSocket(token, {
      onMessage(text) {
        failureCount = 0;
        onRevision((JSON.parse(text) as { revision: number | null }).revision);
      },
      onClose() {
        reconnectTimer = setTimeout(openSocket, computeBackoffMs(failureCount++));
      },
    });
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
