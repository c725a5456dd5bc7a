import { useState } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { CopyableEntry } from '@/domain/entries/copies';
import { suggestRepeats, type RepeatableEntry } from '@/domain/entries/repeatSuggestions';
import { selectTrackedEntries } from '@/domain/profile/tracking';
import { useAccountSession } from '@/hooks/useAuth';
import { useDiaryZone } from '@/hooks/useClock';
import { useEntryLists } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

import { useCopyEntries } from '../copy/useCopyEntries';

export type LogAgain = ReturnType<typeof useLogAgain>;

/** The state of "Log again" while one sheet or screen is open, in which each entry is copied at most once. */
export function useLogAgain(date: LocalDate) {
  const { clock } = useAccountSession();
  const zone = useDiaryZone();
  const copyEntries = useCopyEntries();
  const lists = selectTrackedEntries(useEntryLists(), useTracking());
  // A snapshot, so that rows do not move under a finger after a copy or a sync.
  const [sourceLists] = useState(lists);
  const [suggestions] = useState(() => suggestRepeats(lists, date, clock.getTime(), zone));
  const [copiesBySourceId, setCopiesBySourceId] = useState<
    Record<string, CopyableEntry | undefined>
  >({});

  /** False again once Undo has deleted the copy. */
  function isLogged(source: RepeatableEntry): boolean {
    const copy = copiesBySourceId[source.record.id];
    return copy !== undefined && lists[copy.collection].some(({ id }) => id === copy.record.id);
  }

  function isCopy(recordId: string): boolean {
    return Object.values(copiesBySourceId).some((copy) => copy?.record.id === recordId);
  }

  async function logEntries(entries: RepeatableEntry[]): Promise<void> {
    const sources = entries.filter((entry) => !isLogged(entry));
    const copies = await copyEntries(sources, { date });
    const newCopies = Object.fromEntries(
      sources.map(({ record }, index) => [record.id, copies[index]]),
    );
    setCopiesBySourceId((previousCopies) => ({ ...previousCopies, ...newCopies }));
  }

  return { sourceLists, suggestions, isLogged, isCopy, logEntries };
}
