import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { MetricProps } from '@/components/ui/Metric';
import { formatChange } from '@/domain/stats/changes';
import { averageMetric, type MetricName } from '@/domain/stats/statsDays';
import type { TrendMetric } from '@/domain/stats/trends';
import { useToday } from '@/hooks/useClock';
import type { Area } from '@/theme/palettes';

import { ChartCard } from './ChartCard';
import { BarPlot, type BarSeries } from '../charts/BarPlot';
import type { Stats } from '../useStats';

interface BarCardProps {
  stats: Stats;
  metricName: MetricName;
  area: Area;
  icon: IconName;
  title: string;
  accessory?: ReactNode;
  trendMetric: TrendMetric;
  targetValue?: number;
  /** How much of the metric is 1 on the axis, such as 60 to plot minutes as hours. */
  axisUnit?: number;
  secondarySeries?: BarSeries;
  buildMetric(average: number): MetricProps;
  formatValue(value: number): string;
  children?: ReactNode;
}

/** One metric's daily average, its change from the period before, and a bar for each column. */
export function BarCard(props: BarCardProps) {
  const { stats, targetValue, axisUnit = 1, secondarySeries, buildMetric, ...cardProps } = props;
  const { metricName, area, formatValue } = cardProps;
  const { t } = useTranslation();
  const today = useToday();
  const average = averageMetric(stats.days, metricName);
  const values = stats.columns.map(({ [metricName]: value }) => value && value / axisUnit);

  const hasToday = stats.days.some((day) => day.date === today);
  if (average === null) return null;

  function getComparison(): string | undefined {
    const previousAverage = stats.response?.previousAverages[metricName] ?? null;
    if (average === null || previousAverage === null || stats.period === 'day') return undefined;
    const change = formatChange(average - previousAverage, formatValue);
    return change
      ? t(`statsCharts.changed.${stats.period}`, { change })
      : t(`statsCharts.unchanged.${stats.period}`);
  }

  return (
    <ChartCard
      {...cardProps}
      stats={stats}
      metric={buildMetric(average)}
      comparison={getComparison()}
      targetLabel={targetValue === undefined ? undefined : t('statsCharts.target')}
      renderPlot={(width) => (
        <BarPlot
          width={width}
          series={secondarySeries ? [{ area, values }, secondarySeries] : [{ area, values }]}
          targetValue={targetValue}
          todayIndex={hasToday ? stats.columns.findLastIndex(({ date }) => date <= today) : -1}
        />
      )}
    />
  );
}
