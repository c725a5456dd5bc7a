import type { Schemas } from '@/api/types';
import { openPromiseForm } from '@/components/promises/openPromiseForm';
import { usePromiseSummary } from '@/components/promises/usePromiseSummary';
import { useRecord } from '@/hooks/useRecords';

import { RecordCard } from './RecordCard';

export function PromiseCard({ card, id }: { card: Schemas['MessageCard']; id: string }) {
  const { describeSchedule } = usePromiseSummary();
  const promise = useRecord('promises', id);
  if (!promise) return null;
  return (
    <RecordCard
      card={card}
      collection="promises"
      record={promise}
      title={promise.title}
      subtitle={describeSchedule(promise)}
      compactValue={describeSchedule(promise)}
      onEdit={() => openPromiseForm(promise)}
    />
  );
}
