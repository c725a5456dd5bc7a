import type { EntryCollection } from '@/domain/collections';
import type { CopyableEntry } from '@/domain/entries/copies';
import type { Entry } from '@/domain/entries/entries';
import { listMealItems } from '@/domain/entries/mealItems';
import { sumBy } from '@/domain/numbers';
import { joinDetails } from '@/domain/text';

import { useItemText } from '../entries/meal/useItemText';
import { ENTRY_TYPES } from '../entries/recordTypes';
import { formatSummaryValue, useSummaryContext } from '../entries/useSummaryContext';

/** Describes what a copy of `entries` would log. Several entries must be of one collection. */
export function useCopyText() {
  const context = useSummaryContext();
  const { describeShortAmount } = useItemText();

  function summarizeEntry<C extends EntryCollection>({ collection, record }: Entry<C>) {
    return ENTRY_TYPES[collection].summarize(record, context);
  }

  function describeEntryAmount(entry: CopyableEntry): string {
    const summary = summarizeEntry(entry);
    return joinDetails(summary.details) || formatSummaryValue(summary, context.t);
  }

  return {
    describeTitle: (entries: CopyableEntry[]) =>
      entries.map((entry) => summarizeEntry(entry).title).join(', '),

    describeAmount(entries: CopyableEntry[]): string {
      const meals = entries.flatMap((entry) => (entry.collection === 'meals' ? entry.record : []));
      if (meals.length === 0) return joinDetails(entries.map(describeEntryAmount));
      const items = meals.flatMap(listMealItems);
      const portions = items.length === 1 ? items.map(describeShortAmount) : [];
      const kcal = sumBy(meals, (meal) => meal.kcal);
      return joinDetails([
        ...portions,
        context.tracking.calories && context.format.formatKcal(kcal),
      ]);
    },
  };
}
