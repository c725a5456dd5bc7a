import isDeepEqual from 'fast-deep-equal';

import type { Failure } from '@/api/errors';
import type { RecordOf, RecordSet } from '@/api/types';
import { getCheckState } from '@/domain/promises/checks';
import { isLive, type RecordTables } from '@/domain/records';

import type { QueueItem } from '../persistedQueue';
import { listLostSettings } from './settingConflicts';
import type { RecordWrite, ServerChanges, WritableCollection, Write } from '../writes/writes';

/** The rejection of a write that lost to another device's newer version. */
export const WRITE_CONFLICT: Failure = { code: 'write_conflict', parameters: {} };

/** Returns what the user chose in a record. Two versions conflict only if this differs. */
type ChoiceSelector<C extends WritableCollection> = (record: RecordOf<C>) => unknown;

/** Null where the user types nothing that could be lost. */
const CHOICE_SELECTORS: { [C in WritableCollection]: ChoiceSelector<C> | null } = {
  meals: omitSyncColumns,
  workouts: omitSyncColumns,
  water: omitSyncColumns,
  weights: omitSyncColumns,
  fasts: omitSyncColumns,
  cycleDays: omitSyncColumns,
  moodDays: omitSyncColumns,
  measurements: omitSyncColumns,
  promises: (promise) => ({
    ...omitSyncColumns(promise),
    // A record that an earlier release stored on the device lacks these two.
    isAnyTime: Boolean(promise.isAnyTime),
    timesPerWeek: promise.timesPerWeek ?? null,
    pastSchedules: null,
    alarmChangedAt: null,
  }),
  promiseChecks: getCheckState,
  goals: ({ title, metric, target }) => [title, metric, target],
  goalCheckIns: ({ met }) => met,
  memories: ({ fact, category }) => [fact, category],
  savedFoods: omitSyncColumns,
  messages: null,
  reports: null,
  healthDays: null,
};

const COLLECTIONS_WITH_CONFLICTS = (Object.keys(CHOICE_SELECTORS) as WritableCollection[]).filter(
  hasConflictNotices,
);

export function hasConflictNotices(collection: WritableCollection): boolean {
  return CHOICE_SELECTORS[collection] !== null;
}

/** True if the server answered `write` with another device's version. */
export function hasLostConflict(write: Write, response: ServerChanges): boolean {
  if (write.kind !== 'record') {
    return response.account !== undefined && listLostSettings(write, response.account).length > 0;
  }
  const stored = response.records?.[write.collection]?.[0];
  return stored !== undefined && isConflict(write.collection, write.record, stored);
}

/** Returns the record's write that the server rejected for a reason other than a conflict. */
export function findRejectedWrite(
  items: readonly QueueItem<Write>[],
  recordId: string,
): RecordWrite | undefined {
  return items
    .filter(({ rejection }) => rejection && rejection.code !== WRITE_CONFLICT.code)
    .map(({ payload }) => payload)
    .filter((write) => write.kind === 'record')
    .find(({ record }) => record.id === recordId);
}

/** Returns a write that restores each of `overwritten` that differs from its record in `tables`. */
export function listRestoringWrites(
  overwritten: Partial<RecordSet>,
  tables: RecordTables,
): RecordWrite[] {
  return COLLECTIONS_WITH_CONFLICTS.flatMap((collection) =>
    (overwritten[collection] ?? [])
      .filter((record) => {
        const current = tables[collection][record.id];
        return current === undefined || isConflict(collection, record, current);
      })
      .map((record) => ({ kind: 'record', collection, record }) as RecordWrite),
  );
}

function isConflict<C extends WritableCollection>(
  collection: C,
  own: RecordOf<C>,
  stored: RecordOf<C>,
): boolean {
  const selectChoice = CHOICE_SELECTORS[collection];
  if (!selectChoice || own.updatedAt === stored.updatedAt) return false;
  if (!isLive(own) || !isLive(stored)) return isLive(own) !== isLive(stored);
  return !isDeepEqual(selectChoice(own), selectChoice(stored));
}

function omitSyncColumns(record: RecordOf<WritableCollection>): object {
  return { ...record, updatedAt: null, revision: null };
}
