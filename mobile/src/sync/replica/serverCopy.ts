import { z } from 'zod';

import type { Account, Collection, RecordOf, RecordSet, Schemas } from '@/api/types';
import { COLLECTIONS, mapCollections } from '@/domain/collections';
import type { RecordsById, RecordTables } from '@/domain/records';

import { mergeAccount } from './mergeAccount';

/** What the server is known to hold. It can always be rebuilt by a pull. */
export interface ServerCopy {
  account: Account;
  records: RecordTables;
  /** The revision up to which changes were pulled; null before the first pull. */
  cursor: number | null;
}

export const EMPTY_TABLES: RecordTables = mapCollections(COLLECTIONS, () => ({}));

export const recordSchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  revision: z.number(),
});

/** Keeps the higher revision of each record. An unchanged table keeps its identity. */
export function mergeRecords(tables: RecordTables, incoming: Partial<RecordSet>): RecordTables {
  const entries = COLLECTIONS.map((collection) => [
    collection,
    mergeTable<Collection>(tables[collection], incoming[collection] ?? []),
  ]);
  return Object.fromEntries(entries) as RecordTables;
}

function mergeTable<C extends Collection>(
  table: RecordsById<C>,
  incoming: readonly RecordOf<C>[],
): RecordsById<C> {
  const newerRecords = incoming.filter(({ id, revision }) => revision > (table[id]?.revision ?? 0));
  if (newerRecords.length === 0) return table;
  return { ...table, ...Object.fromEntries(newerRecords.map((record) => [record.id, record])) };
}

export function applySyncPage(copy: ServerCopy, page: Schemas['SyncPage']): ServerCopy {
  // Before the first pull, the copy holds only other requests' results, which may be newer.
  const isCopyObsolete = page.isSnapshot && copy.cursor !== null;
  return {
    account: isCopyObsolete ? page.account : mergeAccount(copy.account, page.account),
    records: mergeRecords(isCopyObsolete ? EMPTY_TABLES : copy.records, page.records),
    cursor: page.cursor,
  };
}
