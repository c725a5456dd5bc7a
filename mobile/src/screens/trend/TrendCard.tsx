import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Metric } from '@/components/ui/Metric';
import { Column, Row } from '@/components/ui/Stack';
import { countDaysBetween } from '@/domain/dates';
import { formatChange } from '@/domain/stats/changes';
import { MAX_DAYS_WITHOUT_YEAR } from '@/domain/stats/periods';
import { useFormat } from '@/hooks/useFormat';

import { TrendChart, type TrendChartProps } from './chart/TrendChart';
import { TREND_METRICS } from './trendMetrics';
import { useValueFormat } from './useValueFormat';
import { CardFooter } from '../stats/period/CardFooter';

interface TrendCardProps extends TrendChartProps {
  badge?: ReactNode;
  /** `LabeledValue`s, or a text. */
  footer: ReactNode;
}

/** A range's headline, its chart and the metrics below it. */
export function TrendCard({ badge, footer, ...chartProps }: TrendCardProps) {
  const { metric, trend } = chartProps;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { buildHeadline, formatValue } = useValueFormat(metric);
  const firstDate = trend.points[0]?.startDate ?? trend.startDate;
  const isDistant = countDaysBetween(firstDate, trend.endDate) > MAX_DAYS_WITHOUT_YEAR;
  const date = formatDate(
    firstDate,
    isDistant ? { year: 'numeric', month: 'short' } : { month: 'short', day: 'numeric' },
  );

  function describeChange(): string {
    if (trend.change === null) return t('trends.since', { date });
    const change = formatChange(trend.change, formatValue);
    return change ? t('trends.changeSince', { change, date }) : t('trends.steadySince', { date });
  }

  return (
    <Card role="group" aria-label={t(TREND_METRICS[metric].titleKey)}>
      <Column gap="xxs">
        <Row gap="xs" justify="space-between" wrap>
          {trend.value !== null && <Metric {...buildHeadline(trend.value)} />}
          {badge}
        </Row>
        <TrendChart {...chartProps} caption={describeChange()} />
      </Column>
      {footer && (
        <CardFooter>
          <Row gap="sm" align="flex-start" justify="center">
            {footer}
          </Row>
        </CardFooter>
      )}
    </Card>
  );
}
