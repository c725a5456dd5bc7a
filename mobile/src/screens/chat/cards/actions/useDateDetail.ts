import type { Collection } from '@/api/types';
import type { LocalDate } from '@/domain/dates';
import { useCollectionToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

/** Returns `date` as text, or null if it is today. */
export function useDateDetail(collection: Collection, date: LocalDate): string | null {
  const { formatRelativeDate } = useFormat();
  const today = useCollectionToday(collection);
  return date === today ? null : formatRelativeDate(date, today);
}
