import { useInfiniteQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import type { LocalDate } from '@/domain/dates';
import { SEARCHED_COLLECTIONS } from '@/domain/entries/search';
import { useAccountSession } from '@/hooks/useAuth';
import { useHasFeature } from '@/hooks/useFeature';
import { useSyncFailure } from '@/hooks/useSyncStatus';

export type SearchPages = ReturnType<typeof useSearchPages>;

/** Loads the server's matches into the local copy, where forms and Log again find them. */
export function useSearchPages(query: string) {
  const { api, replica } = useAccountSession();
  const hasFullHistory = useHasFeature('full_history');
  const isSyncFailing = useSyncFailure() !== null;
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    // An upgrade or a reconnection changes the key, and so repeats the search.
    queryKey: ['transient', 'search', query, hasFullHistory, isSyncFailing],
    async queryFn({ pageParam: cursor }) {
      const { records, ...page } = await readData(
        api.GET('/entries/search', { params: { query: { query, cursor } } }),
      );
      replica.mergeServerChanges({ records });
      const ids = SEARCHED_COLLECTIONS.flatMap((name) => records[name].map(({ id }) => id));
      return { ...page, ids };
    },
    initialPageParam: undefined as LocalDate | undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
  });
  const lastPage = data?.pages.at(-1);
  const failure = error && !isFetching ? toFailure(error) : null;

  return {
    matchedIds: new Set(data?.pages.flatMap(({ ids }) => ids)),
    /** The oldest loaded date, while older matches remain. */
    loadedStartDate: lastPage?.nextCursor,
    isComplete: lastPage?.nextCursor === null,
    hasLockedMatches: lastPage?.hasLockedMatches ?? false,
    failure,
    isDeviceOnly: failure !== null && !lastPage,
    /** Also retries a failed request. */
    loadNextPage(): void {
      if (!isFetching && (hasNextPage || !lastPage)) void fetchNextPage();
    },
  };
}
