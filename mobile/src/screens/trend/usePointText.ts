import { useTranslation } from 'react-i18next';

import type { Trend, TrendMetric, TrendPoint } from '@/domain/stats/trends';
import { capitalizeText, joinDetails } from '@/domain/text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { TREND_METRICS } from './trendMetrics';
import { useValueFormat } from './useValueFormat';

export function usePointText(metric: TrendMetric, period: Trend['bucketPeriod']) {
  const { t } = useTranslation();
  const { formatDate, formatMonth, formatRelativeDate } = useFormat();
  const { formatValue } = useValueFormat(metric);
  const today = useToday();
  const isTotal = TREND_METRICS[metric].summary === 'total';

  function formatBucket({ startDate }: TrendPoint): string {
    if (period === 'day') return capitalizeText(formatRelativeDate(startDate, today));
    if (period === 'week') {
      return t('trends.weekOf', { date: formatDate(startDate, { dateStyle: 'medium' }) });
    }
    return formatMonth(startDate);
  }

  function describePoint(point: TrendPoint): string {
    const value = point.value === null ? null : formatValue(point.value);
    const average = point.movingAverage === null ? null : formatValue(point.movingAverage);
    if (period === 'day' || value === null) {
      const trendText = average && t('trends.trendValue', { value: average });
      return joinDetails([formatBucket(point), value, trendText]);
    }
    const summary = t(isTotal ? 'trends.total' : 'trends.average', { value });
    return joinDetails([formatBucket(point), summary]);
  }

  return { formatBucket, describePoint };
}
