import { useInfiniteQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { useAccountSession } from '@/hooks/useAuth';

/**
 * Pages through the server's messages and merges them into the local copy. The first page also
 * supplies the old or deleted records that the newest cards show, which a first pull leaves out.
 */
export function useMessageHistory() {
  const { api, replica } = useAccountSession();
  return useInfiniteQuery({
    queryKey: ['transient', 'messages'],
    async queryFn({ pageParam: cursor }) {
      const page = await readData(api.GET('/messages', { params: { query: { cursor } } }));
      replica.mergeServerChanges({ records: page.records });
      return { nextCursor: page.nextCursor };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: Infinity,
  });
}
