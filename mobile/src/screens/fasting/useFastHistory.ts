import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { listEndedFasts } from '@/domain/fasting/fasting';
import { resolveWallTime } from '@/domain/wallTime';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { getRetentionStart } from '@/sync/retention';

const PREVIEW_COUNT = 5;

/** Lists the newest fasts, then all that the device holds, then older pages from the server. */
export function useFastHistory() {
  const { api, replica } = useAccountSession();
  const timezone = useAccount((account) => account.timezone);
  const createdAt = useAccount((account) => account.createdAt);
  const retentionStart = resolveWallTime(getRetentionStart(useToday()), '00:00', timezone);
  const fasts = listEndedFasts(useRecords('fasts'));
  const [isExpanded, setIsExpanded] = useState(false);
  const olderPages = useInfiniteQuery({
    queryKey: ['transient', 'fasts'],
    async queryFn({ pageParam: before }) {
      const page = await readData(api.GET('/entries/fasts', { params: { query: { before } } }));
      replica.mergeServerChanges({ records: { fasts: page.fasts } });
      return page;
    },
    initialPageParam: retentionStart.toISOString(),
    getNextPageParam: (page) => (page.hasMore ? page.fasts.at(-1)?.startAt : undefined),
    enabled: false,
  });
  const hasHiddenFasts = !isExpanded && fasts.length > PREVIEW_COUNT;
  const isFirstUse = fasts.length === 0 && new Date(createdAt) >= retentionStart;
  const hasUnreadPages = olderPages.data ? olderPages.hasNextPage : !isFirstUse;

  return {
    fasts: hasHiddenFasts ? fasts.slice(0, PREVIEW_COUNT) : fasts,
    mayHaveOlder: hasHiddenFasts || hasUnreadPages,
    isLoading: olderPages.isFetching,
    failure: olderPages.error && toFailure(olderPages.error),
    showOlder(): void {
      setIsExpanded(true);
      if (!hasHiddenFasts) void olderPages.fetchNextPage();
    },
  };
}
