import { createParser } from 'eventsource-parser';

import { AppError } from './errors';
import type { Schemas } from './types';

/** The server sends a comment every 15 seconds. */
const IDLE_TIMEOUT_MS = 35_000;

type ServerEvent = Schemas['ChatEvent'] | Schemas['ImportEvent'];
type StreamBody = ReadableStream<Uint8Array> | null;

/** Returns the `result` event's result, and passes each earlier event to `onProgress`. */
export async function readStreamResult<Result, ProgressEvent>(
  body: StreamBody,
  onProgress: (event: ProgressEvent) => void,
): Promise<Result> {
  for await (const event of readServerEvents(body)) {
    if (event.type === 'result') return event.result as Result;
    if (event.type === 'error') {
      throw new AppError(event.error.code, event.error.message, event.error.parameters);
    }
    onProgress(event as ProgressEvent);
  }
  throw new AppError('network_unavailable', 'The event stream ended before its result.');
}

/** Yields the JSON `data` of each server-sent event. A broken stream is `network_unavailable`. */
async function* readServerEvents(body: StreamBody): AsyncGenerator<ServerEvent> {
  if (!body) return;
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parsedEvents: ServerEvent[] = [];
  const parser = createParser({ onEvent: ({ data }) => parsedEvents.push(JSON.parse(data)) });
  while (true) {
    const chunk = await readChunk(reader);
    if (!chunk) return;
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
