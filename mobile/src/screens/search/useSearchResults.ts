import type { Collection } from '@/api/types';
import { getResultDate, SEARCHED_COLLECTIONS, type SearchResult } from '@/domain/entries/search';
import { isCollectionTracked } from '@/domain/profile/tracking';
import { listLiveRecords } from '@/domain/records';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useRecordTables } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

import { useQueryMatcher } from './useQueryMatcher';
import type { SearchPages } from './useSearchPages';

/** Returns the server's matches and the device's own, which include unsent entries. */
export function useSearchResults(query: string, pages: SearchPages): SearchResult[] {
  const tables = useRecordTables(SEARCHED_COLLECTIONS);
  const tracking = useTracking();
  const hasFullHistory = useHasFeature('full_history');
  const windowStart = getHistoryWindowStart(useToday());
  const { isMatch } = useQueryMatcher(query);

  function isVisible(result: SearchResult): boolean {
    const { collection, record } = result;
    const date = getResultDate(result);
    const isLocked = !hasFullHistory && collection !== 'cycleDays' && date < windowStart;
    const isDraft = 'isDraft' in record && record.isDraft;
    return !isLocked && !isDraft && date >= (pages.loadedStartDate ?? date);
  }

  return SEARCHED_COLLECTIONS.filter((collection) => isCollectionTracked(tracking, collection))
    .flatMap((collection) =>
      listLiveRecords<Collection>(tables[collection]).map(
        (record) => ({ collection, record }) as SearchResult,
      ),
    )
    .filter(isVisible)
    .filter((result) => pages.matchedIds.has(result.record.id) || isMatch(result));
}
