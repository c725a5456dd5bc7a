import { DAILY_TYPES, type DailyCollection } from '@/components/daily/dailyTypes';
import { useSummaryContext } from '@/components/entries/useSummaryContext';
import { useHealthDayHeading } from '@/components/health/useHealthDayHeading';
import { MOOD_ICONS } from '@/components/mood/MoodField';
import { Text } from '@/components/ui/Text';
import type { RecordCardData } from '@/domain/chat/cards';
import { joinDetails } from '@/domain/text';
import { useCollectionToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecords';

import { RecordCard } from './RecordCard';

export function DailyCard<C extends DailyCollection>(props: {
  card: RecordCardData;
  collection: C;
  id: string;
}) {
  const { card, collection } = props;
  const context = useSummaryContext();
  const record = useRecord(collection, props.id);
  const healthDayHeading = useHealthDayHeading();
  const today = useCollectionToday(collection);
  if (!record) return null;
  const { t, format } = context;
  const { openForm, describeValues } = DAILY_TYPES[collection];
  const heading = collection === 'healthDays' ? healthDayHeading : undefined;
  const title = heading?.label ?? t(`entries.types.${collection}`);
  const dateText = format.formatRelativeDate(record.date, today);
  const valueText = describeValues(record, context);
  const { mood = null, note = null } = 'mood' in record ? record : {};
  // The `valueText` of a mood record can be a whole note, which the compact form cannot fit.
  const moodText = mood ? t(`mood.moods.${mood}`) : dateText;
  return (
    <RecordCard
      card={card}
      collection={collection}
      record={record}
      icon={mood ? MOOD_ICONS[mood] : heading?.icon}
      title={title}
      heading={valueText}
      subtitle={joinDetails([title, dateText])}
      compactValue={collection === 'moodDays' ? moodText : valueText}
      onEdit={() => openForm(record.date)}
    >
      {note !== null && note !== valueText && <Text tone="textMuted">{note}</Text>}
    </RecordCard>
  );
}
