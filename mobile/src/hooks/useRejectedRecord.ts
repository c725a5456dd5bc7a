import type { RecordOf } from '@/api/types';
import { findRejectedWrite } from '@/sync/replica/conflicts';
import type { SaveableCollection } from '@/sync/writes/writes';

import { useQueuedWrites } from './useSyncStatus';

/** Returns the version of a record that the server rejected, for its form to correct. */
export function useRejectedRecord<C extends SaveableCollection>(
  recordId: string,
): RecordOf<C> | undefined {
  const record = findRejectedWrite(useQueuedWrites(), recordId)?.record;
  return record?.deletedAt === null ? (record as RecordOf<C>) : undefined;
}
