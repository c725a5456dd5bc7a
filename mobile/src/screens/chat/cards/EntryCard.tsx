import { useTranslation } from 'react-i18next';

import { EntryValue } from '@/components/entries/EntryValue';
import { openEntryForm } from '@/components/entries/openEntryForm';
import { getEntryIcon } from '@/components/entries/recordAppearances';
import type { RecordCardData } from '@/domain/chat/cards';
import type { Entry } from '@/domain/entries/entries';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

import { RecordCard } from './RecordCard';
import { useEntryCardTexts } from './useEntryCardTexts';
import { WorkoutExercises } from './WorkoutExercises';

export function EntryCard({ card, entry }: { card: RecordCardData; entry: Entry }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormat();
  const texts = useEntryCardTexts(card, entry);
  const volumeText = card.statedVolumeMl
    ? t('cards.roundedFrom', { volume: formatVolume(card.statedVolumeMl) })
    : undefined;
  // The time does not fit on a line with several details.
  const subtitle =
    texts.details.length > 1
      ? `${joinDetails(texts.details)}\n${texts.timeText}`
      : joinDetails([...texts.details, texts.timeText]);
  return (
    <RecordCard
      card={card}
      collection={entry.collection}
      record={entry.record}
      icon={texts.copyText ? 'content-copy' : getEntryIcon(entry)}
      title={texts.title}
      subtitle={subtitle}
      accessory={<EntryValue value={texts.value} unit={texts.unit} />}
      compactValue={texts.quantity}
      previousValue={texts.previousQuantity}
      note={texts.copyText ?? volumeText}
      onEdit={() => openEntryForm(entry)}
    >
      {entry.collection === 'workouts' && entry.record.exercises && (
        <WorkoutExercises card={card} workout={entry.record} />
      )}
    </RecordCard>
  );
}
