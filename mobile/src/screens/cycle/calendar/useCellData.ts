import { useMemo } from 'react';

import type { CycleDay, CyclePrediction } from '@/domain/cycle/cycle';
import type { LocalDate } from '@/domain/dates';
import type { MoodDay } from '@/domain/mood/mood';
import type { DateRange } from '@/domain/stats/periods';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';

export interface CellData {
  /** The dates that have a cell. */
  range: DateRange;
  today: LocalDate;
  firstWeekday: number;
  prediction: CyclePrediction | null;
  daysByDate: ReadonlyMap<LocalDate, CycleDay>;
  moodDaysByDate: ReadonlyMap<LocalDate, MoodDay>;
}

export function useCellData(
  { start, end }: DateRange,
  prediction: CyclePrediction | null,
): CellData {
  const today = useCalendarDate();
  const days = useRecords('cycleDays');
  const moodDays = useRecords('moodDays');
  const firstWeekday = useAccount((account) => account.firstWeekday);
  return useMemo(
    () => ({
      range: { start, end },
      today,
      firstWeekday,
      prediction,
      daysByDate: new Map(days.map((day) => [day.date, day])),
      moodDaysByDate: new Map(moodDays.map((day) => [day.date, day])),
    }),
    [start, end, today, firstWeekday, prediction, days, moodDays],
  );
}
