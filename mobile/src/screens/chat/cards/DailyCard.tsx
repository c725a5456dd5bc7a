import { StyleSheet } from 'react-native';

import { DAILY_TYPES, type DailyCollection } from '@/components/daily/dailyTypes';
import { useSummaryContext } from '@/components/entries/useSummaryContext';
import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { useHealthDayHeading } from '@/components/health/useHealthDayHeading';
import { MOOD_ICONS } from '@/components/mood/MoodField';
import { Text } from '@/components/ui/Text';
import type { RecordCardData } from '@/domain/chat/cards';
import { joinDetails } from '@/domain/text';
import { useCollectionToday } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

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
  const isOnlySleep = 'sleepMin' in record && record.steps === null;
  const appearance = isOnlySleep ? HEALTH_APPEARANCES.sleep : heading;
  return (
    <RecordCard
      card={card}
      collection={collection}
      record={record}
      icon={mood ? MOOD_ICONS[mood] : appearance?.icon}
      area={appearance?.area}
      title={title}
      heading={valueText}
      subtitle={joinDetails([collection !== 'healthDays' && title, dateText])}
      // The `valueText` of a mood record can be a whole note, which the compact form cannot fit.
      compactHeading={collection === 'moodDays' ? undefined : valueText}
      compactValue={mood ? t(`mood.moods.${mood}`) : dateText}
      onEdit={() => openForm(record.date)}
    >
      {note !== null && note !== valueText && (
        <Text tone="textMuted" style={styles.note}>
          {note}
        </Text>
      )}
    </RecordCard>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: spacing.sm } });
