import { z } from 'zod';

import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';

import type { OutgoingMessage } from './chatRequest';
import type { Replica } from '../replica/replica';

const STORAGE_KEY = 'withdrawnMessage';
/** Once the original is in the conversation, the same text is a new message after this long. */
const RESEND_WINDOW_MS = 10 * 60_000;

const withdrawnMessageSchema = z.object({ clientId: z.string(), sentAt: z.string() });

/** The last message that the user took out of the queue. The server may have received it. */
export interface WithdrawnMessage {
  save(message: OutgoingMessage): Promise<void>;
  /** Returns `message`, with the withdrawn `clientId` if it is a resend, and forgets that id. */
  resolveResend(message: OutgoingMessage): Promise<OutgoingMessage>;
}

export function createWithdrawnMessage(
  storage: KeyValueStorage,
  replica: Replica,
): WithdrawnMessage {
  function isResend(original: OutgoingMessage, message: OutgoingMessage): boolean {
    if (original.text !== message.text || original.photoKey !== message.photoKey) return false;
    const stored = replica.store.getState().records.messages[original.clientId];
    return !stored || Date.parse(message.sentAt) - Date.parse(stored.createdAt) < RESEND_WINDOW_MS;
  }

  return {
    save: (message) => storage.setItem(STORAGE_KEY, JSON.stringify(message)),
    async resolveResend(message) {
      const original = await readJson<OutgoingMessage>(
        storage,
        STORAGE_KEY,
        withdrawnMessageSchema,
      );
      if (!original) return message;
      await storage.removeItem(STORAGE_KEY);
      return isResend(original, message) ? { ...message, clientId: original.clientId } : message;
    },
  };
}
