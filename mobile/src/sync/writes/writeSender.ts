import type { ApiClient } from '@/api/client';
import { isRetryable, toFailure, type Failure } from '@/api/errors';
import type { CrashReporter } from '@/services/crashReporter';

import { reportUnexpectedError } from '../errorReporting';
import type { PersistedQueue, QueueItem } from '../persistedQueue';
import { isOrderSignificant } from './writeOrder';
import { isDeletion, isSupersededBy, sendWrite, type ServerChanges, type Write } from './writes';
import { hasLostConflict, WRITE_CONFLICT } from '../replica/conflicts';

/** After this many server faults, a write no longer blocks the writes that are independent of it. */
const MAX_BLOCKING_FAULT_COUNT = 3;

export interface WriteSender {
  /** Sends the pending writes in order. Rejects if any of them must be retried. */
  sendQueuedWrites(): Promise<void>;
}

interface WriteSenderOptions {
  api: ApiClient;
  queue: PersistedQueue<Write>;
  crashReporter: CrashReporter;
  onSent(changes: ServerChanges): Promise<void>;
}

/** True for a 5xx response or a proxy's error page, either of which can be specific to a request. */
export function isServerFault(error: unknown): boolean {
  const { code } = toFailure(error);
  return code === 'internal_error' || code === 'service_unavailable';
}

export function createWriteSender(options: WriteSenderOptions): WriteSender {
  const { api, queue, crashReporter, onSent } = options;
  const faultCounts = new WeakMap<QueueItem<Write>, number>();

  async function sendQueuedWrites(): Promise<void> {
    const skippedItems: QueueItem<Write>[] = [];
    let lastFault: unknown;
    while (true) {
      const item = queue.findNextPendingItem(skippedItems);
      if (!item) break;
      const { payload } = item;
      if (skippedItems.some((skipped) => isOrderSignificant(skipped.payload, payload))) {
        skippedItems.push(item);
        continue;
      }
      try {
        await sendItem(item);
      } catch (error) {
        if (!isServerFault(error)) throw error;
        if (incrementFaultCount(item) < MAX_BLOCKING_FAULT_COUNT) throw error;
        if (isSupersededByNextDependent(item)) {
          await queue.removeItem(item);
        } else {
          skippedItems.push(item);
          lastFault = error;
        }
      }
    }
    if (lastFault) throw lastFault;
  }

  /** Removes `item` or marks it as rejected. Throws if the failure is retryable. */
  async function sendItem(item: QueueItem<Write>): Promise<void> {
    const rejection = await deliverWrite(item.payload);
    if (rejection && !isRejectionObsolete(item, rejection)) {
      await queue.setRejection(item, rejection);
    } else {
      await queue.removeItem(item);
    }
  }

  /** Returns why the server did not apply `write`, or null if it did. */
  async function deliverWrite(write: Write): Promise<Failure | null> {
    try {
      const changes = await sendWrite(api, write);
      await onSent(changes);
      return hasLostConflict(write, changes) ? WRITE_CONFLICT : null;
    } catch (error) {
      const failure = toFailure(error);
      if (isRetryable(failure)) throw error;
      reportUnexpectedError(crashReporter, error);
      return failure;
    }
  }

  function incrementFaultCount(item: QueueItem<Write>): number {
    const faultCount = (faultCounts.get(item) ?? 0) + 1;
    faultCounts.set(item, faultCount);
    return faultCount;
  }

  /** True if a later write supersedes `item`, or if `item` deletes a record that does not exist. */
  function isRejectionObsolete(item: QueueItem<Write>, failure: Failure): boolean {
    if (isDeletion(item.payload) && failure.code === 'not_found') return true;
    return listLaterWrites(item).some((write) => isSupersededBy(item.payload, write));
  }

  /** True if a later write supersedes `item`, and no write between the two depends on `item`. */
  function isSupersededByNextDependent(item: QueueItem<Write>): boolean {
    const dependent = listLaterWrites(item).find((write) =>
      isOrderSignificant(item.payload, write),
    );
    return dependent !== undefined && isSupersededBy(item.payload, dependent);
  }

  function listLaterWrites({ sequence }: QueueItem<Write>): Write[] {
    const laterItems = queue.store.getState().items.filter((item) => item.sequence > sequence);
    return laterItems.map((item) => item.payload);
  }

  return { sendQueuedWrites };
}
