import { useMemo } from 'react';

import { getLocalDate } from '@/domain/dates';
import { computeLoggedDays, LOGGED_COLLECTIONS, type LoggedDays } from '@/domain/stats/loggedDays';

import { useAccount } from './useAccount';
import { useDiaryZone, useToday } from './useClock';
import { useRecordTables } from './useRecords';

/** Covers only the records that the device holds. */
export function useLoggedDays(): LoggedDays {
  const today = useToday();
  const createdAt = useAccount((account) => account.createdAt);
  const { timezone, dayStartChanges } = useDiaryZone();
  const tables = useRecordTables(LOGGED_COLLECTIONS);
  return useMemo(
    () => computeLoggedDays(tables, getLocalDate(createdAt, timezone), today, dayStartChanges),
    [tables, createdAt, timezone, today, dayStartChanges],
  );
}
