import type { EntryCollection } from '@/domain/collections';
import type { Entry } from '@/domain/entries/entries';

import { ENTRY_TYPES } from './recordTypes';
import { useSummaryContext, type EntrySummary } from './useSummaryContext';

/** Returns the localized text of an entry, for every list and card that shows it. */
export function useEntrySummary<C extends EntryCollection>(entry: Entry<C>): EntrySummary {
  return ENTRY_TYPES[entry.collection].summarize(entry.record, useSummaryContext());
}
