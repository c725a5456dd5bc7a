import { useAccountSession } from '@/hooks/useAuth';
import type { OutboxItem } from '@/sync/chat/chatOutbox';

import { useDraftStore } from '../../composer/draft';

/** Returns a function that takes `item` out of the queue and puts its content in the composer. */
export function useMoveToComposer(item: OutboxItem): () => Promise<void> {
  const { outbox } = useAccountSession();
  const draftStore = useDraftStore();
  return async () => {
    draftStore.setState(({ text }) => ({ text: `${item.payload.text}\n${text}`.trim() }));
    if (item.payload.photoKey) draftStore.getState().replacePhoto(item.payload.photoKey);
    await outbox.withdrawMessage(item);
  };
}
