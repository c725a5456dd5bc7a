import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Metric, type MetricProps } from '@/components/ui/Metric';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { MetricName, StatsDay } from '@/domain/stats/statsDays';
import type { Area } from '@/theme/palettes';

import { openDaySheet } from './DaySheet';
import { ChartFrame } from '../charts/ChartFrame';
import { Legend } from '../charts/Legend';

interface ChartCardProps {
  area: Area;
  icon: IconName;
  title: string;
  accessory?: ReactNode;
  /** Null when the period has no value, which shows `emptyMessage` in place of the chart. */
  metric: MetricProps | null;
  emptyMessage: string;
  comparison?: string;
  targetLabel?: string;
  days: StatsDay[];
  metricName: MetricName;
  formatValue(value: number): string;
  renderPlot(width: number): ReactNode;
  children?: ReactNode;
}

export function ChartCard({
  title,
  metric,
  days,
  metricName,
  formatValue,
  ...props
}: ChartCardProps) {
  const { t } = useTranslation();

  function buildSummary(): string {
    const values = days.map((day) => day[metricName]).filter((value) => value !== null);
    // A trend line can continue through a period without a weigh-in.
    if (values.length === 0) return props.emptyMessage;
    return t('statsCharts.summary', {
      title,
      count: values.length,
      lowest: formatValue(Math.min(...values)),
      highest: formatValue(Math.max(...values)),
    });
  }

  function describeDay({ [metricName]: value }: StatsDay): string {
    return value === null ? t('stats.noData') : formatValue(value);
  }

  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <Row gap="sm">
            <Icon name={props.icon} size="sm" tone={props.area} />
            <Text variant="label" role="heading">
              {title}
            </Text>
          </Row>
          {metric && props.accessory}
        </Row>
        {metric ? (
          <>
            <Metric {...metric} />
            <Row gap="xs" justify={props.comparison ? 'space-between' : 'flex-end'} wrap>
              {props.comparison !== undefined && (
                <Text variant="caption" tone="textMuted">
                  {props.comparison}
                </Text>
              )}
              {props.targetLabel !== undefined && <Legend items={[{ label: props.targetLabel }]} />}
            </Row>
            <ChartFrame
              days={days}
              summary={buildSummary()}
              describeDay={describeDay}
              onSelectDay={(day) => openDaySheet(days, day.date)}
              renderPlot={props.renderPlot}
            />
          </>
        ) : (
          <Text tone="textMuted">{props.emptyMessage}</Text>
        )}
      </Column>
      {props.children}
    </Card>
  );
}
