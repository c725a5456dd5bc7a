import { useTranslation } from 'react-i18next';

import type { Meal, Schemas } from '@/api/types';
import { EntryValue } from '@/components/entries/EntryValue';
import { useItemText } from '@/components/entries/meal/useItemText';
import { openEntryForm } from '@/components/entries/openEntryForm';
import { getEntryIcon } from '@/components/entries/recordAppearances';
import { useEntrySummary } from '@/components/entries/useEntrySummary';
import { getEntryTime, type Entry } from '@/domain/entries/entries';
import { joinDetails } from '@/domain/text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { getPreviousRecord } from './cardState';
import { MealItems } from './MealItems';
import { RecordCard } from './RecordCard';

const NO_BREAK_SPACE = '\u00A0';

export function EntryCard({ card, entry }: { card: Schemas['MessageCard']; entry: Entry }) {
  const { t } = useTranslation();
  const { formatGrams } = useFormat();
  const { describeCount, describeWeightAndSource } = useItemText();
  const items = entry.collection === 'meals' ? entry.record.items : [];
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const summary = useTimedSummary(entry);
  const previousEntry = { ...entry, record: getPreviousRecord(card, entry.record) } as Entry;
  const previousTexts = useTimedSummary(previousEntry).comparableTexts;

  function formatMacros(meal: Meal): string {
    return t('entries.macros', {
      protein: formatGrams(meal.proteinG),
      carbs: formatGrams(meal.carbsG),
      fat: formatGrams(meal.fatG),
    });
  }

  return (
    <RecordCard
      card={card}
      collection={entry.collection}
      record={entry.record}
      icon={getEntryIcon(entry)}
      title={summary.title}
      subtitle={joinDetails([onlyItem && describeCount(onlyItem), ...summary.details])}
      accessory={<EntryValue value={summary.value} unit={summary.unit} />}
      savedText={entry.collection === 'meals' ? formatMacros(entry.record) : undefined}
      note={onlyItem && describeWeightAndSource(onlyItem)}
      previousValue={previousTexts.find((text) => !summary.comparableTexts.includes(text))}
      onEdit={() => openEntryForm(entry)}
    >
      {items.length > 1 && <MealItems items={items} />}
    </RecordCard>
  );
}

/** Adds the time of an entry of today, or the date of any other, to its details. */
function useTimedSummary(entry: Entry) {
  const { formatRelativeDate, formatTime } = useFormat();
  const { t } = useTranslation();
  const today = useToday();
  const summary = useEntrySummary(entry);
  const { localDate, timezone } = entry.record;
  const details = [
    ...summary.details,
    localDate === today
      ? formatTime(getEntryTime(entry), timezone).replaceAll(' ', NO_BREAK_SPACE)
      : formatRelativeDate(localDate, today),
  ];
  const quantity = t('units.quantity', { value: summary.value, unit: summary.unit });
  return { ...summary, details, comparableTexts: [...details, quantity] };
}
