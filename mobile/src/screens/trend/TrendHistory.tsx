import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LocalDate } from '@/domain/dates';
import type { Trend, TrendMetric } from '@/domain/stats/trends';

import { TREND_METRICS } from './trendMetrics';
import { usePointText } from './usePointText';
import { useValueFormat } from './useValueFormat';

const PAGE_SIZE = 12;

/** The chart's values, newest first. A row opens its day, week or month in Stats. */
export function TrendHistory({ metric, trend }: { metric: TrendMetric; trend: Trend }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue } = useValueFormat(metric);
  const { formatBucket } = usePointText(metric, trend.bucketPeriod);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const { area, summary } = TREND_METRICS[metric];
  const bucketTitle = t(summary === 'total' ? 'trends.totals' : 'trends.averages');
  const rows = trend.points
    .flatMap((point) => (point.value === null ? [] : [{ point, value: point.value }]))
    .reverse();

  function openStats(date: LocalDate): void {
    const params = { period: trend.bucketPeriod, date };
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Stats', params }));
  }

  return (
    <Section title={trend.bucketPeriod === 'day' ? t('trends.history') : bucketTitle}>
      {rows.slice(0, rowCount).map(({ point, value }) => (
        <Touchable key={point.startDate} onPress={() => openStats(point.startDate)}>
          <Row gap="sm">
            <Column grow>
              <Text>{formatBucket(point)}</Text>
            </Column>
            <Text weight="semibold">{formatValue(value)}</Text>
            <Icon name="chevron-right" size="sm" tone="textMuted" />
          </Row>
        </Touchable>
      ))}
      {rowCount < rows.length && (
        <Button
          label={t('trends.showOlder')}
          variant="text"
          tone={area}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
