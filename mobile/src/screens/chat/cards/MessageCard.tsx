import { hasForm } from '@/components/entries/recordTypes';
import type { AnyCard, RecordCardData } from '@/domain/chat/cards';
import { isQueryCardHidden, isSettingCardHidden } from '@/domain/chat/hiddenCards';
import type { EntryCollection } from '@/domain/collections';
import { isEntry, type Entry } from '@/domain/entries/entries';
import { useRecord } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

import { GoalCheckInCard } from './actions/GoalCheckInCard';
import { MemoryCard } from './actions/MemoryCard';
import { PromiseCheckCard } from './actions/PromiseCheckCard';
import { SettingCard } from './actions/SettingCard';
import { ChoiceCard } from './ChoiceCard';
import { CycleDayCard } from './CycleDayCard';
import { DailyCard } from './DailyCard';
import { EntryCard } from './EntryCard';
import { FastCard } from './FastCard';
import { HiddenCard } from './HiddenCard';
import { MealCard } from './MealCard';
import { NotFoundCard } from './NotFoundCard';
import { PromiseCard } from './PromiseCard';
import { QueryCard } from './query/QueryCard';
import { RecapCard } from './RecapCard';
import { RejectedCard } from './RejectedCard';
import { ReportCard } from './ReportCard';

export function MessageCard({ card }: { card: AnyCard }) {
  const tracking = useTracking();
  switch (card.kind) {
    case 'recap':
      return <RecapCard card={card} />;
    case 'report':
      return <ReportCard card={card} />;
    case 'query':
      return isQueryCardHidden(card, tracking) ? <HiddenCard /> : <QueryCard card={card} />;
    case 'promise_check':
      return <PromiseCheckCard card={card} />;
    case 'goal_check_in':
      return <GoalCheckInCard card={card} />;
    case 'setting':
      return isSettingCardHidden(card, tracking) ? <HiddenCard /> : <SettingCard card={card} />;
    case 'memory':
      return <MemoryCard card={card} />;
    // A card that the first release stored on the device has no `kind`.
    default:
      return <OperationCard card={card} />;
  }
}

/** Shows the record as it is stored now, never as the message described it. */
function OperationCard({ card }: { card: RecordCardData }) {
  if (card.error) return <RejectedCard card={card} failure={card.error} />;
  if (card.outcome === 'not_found') return <NotFoundCard card={card} />;
  if (!hasForm(card.collection)) return null;
  if (card.choice)
    return <ChoiceCard collection={card.collection} recordIds={card.choice.recordIds} />;
  if (!card.recordId) return null;
  switch (card.collection) {
    case 'fasts':
      return <FastCard card={card} id={card.recordId} />;
    case 'cycleDays':
      return <CycleDayCard card={card} id={card.recordId} />;
    case 'moodDays':
    case 'measurements':
    case 'healthDays':
      return <DailyCard card={card} collection={card.collection} id={card.recordId} />;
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
  card: RecordCardData;
  collection: EntryCollection;
  id: string;
}) {
  const tagged = { collection, record: useRecord(collection, id) };
  if (!tagged.record || !isEntry(tagged)) return null;
  const entry: Entry = tagged;
  return entry.collection === 'meals' ? (
    <MealCard card={card} meal={entry.record} />
  ) : (
    <EntryCard card={card} entry={entry} />
  );
}
