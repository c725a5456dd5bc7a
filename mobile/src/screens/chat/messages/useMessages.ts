import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Message } from '@/api/types';
import { selectNewest } from '@/domain/records';
import { useAccountSession } from '@/hooks/useAuth';
import { useRecords } from '@/hooks/useRecords';
import type { OutgoingMessage } from '@/sync/chat/chatOutbox';
import type { QueueItem } from '@/sync/persistedQueue';

/** Returns the stored messages, newest first. */
export function useMessages(): Message[] {
  const messages = useRecords('messages');
  return useMemo(() => selectNewest(messages, 'createdAt'), [messages]);
}

/** Returns the queued messages that the server is not yet known to have, oldest first. */
export function useOutgoingMessages(): QueueItem<OutgoingMessage>[] {
  const { outbox, replica } = useAccountSession();
  const items = useStore(outbox.queue.store, (state) => state.items);
  const storedMessages = useStore(replica.store, (state) => state.records.messages);
  return items.filter((item) => !(item.payload.clientId in storedMessages));
}
