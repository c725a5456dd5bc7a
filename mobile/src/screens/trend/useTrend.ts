import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { getTrendStart, type ServerTrendMetric, type TrendRange } from '@/domain/stats/trends';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';

export function useTrend(metric: ServerTrendMetric, range: TrendRange) {
  const { api } = useAccountSession();
  const from = getTrendStart(range, useToday());
  return useQuery({
    // The key has no date, so that the last response is still shown offline on a later day.
    queryKey: ['user', 'trend', metric, range, useHasFeature('full_history')],
    queryFn: () =>
      readData(api.GET('/trends/{metric}', { params: { path: { metric }, query: { from } } })),
    subscribed: useIsFocused(),
  });
}
