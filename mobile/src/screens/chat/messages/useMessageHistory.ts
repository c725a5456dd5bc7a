import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { readData } from '@/api/client';
import { RETAINED_MESSAGE_COUNT } from '@/api/generated/constants';
import type { Message } from '@/api/types';
import type { RecordTables } from '@/domain/records';
import { useAccountSession } from '@/hooks/useAuth';

/** Pages back from the last, oldest of `messages`, and merges each page into the local copy. */
export function useMessageHistory(messages: readonly Message[]) {
  const { api, replica } = useAccountSession();
  const oldestId = messages.at(-1)?.id ?? null;
  const isCardRecordMissing = useStore(replica.store, ({ records }) =>
    hasCardWithoutRecord(messages.slice(0, RETAINED_MESSAGE_COUNT), records),
  );

  async function loadPage(cursor: string | null): Promise<null> {
    const page = await readData(api.GET('/messages', { params: { query: { cursor } } }));
    replica.mergeServerChanges({ records: page.records });
    return null;
  }

  // The newest page supplies the old or deleted records of cards, which the copy does not retain.
  useQuery({
    queryKey: ['transient', 'newestMessages'],
    queryFn: () => loadPage(null),
    enabled: isCardRecordMissing,
  });
  const olderPage = useQuery({
    queryKey: ['transient', 'olderMessages', oldestId],
    queryFn: () => loadPage(oldestId),
    enabled: false,
    gcTime: 0,
  });

  // A page with messages changes `oldestId` and so the query. Only an empty one stays successful.
  const hasOlderMessages = messages.length >= RETAINED_MESSAGE_COUNT && !olderPage.isSuccess;

  return {
    isLoading: olderPage.isFetching,
    hasFailed: olderPage.isError && !olderPage.isFetching,
    loadOlderMessages(): void {
      if (hasOlderMessages && !olderPage.isFetching) void olderPage.refetch();
    },
  };
}

function hasCardWithoutRecord(messages: readonly Message[], records: RecordTables): boolean {
  return messages
    .flatMap((message) => message.cards)
    .some(({ collection, recordId }) => recordId && !(recordId in records[collection]));
}
