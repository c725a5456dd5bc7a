import { z, type ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { AppError, type Failure } from '@/api/errors';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';

export interface QueueItem<Payload> {
  sequence: number;
  payload: Payload;
  /** Set after a failure that is not retryable. The item is skipped until the user retries it. */
  rejection: Failure | null;
}

export interface PersistedQueue<Payload> {
  store: StoreApi<{ items: QueueItem<Payload>[] }>;
  /** Resolves once the item is stored, and rejects with `storage_unavailable` if it is not. */
  addItem(payload: Payload, rejection?: Failure): Promise<void>;
  removeItem(item: QueueItem<Payload>): Promise<void>;
  setRejection(item: QueueItem<Payload>, rejection: Failure | null): Promise<void>;
  findNextPendingItem(
    excludedItems?: readonly QueueItem<Payload>[],
  ): QueueItem<Payload> | undefined;
  /** Stops sending and adding. A pending request can no longer change the storage. */
  close(): void;
}

/** Each item has its own key, so a long queue needs no large value and a corrupt key loses one item. */
export async function openPersistedQueue<Payload>(
  storage: KeyValueStorage,
  payloadSchema: ZodType,
): Promise<PersistedQueue<Payload>> {
  const storedItems = await loadItems<Payload>(storage, payloadSchema);
  const store = createStore(() => ({ items: storedItems }));
  let lastSequence = storedItems.at(-1)?.sequence ?? 0;
  let isClosed = false;

  async function storeItem(item: QueueItem<Payload>): Promise<void> {
    await storage.setItem(String(item.sequence), JSON.stringify(item)).catch(() => {
      throw new AppError('storage_unavailable', `Queue item ${item.sequence} was not stored.`);
    });
  }

  return {
    store,
    async addItem(payload, rejection) {
      if (isClosed) throw new AppError('unauthenticated', 'The queue was closed with its session.');
      const item = { sequence: ++lastSequence, payload, rejection: rejection ?? null };
      await storeItem(item);
      store.setState(({ items }) => ({ items: [...items, item] }));
    },
    async removeItem({ sequence }) {
      if (isClosed) return;
      await storage.removeItem(String(sequence)).catch(() => {
        throw new AppError('storage_unavailable', `Queue item ${sequence} was not removed.`);
      });
      store.setState(({ items }) => ({
        items: items.filter((item) => item.sequence !== sequence),
      }));
    },
    async setRejection(item, rejection) {
      if (isClosed || !store.getState().items.includes(item)) return;
      const changedItem = { ...item, rejection };
      store.setState(({ items }) => ({
        items: items.map((other) => (other === item ? changedItem : other)),
      }));
      await storeItem(changedItem);
    },
    findNextPendingItem(excludedItems = []) {
      if (isClosed) return undefined;
      const excluded = new Set(excludedItems);
      return store.getState().items.find((item) => item.rejection === null && !excluded.has(item));
    },
    close() {
      isClosed = true;
    },
  };
}

async function loadItems<Payload>(
  storage: KeyValueStorage,
  payloadSchema: ZodType,
): Promise<QueueItem<Payload>[]> {
  const itemSchema = z.object({
    sequence: z.number(),
    payload: payloadSchema,
    rejection: z.object({ code: z.string() }).nullable(),
  });
  const keys = await storage.getAllKeys();
  const items = await Promise.all(
    keys.map((key) => readJson<QueueItem<Payload>>(storage, key, itemSchema)),
  );
  return items
    .filter((item) => item !== null)
    .sort((first, second) => first.sequence - second.sequence);
}
