import { z } from 'zod';

import type { Account, RecordSet } from '@/api/types';
import { COLLECTIONS } from '@/domain/collections';
import { getDiaryDate } from '@/domain/diary/diaryDate';
import { DEFAULT_TRACKING_SETTINGS } from '@/domain/profile/tracking';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';

import { selectRetainedRecords } from './retention';
import { EMPTY_TABLES, mergeRecords, recordSchema, type ServerCopy } from './serverCopy';

const HEADER_KEY = 'header';

type Header = Pick<ServerCopy, 'account' | 'cursor'>;

/** The values of the fields that an account from an earlier release lacks. */
const ACCOUNT_DEFAULTS = {
  revision: 0,
  ...DEFAULT_TRACKING_SETTINGS,
  displayName: null,
  coachTone: 'warm',
  dayStartHour: 0,
  dayStartChanges: [],
  periodReminder: false,
  fertileWindowHidden: false,
} satisfies Partial<Account>;

interface StoredHeader extends Omit<Header, 'account'> {
  account: Omit<Account, keyof typeof ACCOUNT_DEFAULTS> & Partial<Account>;
}

const headerSchema = z.object({
  account: z.object({ id: z.string(), timezone: z.string() }),
  cursor: z.number().nullable(),
});
const tableSchema = z.array(recordSchema);

/**
 * Returns null without a stored account. If a table is missing or unreadable, the others are kept
 * and the cursor is 0, so the next pull returns a snapshot that replaces them all.
 */
export async function loadServerCopy(storage: KeyValueStorage): Promise<ServerCopy | null> {
  const [header, tables] = await Promise.all([
    readJson<StoredHeader>(storage, HEADER_KEY, headerSchema),
    Promise.all(COLLECTIONS.map((collection) => readJson(storage, collection, tableSchema))),
  ]);
  if (!header) return null;
  const account = { ...ACCOUNT_DEFAULTS, ...header.account };
  if (header.cursor === null) {
    return { account, cursor: null, records: EMPTY_TABLES };
  }
  const entries = COLLECTIONS.map((collection, index) => [collection, tables[index] ?? []]);
  return {
    account,
    cursor: tables.includes(null) ? 0 : header.cursor,
    records: mergeRecords(EMPTY_TABLES, Object.fromEntries(entries) as RecordSet),
  };
}

/** Writes the tables that differ from `savedCopy` first, so the cursor is never newer than they are. */
export async function saveServerCopy(
  storage: KeyValueStorage,
  copy: ServerCopy,
  savedCopy: ServerCopy | null,
  now: Date,
): Promise<void> {
  // An older cursor may still be stored, and would be paired with tables that it did not pull.
  if (!savedCopy) await saveHeader(storage, { account: copy.account, cursor: null });
  const retained = selectRetainedRecords(copy.records, getDiaryDate(now, copy.account));
  for (const collection of COLLECTIONS) {
    if (copy.records[collection] !== savedCopy?.records[collection]) {
      await storage.setItem(collection, JSON.stringify(retained[collection]));
    }
  }
  await saveHeader(storage, copy);
}

function saveHeader(storage: KeyValueStorage, { account, cursor }: Header): Promise<void> {
  return storage.setItem(HEADER_KEY, JSON.stringify({ account, cursor }));
}
