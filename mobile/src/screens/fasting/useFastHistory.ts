import { useState } from 'react';

import { readData } from '@/api/client';
import { listEndedFasts } from '@/domain/fasting/fasting';
import { resolveWallTime } from '@/domain/wallTime';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecordPages } from '@/hooks/useRecordPages';
import { useRecords } from '@/hooks/useRecords';
import { getRetentionStart } from '@/sync/replica/retention';

const PREVIEW_COUNT = 5;

/** Lists the newest fasts, then all retained ones, then older pages from the server. */
export function useFastHistory() {
  const { api } = useAccountSession();
  const timezone = useAccount((account) => account.timezone);
  const retentionStart = resolveWallTime(getRetentionStart(useToday()), '00:00', timezone);
  const fasts = listEndedFasts(useRecords('fasts'));
  const [isExpanded, setIsExpanded] = useState(false);
  const before = retentionStart.toISOString();
  const olderPages = useRecordPages({
    listKey: ['fasts', before],
    // The first page tells whether there are older fasts to offer.
    shouldLoadFirstPage: true,
    fetchPage: (cursor) =>
      readData(api.GET('/entries/fasts', { params: { query: { before, cursor } } })),
  });
  const hasHiddenFasts = !isExpanded && fasts.length > PREVIEW_COUNT;

  return {
    fasts: hasHiddenFasts ? fasts.slice(0, PREVIEW_COUNT) : fasts,
    mayHaveOlder: hasHiddenFasts || olderPages.hasNextPage,
    isLoading: !hasHiddenFasts && olderPages.isLoading,
    failure: hasHiddenFasts ? null : olderPages.failure,
    showOlder(): void {
      setIsExpanded(true);
      if (!hasHiddenFasts) olderPages.loadNextPage();
    },
  };
}
