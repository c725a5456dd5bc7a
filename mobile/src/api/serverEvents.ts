import { createParser } from 'eventsource-parser';

import { AppError } from './errors';

/** The server sends a comment every 15 seconds. */
const IDLE_TIMEOUT_MS = 35_000;

/** Yields the JSON `data` of each server-sent event. A broken stream is `network_unavailable`. */
export async function* readServerEvents<Event>(
  body: ReadableStream<Uint8Array> | null,
): AsyncGenerator<Event> {
  if (!body) return;
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parsedEvents: Event[] = [];
  const parser = createParser({ onEvent: ({ data }) => parsedEvents.push(JSON.parse(data)) });
  for (let chunk; (chunk = await readChunk(reader));) {
    parser.feed(decoder.decode(chunk, { stream: true }));
    yield* parsedEvents.splice(0);
  }
}

/**
 * Returns undefined at the end of the stream, or after `IDLE_TIMEOUT_MS` without data. `expo/fetch`
 * never settles a read if the connection failed between the headers and the first read.
 */
async function readChunk(
  reader: ReadableStreamDefaultReader<Uint8Array>,
): Promise<Uint8Array | undefined> {
  const idleTimer = setTimeout(() => void reader.cancel(), IDLE_TIMEOUT_MS);
  try {
    return (await reader.read()).value;
  } catch {
    throw new AppError('network_unavailable', 'The event stream was interrupted.');
  } finally {
    clearTimeout(idleTimer);
  }
}
