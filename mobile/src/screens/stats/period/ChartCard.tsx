import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Legend } from '@/components/charts/Legend';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Metric, type MetricProps } from '@/components/ui/Metric';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import type { MetricName, StatsDay } from '@/domain/stats/statsDays';
import type { TrendMetric } from '@/domain/stats/trends';
import { capitalizeText, joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTrend } from '@/hooks/useOpenTrend';
import type { Area } from '@/theme/palettes';
import { typography } from '@/theme/tokens';

import { CardTitleLink } from './CardTitleLink';
import { openDaySheet } from './DaySheet';
import { ChartFrame } from '../charts/ChartFrame';
import type { Stats } from '../useStats';

interface ChartCardProps {
  stats: Stats;
  area: Area;
  icon: IconName;
  title: string;
  /** The trend that the title opens. */
  trendMetric: TrendMetric;
  accessory?: ReactNode;
  metric: MetricProps;
  comparison?: string;
  targetLabel?: string;
  metricName: MetricName;
  formatValue(value: number): string;
  renderPlot(width: number): ReactNode;
  children?: ReactNode;
}

/** A tap or a drag shows a column's value. A tap on a day also opens that day's entries. */
export function ChartCard({ stats, title, metricName, formatValue, ...props }: ChartCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openTrend = useOpenTrend();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const isYear = stats.period === 'year';
  const selectedColumn = stats.columns.find((column) => column.date === selectedDate);

  function buildSummary(): string {
    const values = stats.days.map((day) => day[metricName]).filter((value) => value !== null);
    // A trend line can continue through a period without a weigh-in.
    if (values.length === 0) return t('statsCharts.noWeights');
    return t('statsCharts.summary', {
      title,
      count: values.length,
      lowest: formatValue(Math.min(...values)),
      highest: formatValue(Math.max(...values)),
    });
  }

  function describeColumn({ date, [metricName]: value }: StatsDay): string {
    const valueText = value === null ? t('stats.noData') : formatValue(value);
    if (!isYear) return `${formatDate(date)}: ${valueText}`;
    return joinDetails([
      capitalizeText(formatDate(date, { month: 'long' })),
      value === null ? valueText : t('trends.average', { value: valueText }),
    ]);
  }

  const caption = selectedColumn ? describeColumn(selectedColumn) : props.comparison;
  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <CardTitleLink
            area={props.area}
            icon={props.icon}
            title={title}
            hint={t('trends.openHint')}
            onPress={() => openTrend(props.trendMetric, isYear ? 'year' : 'month')}
          />
          {props.accessory}
        </Row>
        <Metric {...props.metric} />
        <Row gap="xs" justify="space-between" wrap style={styles.caption}>
          {caption !== undefined && (
            <Text variant="caption" tone={selectedColumn ? props.area : 'textMuted'}>
              {caption}
            </Text>
          )}
          {props.targetLabel !== undefined && <Legend items={[{ label: props.targetLabel }]} />}
        </Row>
        <ChartFrame
          period={stats.period}
          columns={stats.columns}
          selectedColumn={selectedColumn}
          summary={buildSummary()}
          describeColumn={describeColumn}
          onSelectColumn={({ date }) => setSelectedDate(date)}
          onOpenColumn={isYear ? undefined : ({ date }) => openDaySheet(stats.days, date)}
          renderPlot={props.renderPlot}
        />
      </Column>
      {props.children}
    </Card>
  );
}

// Keeps the chart in place when a selection adds the caption.
const styles = StyleSheet.create({ caption: { minHeight: typography.caption.lineHeight } });
