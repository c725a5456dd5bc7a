import { StackActions, useNavigation } from '@react-navigation/native';

import type { TrendMetric, TrendRange } from '@/domain/stats/trends';

/** Pushes a screen, so that one trend can open another. A metric that is open is not pushed again. */
export function useOpenTrend(): (metric: TrendMetric, range?: TrendRange) => void {
  const navigation = useNavigation();
  return (metric, range) => navigation.dispatch(StackActions.push('Trend', { metric, range }));
}
