import { useMemo } from 'react';

import { buildMoodTrend, type MoodTrend } from '@/domain/mood/moodTrend';
import { getTrendStart, type TrendRange } from '@/domain/stats/trends';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useRecords } from '@/hooks/useRecords';

export function useMoodTrend(range: TrendRange): MoodTrend {
  const today = useToday();
  const moodDays = useRecords('moodDays');
  const hasFullHistory = useHasFeature('full_history');
  const firstWeekday = useAccount((account) => account.firstWeekday);
  return useMemo(
    () =>
      buildMoodTrend(moodDays, {
        startDate: getTrendStart(range, today),
        endDate: today,
        windowStartDate: hasFullHistory ? null : getHistoryWindowStart(today),
        firstWeekday,
      }),
    [moodDays, range, today, hasFullHistory, firstWeekday],
  );
}
