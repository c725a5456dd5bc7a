import {
  RETAINED_GOAL_CHECK_IN_COUNT,
  RETAINED_GOAL_COUNT,
  RETAINED_MESSAGE_COUNT,
  RETAINED_REPORT_COUNT,
} from '@/api/generated/constants';
import type { Collection, RecordOf, Weight } from '@/api/types';

import type { LocalDate } from './dates';
import { getDiaryDate, type DiaryZone } from './diary/diaryDate';
import { isTypedReading } from './health/healthDays';
import { isLive, selectNewest } from './records';
import { listDates } from './stats/periods';

type EntryColumns = Pick<Weight, 'localDate' | 'timezone' | 'source' | 'isDraft'>;

/** The collections of timed events, which a day's entry list shows and which can be drafts. */
export type EntryCollection = {
  [C in Collection]: RecordOf<C> extends EntryColumns ? C : never;
}[Collection];

interface CollectionRules<C extends Collection> {
  isEntry: C extends EntryCollection ? true : false;
  /** Returns the records to store on the device, which holds every day from `startDate`. */
  selectRetained(records: RecordOf<C>[], startDate: LocalDate): RecordOf<C>[];
  /** Returns the dates that a live record makes logged days. Null if no record does. */
  listLoggedDates:
    | ((
        record: RecordOf<C>,
        today: LocalDate,
        dayStartChanges: DiaryZone['dayStartChanges'],
      ) => LocalDate[])
    | null;
}

const ENTRY_RULES = {
  isEntry: true as const,
  selectRetained: selectRecentEntries,
  listLoggedDates: ({ isDraft, localDate }: EntryColumns) => (isDraft ? [] : [localDate]),
};

const DAILY_RULES = {
  isEntry: false as const,
  selectRetained: selectLiveOrRecentlyDeleted,
  listLoggedDates: ({ date }: { date: LocalDate }) => [date],
};

/** The data rules of every synced collection. The app's lists of collections derive from it. */
export const COLLECTION_RULES: { [C in Collection]: CollectionRules<C> } = {
  meals: ENTRY_RULES,
  workouts: ENTRY_RULES,
  water: ENTRY_RULES,
  weights: {
    ...ENTRY_RULES,
    selectRetained: (weights, startDate) => [
      ...selectLastWeightBefore(weights, startDate),
      ...selectRecentEntries(weights, startDate),
    ],
  },
  fasts: {
    isEntry: false,
    selectRetained: (fasts, startDate) =>
      selectLiveOrRecentlyDeleted(selectRecentEntries(fasts, startDate), startDate),
    listLoggedDates: ({ startAt, timezone, localDate }, today, dayStartChanges) =>
      listDates({
        start: getDiaryDate(startAt, { timezone, dayStartChanges }),
        end: localDate ?? today,
      }),
  },
  cycleDays: DAILY_RULES,
  moodDays: DAILY_RULES,
  measurements: DAILY_RULES,
  promises: { isEntry: false, selectRetained: selectLiveOrRecentlyDeleted, listLoggedDates: null },
  promiseChecks: {
    isEntry: false,
    selectRetained: selectRecentDays,
    listLoggedDates: ({ date, doneAt }) => (doneAt ? [date] : []),
  },
  goals: {
    isEntry: false,
    selectRetained: (goals) => selectNewest(goals.filter(isLive), 'startDate', RETAINED_GOAL_COUNT),
    listLoggedDates: null,
  },
  goalCheckIns: {
    isEntry: false,
    selectRetained: (checkIns) => selectNewest(checkIns, 'date', RETAINED_GOAL_CHECK_IN_COUNT),
    listLoggedDates: ({ date }) => [date],
  },
  messages: {
    isEntry: false,
    selectRetained: (messages) => selectNewest(messages, 'createdAt', RETAINED_MESSAGE_COUNT),
    listLoggedDates: null,
  },
  memories: { isEntry: false, selectRetained: selectLiveOrRecentlyDeleted, listLoggedDates: null },
  savedFoods: {
    isEntry: false,
    selectRetained: selectLiveOrRecentlyDeleted,
    listLoggedDates: null,
  },
  reports: {
    isEntry: false,
    selectRetained: (reports) => selectNewest(reports, 'date', RETAINED_REPORT_COUNT),
    listLoggedDates: null,
  },
  healthDays: {
    isEntry: false,
    selectRetained: selectRecentDays,
    listLoggedDates: (reading) => (isTypedReading(reading) ? [reading.date] : []),
  },
};

export const COLLECTIONS = Object.keys(COLLECTION_RULES) as Collection[];
export const ENTRY_COLLECTIONS = COLLECTIONS.filter(isEntryCollection);

export function isEntryCollection(collection: Collection): collection is EntryCollection {
  return COLLECTION_RULES[collection].isEntry;
}

/** Returns an object that has `getValue(collection)` under each of `collections`. */
export function mapCollections<C extends Collection, Value>(
  collections: readonly C[],
  getValue: (collection: C) => Value,
): Record<C, Value> {
  const entries = collections.map((collection) => [collection, getValue(collection)]);
  return Object.fromEntries(entries);
}

function selectRecentEntries<Item extends { localDate: LocalDate | null }>(
  records: Item[],
  startDate: LocalDate,
): Item[] {
  return records.filter(({ localDate }) => localDate === null || localDate >= startDate);
}

function selectRecentDays<Item extends { date: LocalDate }>(
  records: Item[],
  startDate: LocalDate,
): Item[] {
  return records.filter(({ date }) => date >= startDate);
}

function selectLiveOrRecentlyDeleted<Item extends { deletedAt: string | null }>(
  records: Item[],
  startDate: LocalDate,
): Item[] {
  return records.filter(({ deletedAt }) => deletedAt === null || deletedAt >= startDate);
}

/** A workout's kcal needs the latest weight, however old it is. */
function selectLastWeightBefore(weights: Weight[], date: LocalDate): Weight[] {
  const olderWeights = weights.filter(
    (weight) => isLive(weight) && !weight.isDraft && weight.localDate < date,
  );
  return selectNewest(olderWeights, 'at', 1);
}
