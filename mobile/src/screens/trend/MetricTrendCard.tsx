import { useTranslation } from 'react-i18next';

import { LabeledValue } from '@/components/ui/LabeledValue';
import type { Trend, TrendMetric } from '@/domain/stats/trends';
import { useFormat } from '@/hooks/useFormat';

import { TrendCard } from './TrendCard';
import { TREND_METRICS } from './trendMetrics';
import { useValueFormat } from './useValueFormat';

export function MetricTrendCard({ metric, trend }: { metric: TrendMetric; trend: Trend }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatValue } = useValueFormat(metric);
  const { dayCount, highestValue, target } = trend;
  const isMeasurement = TREND_METRICS[metric].summary === 'last';
  return (
    <TrendCard
      metric={metric}
      trend={trend}
      reference={
        target === null
          ? undefined
          : { value: target, label: t('trends.target', { value: formatValue(target) }) }
      }
      footer={
        <>
          <LabeledValue
            value={formatNumber(dayCount)}
            label={t('trends.daysWithData', { count: dayCount })}
          />
          {highestValue !== null && (
            <LabeledValue
              value={formatValue(highestValue)}
              label={t(isMeasurement ? 'trends.highest' : 'trends.highestDay')}
            />
          )}
        </>
      }
    />
  );
}
