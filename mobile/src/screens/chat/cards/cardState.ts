import isDeepEqual from 'fast-deep-equal';

import type { RecordOf, Schemas } from '@/api/types';
import type { WritableCollection } from '@/sync/writes';

export type CardState = 'saved' | 'updated' | 'draft' | 'deleteRequested' | 'removed';

type Card = Schemas['MessageCard'];

export function getCardState(card: Card, record: RecordOf<WritableCollection>): CardState {
  if (record.deletedAt) return 'removed';
  // Any later write, Keep included, answers the request.
  if (card.outcome === 'delete_requested' && card.previousValues?.updatedAt === record.updatedAt) {
    return 'deleteRequested';
  }
  if ('isDraft' in record && record.isDraft) return 'draft';
  const isChanged =
    card.outcome === 'updated' && !isDeepEqual(getPreviousRecord(card, record), record);
  return isChanged ? 'updated' : 'saved';
}

/** Returns `record` with the values that it had before the card's message. */
export function getPreviousRecord<R extends RecordOf<WritableCollection>>(
  card: Card,
  record: R,
): R {
  const { updatedAt, revision } = record;
  return { ...record, ...card.previousValues, updatedAt, revision };
}
