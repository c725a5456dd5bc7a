import type { RecordWrite, WritableCollection, Write } from './writes';

/**
 * The server checks or derives these records from others of their collection: fasts must not
 * overlap, one goal set is active at a time, and a check continues the previous check's streak.
 */
const ORDERED_COLLECTIONS: readonly WritableCollection[] = ['fasts', 'goals', 'promiseChecks'];

/** True if the result can depend on which of the two writes the server receives first. */
export function isOrderSignificant(first: Write, second: Write): boolean {
  if (first.kind !== 'record' || second.kind !== 'record') return first.kind === second.kind;
  const isSameCollection = first.collection === second.collection;
  return (
    (isSameCollection && ORDERED_COLLECTIONS.includes(first.collection)) ||
    hasIdOf(first, second) ||
    hasIdOf(second, first)
  );
}

/** True if `write` is of the record of `other`, or has a foreign key to it such as `promiseId`. */
function hasIdOf(write: RecordWrite, other: RecordWrite): boolean {
  return Object.values(write.record).includes(other.record.id);
}
