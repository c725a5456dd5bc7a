import type { Schemas } from '@/api/types';
import { hasForm } from '@/components/entries/recordTypes';
import type { EntryCollection } from '@/domain/collections';
import { isEntry } from '@/domain/entries/entries';
import { useRecord } from '@/hooks/useRecords';

import { CycleDayCard } from './CycleDayCard';
import { EntryCard } from './EntryCard';
import { FastCard } from './FastCard';
import { PromiseCard } from './PromiseCard';
import { RejectedCard } from './RejectedCard';

type Card = Schemas['MessageCard'];

/** Shows the record as it is stored now, never as the message described it. */
export function MessageCard({ card }: { card: Card }) {
  if (card.error) return <RejectedCard collection={card.collection} failure={card.error} />;
  if (!card.recordId || !hasForm(card.collection)) return null;
  switch (card.collection) {
    case 'fasts':
      return <FastCard card={card} id={card.recordId} />;
    case 'cycleDays':
      return <CycleDayCard card={card} id={card.recordId} />;
    case 'promises':
      return <PromiseCard card={card} id={card.recordId} />;
    default:
      return <StoredEntryCard card={card} collection={card.collection} id={card.recordId} />;
  }
}

function StoredEntryCard({
  card,
  collection,
  id,
}: {
  card: Card;
  collection: EntryCollection;
  id: string;
}) {
  const tagged = { collection, record: useRecord(collection, id) };
  return tagged.record && isEntry(tagged) ? <EntryCard card={card} entry={tagged} /> : null;
}
