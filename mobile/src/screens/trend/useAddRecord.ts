import { useNavigation } from '@react-navigation/native';

import type { LocalDate } from '@/domain/dates';
import type { TrendMetric } from '@/domain/stats/trends';

import { TREND_METRICS } from './trendMetrics';

/** Returns a function that opens the form or the screen on which a metric is recorded. */
export function useAddRecord(): (metric: TrendMetric, date?: LocalDate) => void {
  const navigation = useNavigation();
  return (metric, date) => {
    const { openForm } = TREND_METRICS[metric];
    if (openForm) openForm(date);
    else navigation.navigate('Fasting');
  };
}
