import { useStore } from 'zustand';

import { readData } from '@/api/client';
import { RETAINED_MESSAGE_COUNT } from '@/api/generated/constants';
import type { Message } from '@/api/types';
import { COLLECTIONS } from '@/domain/collections';
import type { RecordTables } from '@/domain/records';
import { useAccountSession } from '@/hooks/useAuth';
import { useRecordPages } from '@/hooks/useRecordPages';

/** Loads the messages that precede `messages`, which is sorted newest first. */
export function useMessageHistory(messages: readonly Message[]) {
  const { api, replica } = useAccountSession();
  const oldestId = messages.at(-1)?.id ?? null;
  const isCardRecordMissing = useStore(replica.store, ({ records }) =>
    hasCardWithoutRecord(messages.slice(0, RETAINED_MESSAGE_COUNT), records),
  );

  function fetchPage(cursor: string | null) {
    return readData(api.GET('/messages', { params: { query: { cursor } } }));
  }

  // The newest page supplies the old or deleted records of cards, which the copy does not retain.
  useRecordPages({
    listKey: ['newestMessages'],
    fetchPage,
    shouldLoadFirstPage: isCardRecordMissing,
  });
  // Paging always restarts from `oldestId`, because a sync snapshot can evict the loaded pages.
  const olderPages = useRecordPages({
    listKey: ['olderMessages'],
    fetchPage,
    initialCursor: oldestId,
    gcTime: 0,
  });

  return {
    isLoading: olderPages.isLoading,
    hasFailed: olderPages.failure !== null,
    loadOlderMessages(): void {
      // Deleted messages count, because each takes one of the retained rows.
      const rowCount = Object.keys(replica.store.getState().records.messages).length;
      if (rowCount >= RETAINED_MESSAGE_COUNT) olderPages.loadNextPage();
    },
  };
}

function hasCardWithoutRecord(messages: readonly Message[], records: RecordTables): boolean {
  return messages
    .flatMap((message) => message.entryIds)
    .some((recordId) => COLLECTIONS.every((collection) => !(recordId in records[collection])));
}
