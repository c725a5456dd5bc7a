import type { Collection, Schemas } from '@/api/types';
import { isEntry } from '@/domain/entries';
import { useRecord } from '@/hooks/useRecords';

import { EntryCard } from './EntryCard';
import { RejectedCard } from './RejectedCard';

export function MessageCard({ card }: { card: Schemas['MessageCard'] }) {
  if (card.error) return <RejectedCard collection={card.collection} failure={card.error} />;
  return card.recordId ? (
    <StoredRecordCard collection={card.collection} id={card.recordId} />
  ) : null;
}

/** Shows the record as it is stored now, never as the message described it. */
function StoredRecordCard({ collection, id }: { collection: Collection; id: string }) {
  const tagged = { collection, record: useRecord(collection, id) };
  return tagged.record && isEntry(tagged) ? <EntryCard entry={tagged} /> : null;
}
