import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

const MAX_DAYS_WITHOUT_YEAR = 300;

/** The returned function adds the year to a date that would be ambiguous without it. */
export function useHistoryDate(): (date: LocalDate) => string {
  const { formatDate, formatRelativeDate } = useFormat();
  const today = useToday();
  return (date) =>
    countDaysBetween(date, today) > MAX_DAYS_WITHOUT_YEAR
      ? formatDate(date, { dateStyle: 'medium' })
      : formatRelativeDate(date, today);
}
