import { daysInWeek } from 'date-fns/constants';
import { useMemo } from 'react';

import { shiftDate } from '@/domain/dates';
import { findMoodInsight } from '@/domain/mood/moodInsight';
import { listDates } from '@/domain/stats/periods';
import { computeDayMetrics } from '@/domain/stats/statsDays';
import { useToday } from '@/hooks/useClock';
import { useRecords, useStatsRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

const DAY_COUNT = 4 * daysInWeek;

/** Returns each day's mood in the four weeks that end today, and their insight. */
export function useRecentMoods() {
  const today = useToday();
  const moodDays = useRecords('moodDays');
  const records = useStatsRecords();
  const tracking = useTracking();
  return useMemo(() => {
    const dates = listDates({ start: shiftDate(today, 1 - DAY_COUNT), end: today });
    const days = dates.map((date) => ({ date, ...computeDayMetrics(records, date) }));
    return {
      moods: dates.map((date) => moodDays.find((day) => day.date === date)?.mood),
      insight: findMoodInsight(days, moodDays, tracking),
    };
  }, [today, moodDays, records, tracking]);
}
