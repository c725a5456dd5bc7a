import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartSlider } from '@/components/charts/ChartSlider';
import { Legend } from '@/components/charts/Legend';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import type { Trend, TrendMetric } from '@/domain/stats/trends';
import { useAccount } from '@/hooks/useAccount';
import { getTrackColor, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { DateLabels, MOOD_AXIS, MoodLabels, ValueLabels } from './AxisLabels';
import { Plot, type Reference } from './Plot';
import { createScales, PLOT_HEIGHT } from './scales';
import { isLineMetric, TREND_METRICS } from '../trendMetrics';
import { usePointText } from '../usePointText';
import { useValueFormat } from '../useValueFormat';

export interface TrendChartProps {
  metric: TrendMetric;
  /** Has at least one point. */
  trend: Trend;
  reference?: Reference;
}

/** A tap or a drag selects the nearest point, whose value replaces `caption`. */
export function TrendChart(props: TrendChartProps & { caption: string }) {
  const { metric, trend, reference, caption } = props;
  const { t } = useTranslation();
  const backgroundColor = getTrackColor(useTheme().colors);
  const { axisUnit } = useValueFormat(metric);
  const { describePoint } = usePointText(metric, trend.bucketPeriod);
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { area, titleKey } = TREND_METRICS[metric];
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const isLine = isLineMetric(metric);
  const axis = metric === 'mood' ? MOOD_AXIS : undefined;
  const scales = useMemo(
    () => createScales({ trend, width, axisUnit, isLine, firstWeekday, axis, reference }),
    [trend, width, axisUnit, isLine, firstWeekday, axis, reference],
  );
  const visibleReference = reference && scales.hasValue(reference.value) ? reference : undefined;
  const selectedPoint = trend.points.find((point) => point.startDate === selectedDate);
  const lockedWidth = trend.unlockedStartDate ? scales.getX(trend.unlockedStartDate) : 0;

  return (
    <Column gap="xl">
      <Row gap="xs" justify="space-between" wrap>
        {selectedPoint ? (
          <Text variant="caption" weight="semibold" tone={area}>
            {describePoint(selectedPoint)}
          </Text>
        ) : (
          <Text variant="caption" tone="textMuted">
            {caption}
          </Text>
        )}
        {visibleReference && !isLine && !selectedPoint && (
          <Legend items={[{ label: visibleReference.label }]} />
        )}
      </Row>
      <Row gap="sm" align="flex-start">
        {metric === 'mood' ? <MoodLabels /> : <ValueLabels axis={scales.axis} />}
        <ChartSlider
          aria-label={t('trends.chart', { title: t(titleKey) })}
          items={trend.points}
          selectedItem={selectedPoint}
          getCenterX={scales.getCenterX}
          describeItem={describePoint}
          onSelect={(point) => setSelectedDate(point.startDate)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={styles.plot}>
            {lockedWidth > 0 && (
              <View style={[styles.lock, { backgroundColor, width: lockedWidth }]}>
                <Icon name="lock" size="sm" tone="textMuted" />
              </View>
            )}
            {width > 0 && <Plot {...{ metric, trend, scales, reference, selectedPoint }} />}
            {visibleReference && isLine && (
              <Text
                variant="tab"
                tone="textMuted"
                maxFontSizeMultiplier={1.3}
                style={[
                  styles.referenceLabel,
                  { bottom: PLOT_HEIGHT - scales.getY(visibleReference.value) },
                ]}
              >
                {visibleReference.label}
              </Text>
            )}
          </View>
          {width > 0 && <DateLabels scales={scales} />}
        </ChartSlider>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, marginRight: spacing.xs },
  plot: { height: PLOT_HEIGHT },
  referenceLabel: { position: 'absolute', left: spacing.xs, paddingBottom: spacing.xxs },
  lock: {
    position: 'absolute',
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tail,
  },
});
