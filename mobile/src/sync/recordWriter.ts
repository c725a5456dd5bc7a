import type { RecordOf } from '@/api/types';
import { computeNextVersion, type RecordFields } from '@/domain/records';
import type { Clock } from '@/services/clock';

import type { Replica } from './replica';
import type { DeletableCollection, SaveableCollection, WritableCollection } from './writes';

/** Both methods resolve once the write is on the device, and reject if it could not be stored. */
export interface RecordWriter {
  /** Creates, replaces or restores a record. */
  saveRecord<C extends SaveableCollection>(collection: C, fields: RecordFields<C>): Promise<void>;
  deleteRecord<C extends DeletableCollection>(
    collection: C,
    fields: RecordFields<C>,
  ): Promise<void>;
}

export function createRecordWriter(replica: Replica, clock: Clock): RecordWriter {
  function buildNextVersion<C extends WritableCollection>(
    collection: C,
    fields: RecordFields<C>,
  ): RecordOf<C> {
    const current = replica.store.getState().records[collection][fields.id];
    return {
      ...fields,
      updatedAt: computeNextVersion(clock.getTime(), current?.updatedAt),
      revision: current?.revision ?? 0,
    } as RecordOf<C>;
  }

  return {
    async saveRecord(collection, fields) {
      const record = { ...buildNextVersion(collection, fields), deletedAt: null };
      await replica.enqueueWrite({ kind: 'record', collection, record });
    },
    async deleteRecord(collection, fields) {
      const deletedAt = clock.getTime().toISOString();
      const record = { ...buildNextVersion(collection, fields), deletedAt };
      await replica.enqueueWrite({ kind: 'record', collection, record });
    },
  };
}
