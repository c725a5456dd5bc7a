import type { RecordOf } from '@/api/types';
import { computeNextVersion, type RecordFields } from '@/domain/records';
import type { Clock } from '@/services/clock';

import type { Replica } from './replica';
import type { WritableCollection } from './writes';

/** Both methods resolve once the write is on the device, and reject if it could not be stored. */
export interface RecordWriter {
  /** Creates, replaces or restores a record. */
  saveRecord<C extends WritableCollection>(collection: C, fields: RecordFields<C>): Promise<void>;
  deleteRecord<C extends WritableCollection>(collection: C, fields: RecordFields<C>): Promise<void>;
}

export function createRecordWriter(replica: Replica, clock: Clock): RecordWriter {
  async function writeRecord<C extends WritableCollection>(
    collection: C,
    fields: RecordFields<C>,
    deletedAt: string | null,
  ): Promise<void> {
    const current = replica.store.getState().records[collection][fields.id];
    const record = {
      ...fields,
      deletedAt,
      updatedAt: computeNextVersion(clock.getTime(), current?.updatedAt),
      revision: current?.revision ?? 0,
    } as RecordOf<C>;
    await replica.enqueueWrite({ kind: 'record', collection, record });
  }

  return {
    saveRecord: (collection, fields) => writeRecord(collection, fields, null),
    deleteRecord: (collection, fields) =>
      writeRecord(collection, fields, clock.getTime().toISOString()),
  };
}
