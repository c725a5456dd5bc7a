export interface SocketHandlers {
  onMessage(text: string): void;
  onClose(): void;
}

/** The connection to the API. */
export interface Transport {
  baseUrl: string;
  fetch: (request: Request, init: RequestInit) => Promise<Response>;
  /** Opens the `/events` socket for the session `token`. Returns a function that closes it. */
  openEventSocket(token: string, handlers: SocketHandlers): () => void;
}

export function createHttpTransport(apiUrl: string): Transport {
  const baseUrl = apiUrl.replace(/\/$/, '');
  return {
    baseUrl,
    fetch: (request, init) => fetch(request, init),
    openEventSocket(token, handlers) {
      const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
      socket.onopen = () => socket.send(token);
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = handlers.onClose;
      return () => {
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
