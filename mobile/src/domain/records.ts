import { millisecondsInDay } from 'date-fns/constants';
import isDeepEqual from 'fast-deep-equal';
import { v5 as createUuidV5 } from 'uuid';

import { RESTORE_DAY_COUNT } from '@/api/generated/constants';
import type { Collection, RecordOf } from '@/api/types';

import type { LocalDate } from './dates';

export type RecordsById<C extends Collection> = Record<string, RecordOf<C>>;
export type RecordTables = { [C in Collection]: RecordsById<C> };

/** A record without the columns that sync manages. */
export type RecordFields<C extends Collection> = Omit<
  RecordOf<C>,
  'updatedAt' | 'deletedAt' | 'revision'
>;

/** The base version of a write whose record the device does not hold. */
export const NO_VERSION = new Date(0).toISOString();

/** Returns the `updatedAt` of a new write: later than `previousVersion` even if the clock is not. */
export function computeNextVersion(now: Date, previousVersion?: string | null): string {
  const minimumTime = previousVersion ? Date.parse(previousVersion) + 1 : 0;
  return new Date(Math.max(now.getTime(), minimumTime)).toISOString();
}

/** Returns the id of a record that is unique per owner and date. The server derives the same id. */
export function deriveDailyId(ownerId: string, collection: Collection, date: LocalDate): string {
  return createUuidV5(`${collection}:${date}`, ownerId);
}

/** Returns up to `limit` of `records`, newest first by the date or instant in `timeField`. */
export function selectNewest<Field extends string, Item extends Record<Field, string>>(
  records: readonly Item[],
  timeField: Field,
  limit = records.length,
): Item[] {
  return records
    .map((record) => ({ record, time: Date.parse(record[timeField]) }))
    .sort((first, second) => second.time - first.time)
    .slice(0, limit)
    .map(({ record }) => record);
}

export function listLiveRecords<C extends Collection>(table: RecordsById<C>): RecordOf<C>[] {
  return Object.values(table).filter(isLive);
}

export function isLive({ deletedAt }: { deletedAt: string | null }): boolean {
  return deletedAt === null;
}

/** False once the server may have erased the deleted record's content. */
export function isRestorable({ deletedAt }: { deletedAt: string | null }, now: Date): boolean {
  if (deletedAt === null) return true;
  return now.getTime() - Date.parse(deletedAt) < RESTORE_DAY_COUNT * millisecondsInDay;
}

/** True if any of `fields` differs from its value in `original`. */
export function hasChangedFields<Fields extends object>(original: Fields, fields: Fields): boolean {
  const names = Object.keys(fields) as (keyof Fields)[];
  return names.some((name) => !isDeepEqual(fields[name] ?? null, original[name] ?? null));
}
