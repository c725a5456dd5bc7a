import type { RecordSet, Schemas } from '@/api/types';
import type { InMemoryApi } from '@dev/fakes/inMemoryApi';

const HEADERS = { 'Content-Type': 'text/event-stream' };

function formatEvent(event: Schemas['ChatEvent']): string {
  return `data: ${JSON.stringify(event)}\r\n\r\n`;
}

export function buildResultEvent(
  api: InMemoryApi,
  records: Partial<RecordSet> = {},
): Schemas['ChatEvent'] {
  return {
    type: 'result',
    result: { records: records as RecordSet, aiUsage: api.account.aiUsage },
  };
}

/** The complete response to a message that logs nothing. */
export function buildChatResponse(api: InMemoryApi): Response {
  return new Response(formatEvent(buildResultEvent(api)), { headers: HEADERS });
}

/** A response that the test writes. Each byte is a chunk, so characters are split across chunks. */
export function openChatStream() {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  const body = new ReadableStream<Uint8Array>({
    start: (streamController) => void (controller = streamController),
  });
  return {
    // Like `expo/fetch`, the response exposes Expo's `ReadableStream` polyfill as it is.
    response: Object.defineProperty(new Response(null, { headers: HEADERS }), 'body', {
      value: body,
    }),
    async writeEvent(event: Schemas['ChatEvent']): Promise<void> {
      for (const byte of new TextEncoder().encode(formatEvent(event))) {
        controller.enqueue(Uint8Array.of(byte));
      }
      await jest.advanceTimersByTimeAsync(0);
    },
    disconnect: () => controller.error(new Error('The network connection was lost.')),
  };
}
