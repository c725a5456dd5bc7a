import { getLoggedMark } from '@/domain/cycle/cycle';
import type { LocalDate } from '@/domain/dates';
import type { DateRange } from '@/domain/stats/periods';
import { useRecords } from '@/hooks/useRecords';

/** Returns the dates in `range` that have a flow other than spotting. */
export function usePeriodDates(range: DateRange): LocalDate[] {
  return useRecords('cycleDays')
    .filter((day) => getLoggedMark(day) === 'period')
    .map(({ date }) => date)
    .filter((date) => range.start <= date && date <= range.end);
}
