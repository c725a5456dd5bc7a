import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

/** Returns `date` as text, or null if it is today. */
export function useDateDetail(date: LocalDate): string | null {
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  return date === today ? null : formatRelativeDate(date, today);
}
