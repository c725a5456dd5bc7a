import { computeNextVersion, NO_VERSION, type RecordFields } from '@/domain/records';
import type { Clock } from '@/services/clock';

import type {
  DeletableCollection,
  RecordWrite,
  SaveableCollection,
  WritableCollection,
  Write,
} from './writes';
import { hasConflictNotices } from '../replica/conflicts';
import type { Replica } from '../replica/replica';

/** Each method resolves once the write is on the device, and rejects if it could not be stored. */
export interface RecordWriter {
  /** Creates, replaces or restores a record. */
  saveRecord<C extends SaveableCollection>(collection: C, fields: RecordFields<C>): Promise<void>;
  deleteRecord<C extends DeletableCollection>(
    collection: C,
    fields: RecordFields<C>,
  ): Promise<void>;
  /** Makes a rejected write again, as the newest version. */
  repeatWrite(write: Write): Promise<void>;
}

export function createRecordWriter(replica: Replica, clock: Clock): RecordWriter {
  function enqueueNextVersion<C extends WritableCollection>(
    collection: C,
    fields: RecordFields<C>,
    deletedAt: string | null,
  ): Promise<void> {
    const current = replica.store.getState().records[collection][fields.id];
    const updatedAt = computeNextVersion(clock.getTime(), current?.updatedAt);
    const record = { ...fields, updatedAt, deletedAt, revision: current?.revision ?? 0 };
    const baseVersion = hasConflictNotices(collection)
      ? (current?.updatedAt ?? NO_VERSION)
      : undefined;
    return replica.enqueueWrite({ kind: 'record', collection, record, baseVersion } as RecordWrite);
  }

  return {
    saveRecord: (collection, fields) => enqueueNextVersion(collection, fields, null),
    deleteRecord: (collection, fields) =>
      enqueueNextVersion(collection, fields, clock.getTime().toISOString()),
    repeatWrite: (write) =>
      write.kind === 'record'
        ? enqueueNextVersion(write.collection, write.record, write.record.deletedAt)
        : replica.enqueueWrite(write),
  };
}
