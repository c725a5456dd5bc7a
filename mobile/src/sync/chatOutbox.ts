import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { readData, type ApiClient } from '@/api/client';
import { AppError, isRetryable, toFailure, type Failure } from '@/api/errors';
import type { Schemas } from '@/api/types';
import type { CrashReporter } from '@/services/crashReporter';
import { scopeStorage, type KeyValueStorage } from '@/services/keyValueStorage';
import type { Photos } from '@/services/media/photos';

import { reportUnexpectedError } from './errorReporting';
import { openPersistedQueue, type PersistedQueue, type QueueItem } from './persistedQueue';
import type { Replica } from './replica';
import { createRetryLoop } from './retryLoop';

export interface OutgoingMessage extends Required<Omit<Schemas['ChatForm'], 'photo'>> {
  /** From `Photos.storePhoto`. The outbox deletes the file once it is sent or discarded. */
  photoKey?: string;
}

const outgoingMessageSchema = z.object({ clientId: z.string(), text: z.string() });

interface OutboxActivity {
  /** The `clientId` of the message that is being sent. */
  sendingId: string | null;
  /** The failure that caused the pending retry, or null. */
  retryReason: Failure | null;
}

/** Chat messages have their own queue, so that a slow model never delays a form. */
export interface ChatOutbox {
  queue: PersistedQueue<OutgoingMessage>;
  activity: StoreApi<OutboxActivity>;
  enqueueMessage(message: OutgoingMessage): Promise<void>;
  retryMessage(item: QueueItem<OutgoingMessage>): Promise<void>;
  removeMessage(item: QueueItem<OutgoingMessage>): Promise<void>;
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
  const { api, photos, replica, crashReporter } = options;
  const queue = await openPersistedQueue<OutgoingMessage>(
    scopeStorage(options.storage, 'outbox.'),
    outgoingMessageSchema,
  );
  const activity = createStore<OutboxActivity>(() => ({ sendingId: null, retryReason: null }));

  const sendLoop = createRetryLoop(crashReporter, async () => {
    for (let item; (item = queue.findNextPendingItem());) {
      await sendItem(item);
    }
    activity.setState({ retryReason: null });
  });

  async function sendItem(item: QueueItem<OutgoingMessage>): Promise<void> {
    activity.setState({ sendingId: item.payload.clientId });
    try {
      await sendPendingConsent();
      const { records, aiUsage } = await postMessage(api, photos, item.payload);
      replica.mergeServerChanges({ records, account: { ...replica.getServerAccount(), aiUsage } });
      await removeMessage(item);
      activity.setState({ retryReason: null });
    } catch (error) {
      const failure = toFailure(error);
      if (isRetryable(failure)) {
        activity.setState({ retryReason: failure });
        throw error;
      }
      reportUnexpectedError(crashReporter, error);
      await queue.setRejection(item, failure);
    } finally {
      activity.setState({ sendingId: null });
    }
  }

  async function removeMessage(item: QueueItem<OutgoingMessage>): Promise<void> {
    await queue.removeItem(item);
    const { photoKey } = item.payload;
    const isRemoved = !queue.store.getState().items.includes(item);
    if (photoKey && isRemoved) photos.deletePhoto(photos.getStoredPhotoUri(photoKey));
  }

  /** The server must receive a queued consent write before the next message. */
  async function sendPendingConsent(): Promise<void> {
    if (!isConsentPending()) return;
    await replica.synchronize();
    const { syncFailure } = replica.store.getState();
    if (syncFailure && isConsentPending()) {
      throw new AppError(syncFailure.code, 'The queued consent write was not sent.');
    }
  }

  function isConsentPending(): boolean {
    const { items } = replica.writeQueue.store.getState();
    return items.some((item) => item.payload.kind === 'consent' && !item.rejection);
  }

  return {
    queue,
    activity,
    removeMessage,
    sendQueuedMessages: sendLoop.trigger,
    async enqueueMessage(message) {
      await queue.addItem(message);
      void sendLoop.trigger();
    },
    async retryMessage(item) {
      await queue.setRejection(item, null);
      void sendLoop.trigger();
    },
    stop() {
      sendLoop.stop();
      queue.close();
    },
  };
}

async function postMessage(
  api: ApiClient,
  photos: Photos,
  { photoKey, ...fields }: OutgoingMessage,
): Promise<Schemas['ChatResult']> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (photoKey) {
    const photo = await photos.readPhoto(photos.getStoredPhotoUri(photoKey));
    if (!photo) throw new AppError('photo_invalid', 'The file of the queued photo is missing.');
    form.append('photo', photo);
  }
  return readData(api.POST('/chat', { body: fields, bodySerializer: () => form }));
}
