import type { SocketHandlers } from '@/services/transport';

import { subscribeToRevisions } from './liveUpdates';

function subscribeWithFakeSockets() {
  const sockets: SocketHandlers[] = [];
  const openEventSocket = (_token: string, handlers: SocketHandlers) => {
    sockets.push(handlers);
    return jest.fn();
  };
  const transport = { baseUrl: '', fetch: jest.fn(), openEventSocket };
  return { sockets, unsubscribe: subscribeToRevisions(transport, 'token', jest.fn()) };
}

test('a closed socket is reopened', () => {
  const { sockets } = subscribeWithFakeSockets();

  sockets[0]?.onClose();
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('unsubscribing cancels a pending reconnection', () => {
  const { sockets, unsubscribe } = subscribeWithFakeSockets();
  sockets[0]?.onClose();

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
