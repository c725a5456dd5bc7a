import type { Collection } from '@/api/types';

import { COLLECTION_RULES, COLLECTIONS } from '../collections';
import type { LocalDate } from '../dates';
import type { DiaryZone } from '../diary/diaryDate';
import { listLiveRecords, type RecordTables } from '../records';

export const LOGGED_COLLECTIONS = COLLECTIONS.filter(
  (collection) => COLLECTION_RULES[collection].listLoggedDates !== null,
);

export interface LoggedDays {
  loggedDates: ReadonlySet<LocalDate>;
  /** The sign-up date, or the first logged day if it is earlier. No day before it is missed. */
  firstCountedDate: LocalDate;
}

/**
 * A logged day has a record that the user made, or lies inside a fast. The server has the same
 * rule; see contract/logged-days.json.
 */
export function computeLoggedDays(
  tables: Partial<RecordTables>,
  signUpDate: LocalDate,
  today: LocalDate,
  dayStartChanges: DiaryZone['dayStartChanges'] = [],
): LoggedDays {
  function listCollectionDates<C extends Collection>(collection: C): LocalDate[] {
    const { listLoggedDates } = COLLECTION_RULES[collection];
    const records = listLiveRecords<C>(tables[collection] ?? {});
    return records.flatMap((record) => listLoggedDates?.(record, today, dayStartChanges) ?? []);
  }

  const dates = LOGGED_COLLECTIONS.flatMap(listCollectionDates);
  return {
    loggedDates: new Set(dates),
    firstCountedDate: dates.reduce(getEarlierDate, signUpDate),
  };
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}
