import { useInfiniteQuery } from '@tanstack/react-query';

import { toFailure, type Failure } from '@/api/errors';
import type { Schemas } from '@/api/types';

import { useAccountSession } from './useAuth';

interface RecordPagesOptions {
  /** Identifies the list. It includes every request parameter except the cursor. */
  listKey: readonly unknown[];
  fetchPage(cursor: string | null): Promise<Schemas['RecordPage']>;
  /** The id of the record after which the first page starts. */
  initialCursor?: string | null;
  /** If true, the first page is loaded without a call to `loadNextPage`. */
  shouldLoadFirstPage?: boolean;
  /** How long the cursors remain cached after the list unmounts or `listKey` changes. */
  gcTime?: number;
}

interface RecordPages {
  /** True until the last page has been loaded. */
  hasNextPage: boolean;
  isLoading: boolean;
  /** Why the latest request failed. `loadNextPage` retries it. */
  failure: Failure | null;
  loadNextPage(): void;
}

/** Loads a paged list, and merges each page into the local copy, from which screens read it. */
export function useRecordPages({
  listKey,
  fetchPage,
  initialCursor = null,
  shouldLoadFirstPage = false,
  ...cacheOptions
}: RecordPagesOptions): RecordPages {
  const { replica } = useAccountSession();
  const query = useInfiniteQuery({
    queryKey: ['transient', 'pages', ...listKey, initialCursor],
    async queryFn({ pageParam }) {
      const { records, nextCursor } = await fetchPage(pageParam);
      replica.mergeServerChanges({ records });
      return { nextCursor };
    },
    initialPageParam: initialCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: shouldLoadFirstPage,
    ...cacheOptions,
  });
  const hasNextPage = query.data === undefined || query.hasNextPage;

  return {
    hasNextPage,
    isLoading: query.isFetching,
    failure: query.error && !query.isFetching ? toFailure(query.error) : null,
    loadNextPage(): void {
      if (hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
