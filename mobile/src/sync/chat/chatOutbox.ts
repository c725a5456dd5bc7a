import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { ApiClient } from '@/api/client';
import { AppError, toFailure } from '@/api/errors';
import type { CrashReporter } from '@/services/crashReporter';
import { scopeStorage, type KeyValueStorage } from '@/services/keyValueStorage';
import type { Photos } from '@/services/media/photos';

import { applyProgressEvent, EMPTY_PREVIEW, type AnswerPreview } from './answerPreview';
import { postMessage, type OutgoingMessage } from './chatRequest';
import { getRetryAfterMs, isBlockingQueue, planRetry, type PendingRetry } from './chatRetries';
import { reportUnexpectedError } from '../errorReporting';
import { openPersistedQueue, type PersistedQueue, type QueueItem } from '../persistedQueue';
import type { Replica } from '../replica/replica';
import { createRetryLoop } from '../retryLoop';
import { createWithdrawnMessage } from './withdrawnMessage';

export type { OutgoingMessage };
export type OutboxItem = QueueItem<OutgoingMessage>;

const outgoingMessageSchema = z.object({ clientId: z.string(), text: z.string() });

interface OutboxActivity {
  /** The `sequence` of the item that is being sent. */
  sendingSequence: number | null;
  /** The answer to that item, from the start of the model call. */
  preview: AnswerPreview | null;
  retriesBySequence: Partial<Record<number, PendingRetry>>;
}

/** Chat messages have their own queue, so that a slow model never delays a form. */
export interface ChatOutbox {
  queue: PersistedQueue<OutgoingMessage>;
  activity: StoreApi<OutboxActivity>;
  enqueueMessage(message: OutgoingMessage): Promise<void>;
  retryMessage(item: OutboxItem): Promise<void>;
  /** Sends, in their order, the messages that the server rejected for lack of consent. */
  retryMessagesAwaitingConsent(): Promise<void>;
  /** Removes `item` but not its photo. If its content is enqueued next, it keeps its `clientId`. */
  withdrawMessage(item: OutboxItem): Promise<void>;
  removeMessage(item: OutboxItem): Promise<void>;
  sendQueuedMessages(): Promise<void>;
  stop(): void;
}

interface ChatOutboxOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  photos: Photos;
  replica: Replica;
  crashReporter: CrashReporter;
}

export async function openChatOutbox(options: ChatOutboxOptions): Promise<ChatOutbox> {
  const { photos, replica, crashReporter } = options;
  const queue = await openPersistedQueue<OutgoingMessage>(
    scopeStorage(options.storage, 'outbox.'),
    outgoingMessageSchema,
  );
  const withdrawnMessage = createWithdrawnMessage(options.storage, replica);
  const activity = createStore<OutboxActivity>(() => ({
    sendingSequence: null,
    preview: null,
    retriesBySequence: {},
  }));

  const sendLoop = createRetryLoop(crashReporter, async () => {
    const errorsBySkippedItem = new Map<OutboxItem, unknown>();
    while (true) {
      const item = queue.findNextPendingItem([...errorsBySkippedItem.keys()]);
      if (!item) break;
      try {
        await sendItem(item);
      } catch (error) {
        const retry = await recordFailure(item, error);
        if (!retry) continue;
        const retryAfterMs = getRetryAfterMs(retry);
        // Waiting inside the run keeps a trigger from sending before the time that the server named.
        if (retryAfterMs) await new Promise((resolve) => setTimeout(resolve, retryAfterMs));
        else if (isBlockingQueue(retry)) throw error;
        else errorsBySkippedItem.set(item, error);
      }
    }
    if (errorsBySkippedItem.size > 0) throw [...errorsBySkippedItem.values()][0];
  });

  async function sendItem(item: OutboxItem): Promise<void> {
    activity.setState({ sendingSequence: item.sequence });
    try {
      await sendPendingConsent(replica);
      const { records, aiUsage } = await postMessage(options, item.payload, (event) =>
        activity.setState(({ preview }) => ({
          preview: applyProgressEvent(preview ?? EMPTY_PREVIEW, event),
        })),
      );
      replica.mergeServerChanges({ records, account: { ...replica.getServerAccount(), aiUsage } });
      await removeMessage(item);
    } finally {
      activity.setState({ sendingSequence: null, preview: null });
    }
  }

  /** Returns the pending retry, or undefined after marking `item` as rejected. */
  async function recordFailure(
    item: OutboxItem,
    error: unknown,
  ): Promise<PendingRetry | undefined> {
    const failure = toFailure(error);
    const retry = planRetry(activity.getState().retriesBySequence[item.sequence], failure);
    if (!retry) {
      reportUnexpectedError(crashReporter, error);
      await queue.setRejection(item, failure);
    }
    activity.setState(({ retriesBySequence }) => ({
      retriesBySequence: { ...retriesBySequence, [item.sequence]: retry },
    }));
    return retry;
  }

  async function removeMessage(item: OutboxItem): Promise<void> {
    const isQueued = () => queue.store.getState().items.includes(item);
    // The photo of a withdrawn item belongs to the composer.
    if (!isQueued()) return;
    await queue.removeItem(item);
    const { photoKey } = item.payload;
    if (photoKey && !isQueued()) photos.deletePhoto(photos.getStoredPhotoUri(photoKey));
  }

  return {
    queue,
    activity,
    removeMessage,
    sendQueuedMessages: sendLoop.trigger,
    async enqueueMessage(message) {
      await queue.addItem(await withdrawnMessage.resolveResend(message));
      void sendLoop.trigger();
    },
    async retryMessage(item) {
      await queue.setRejection(item, null);
      void sendLoop.trigger();
    },
    async retryMessagesAwaitingConsent() {
      for (const item of queue.store.getState().items) {
        if (item.rejection?.code === 'consent_required') await queue.setRejection(item, null);
      }
      void sendLoop.trigger();
    },
    async withdrawMessage(item) {
      await queue.removeItem(item);
      await withdrawnMessage.save(item.payload);
    },
    stop() {
      sendLoop.stop();
      queue.close();
    },
  };
}

/** The server must receive a queued consent write before the next message. */
export async function sendPendingConsent(replica: Replica): Promise<void> {
  if (!isConsentPending(replica)) return;
  await replica.synchronize();
  const { syncFailure } = replica.store.getState();
  if (syncFailure && isConsentPending(replica)) {
    throw new AppError(syncFailure.code, 'The queued consent write was not sent.');
  }
}

function isConsentPending(replica: Replica): boolean {
  const { items } = replica.writeQueue.store.getState();
  return items.some((item) => item.payload.kind === 'consent' && !item.rejection);
}
