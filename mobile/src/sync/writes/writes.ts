import { z } from 'zod';

import { readData, type ApiClient } from '@/api/client';
import type { paths } from '@/api/generated/schema';
import type { Account, Collection, RecordOf, RecordSet, Schemas } from '@/api/types';

import { recordSchema } from '../replica/serverCopy';

export const RECORD_PATHS = {
  meals: '/entries/meals/{id}',
  workouts: '/entries/workouts/{id}',
  water: '/entries/water/{id}',
  weights: '/entries/weights/{id}',
  fasts: '/entries/fasts/{id}',
  cycleDays: '/entries/cycle-days/{id}',
  moodDays: '/entries/mood-days/{id}',
  measurements: '/entries/measurements/{id}',
  promises: '/promises/{id}',
  promiseChecks: '/promise-checks/{id}',
  goals: '/goals/{id}',
  goalCheckIns: '/goal-check-ins/{id}',
  messages: '/messages/{id}',
  memories: '/memories/{id}',
  savedFoods: '/saved-foods/{id}',
  reports: '/reports/{id}',
  healthDays: '/health-days/{id}',
} as const satisfies Partial<Record<Collection, keyof paths>>;

export type WritableCollection = keyof typeof RECORD_PATHS;

/** The collections whose path has an operation for `Method` in the OpenAPI file. */
type CollectionWithMethod<Method extends 'put' | 'delete'> = {
  [C in WritableCollection]: paths[(typeof RECORD_PATHS)[C]][Method] extends object ? C : never;
}[WritableCollection];

export type SaveableCollection = CollectionWithMethod<'put'>;
export type DeletableCollection = CollectionWithMethod<'delete'>;
export type EditableCollection = SaveableCollection & DeletableCollection;

interface RecordSave {
  kind: 'record';
  collection: SaveableCollection;
  record: RecordOf<SaveableCollection> & { deletedAt: null };
}

interface RecordDeletion {
  kind: 'record';
  collection: DeletableCollection;
  record: RecordOf<DeletableCollection> & { deletedAt: string };
}

/** Holds the record's whole next state. */
export type RecordWrite = (RecordSave | RecordDeletion) & {
  /** The version that the user saw. With it, the server keeps an unseen one that this replaces. */
  baseVersion?: string;
};

type SettingsChange =
  | { kind: 'account'; changes: Schemas['AccountPatch'] }
  | { kind: 'profile'; changes: Schemas['ProfilePatch'] }
  | { kind: 'consent'; consent: Schemas['ConsentWrite'] };

/** The replica sets `updatedAt` of a settings change. The first release queued them without it. */
export type Write = RecordWrite | (SettingsChange & { updatedAt?: string });

export const writeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('record'),
    collection: z.enum(Object.keys(RECORD_PATHS)),
    record: recordSchema,
  }),
  z.object({ kind: z.enum(['account', 'profile']), changes: z.object({}) }),
  z.object({ kind: z.literal('consent'), consent: z.object({ granted: z.boolean() }) }),
]);

/** State that the server has stored. */
export interface ServerChanges {
  records?: Partial<RecordSet>;
  account?: Account;
}

export async function sendWrite(api: ApiClient, write: Write): Promise<ServerChanges> {
  return write.kind === 'record'
    ? { records: { [write.collection]: [await sendRecord(api, write)] } }
    : { account: await sendSettings(api, write, write.updatedAt) };
}

function sendSettings(
  api: ApiClient,
  change: SettingsChange,
  updatedAt?: string,
): Promise<Account> {
  switch (change.kind) {
    case 'account':
      return readData(api.PATCH('/account', { body: { ...change.changes, updatedAt } }));
    case 'profile':
      return readData(api.PATCH('/profile', { body: { ...change.changes, updatedAt } }));
    case 'consent':
      return readData(api.PUT('/account/consent', { body: { ...change.consent, updatedAt } }));
  }
}

function sendRecord(api: ApiClient, write: RecordWrite): Promise<RecordOf<WritableCollection>> {
  const { id, updatedAt } = write.record;
  const header = { 'X-Base-Version': write.baseVersion };
  if (isDeletion(write)) {
    const params = { path: { id }, header, query: { updatedAt } };
    return readData(api.DELETE(RECORD_PATHS[write.collection], { params }));
  }
  const params = { path: { id }, header };
  return readData(api.PUT(RECORD_PATHS[write.collection], { params, body: write.record }));
}

export function isDeletion(write: Write): write is RecordDeletion {
  return write.kind === 'record' && write.record.deletedAt !== null;
}

export function isWriteOfRecord(write: Write, recordId: string): boolean {
  return write.kind === 'record' && write.record.id === recordId;
}

/** True if `laterWrite` sets everything that `write` sets. */
export function isSupersededBy(write: Write, laterWrite: Write): boolean {
  switch (write.kind) {
    case 'record':
      return isWriteOfRecord(laterWrite, write.record.id);
    case 'consent':
      return laterWrite.kind === 'consent';
    default:
      return (
        laterWrite.kind === write.kind &&
        Object.keys(write.changes).every((field) => field in laterWrite.changes)
      );
  }
}
