import { useTranslation } from 'react-i18next';

import { useEntrySummary } from '@/components/entries/useEntrySummary';
import { formatSummaryValue } from '@/components/entries/useSummaryContext';
import type { RecordCardData } from '@/domain/chat/cards';
import { revertChange } from '@/domain/chat/cardState';
import { getEntryTime, type Entry } from '@/domain/entries/entries';
import { preventLineBreaks } from '@/domain/typography/lineBreaks';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

/** Returns the texts that the cards of all entry types share. */
export function useEntryCardTexts(card: RecordCardData, entry: Entry) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatTime } = useFormat();
  const today = useToday();
  const summary = useEntrySummary(entry);
  const previous = useEntrySummary({ ...entry, record: revertChange(card, entry.record) } as Entry);
  const { localDate, timezone } = entry.record;
  return {
    ...summary,
    quantity: formatSummaryValue(summary, t),
    previousQuantity:
      previous.value === summary.value ? undefined : formatSummaryValue(previous, t),
    /** The time of an entry of today, or the date of any other. */
    timeText: preventLineBreaks(
      localDate === today
        ? formatTime(getEntryTime(entry), timezone)
        : formatRelativeDate(localDate, today),
    ),
    copyText: card.copiedFromDate
      ? t('cards.copiedFrom', { date: formatDate(card.copiedFromDate) })
      : undefined,
  };
}
