import { RETAINED_DAY_COUNT } from '@/api/generated/constants';
import type { Collection, RecordOf, RecordSet } from '@/api/types';
import { COLLECTION_RULES, COLLECTIONS, mapCollections } from '@/domain/collections';
import { shiftDate, type LocalDate } from '@/domain/dates';
import type { RecordTables } from '@/domain/records';

/** Returns the first date for which the device holds every entry. */
export function getRetentionStart(today: LocalDate): LocalDate {
  return shiftDate(today, 1 - RETAINED_DAY_COUNT);
}

/** Returns the records to keep on the device, so that start-up work does not grow with history. */
export function selectRetainedRecords(tables: RecordTables, today: LocalDate): RecordSet {
  const startDate = getRetentionStart(today);

  function selectRetained<C extends Collection>(collection: C): RecordOf<C>[] {
    const records = Object.values<RecordOf<C>>(tables[collection]);
    return COLLECTION_RULES[collection].selectRetained(records, startDate);
  }

  return mapCollections(COLLECTIONS, selectRetained) as RecordSet;
}
