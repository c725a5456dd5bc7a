import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { computeRoundedAxis } from '@/components/charts/axis';
import { ChartSlider } from '@/components/charts/ChartSlider';
import { AXIS_LABEL_WIDTH, PLOT_HEIGHT, usePlotProps } from '@/components/charts/usePlotProps';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ProgressMetric, ProgressPoint } from '@/domain/strength/progress';
import { convertFromMetric } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';
import { areaTints } from '@/theme/palettes';
import { getTrackColor, TINT_OPACITIES, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { useHistoryDate } from './useHistoryDate';
import { memoizeByValue } from '../stats/charts/memoizeByValue';

const LINE_THICKNESS = 2.5;
/** The axis starts below the lowest value, because the chart clips a point on its bottom edge. */
const AXIS_MINIMUM_RATIO = 0.95;
/** From the plot's edge to its first and last point. */
const PLOT_INSET = spacing.sm;

interface ProgressChartProps {
  metric: ProgressMetric;
  /** Has at least two points. */
  points: ProgressPoint[];
}

/** A tap or a drag selects the nearest point. The last point is selected at first. */
export function ProgressChart({ metric, points }: ProgressChartProps) {
  const { t } = useTranslation();
  const backgroundColor = getTrackColor(useTheme().colors);
  const { formatWeight, weightUnit } = useFormat();
  const { formatVolume } = useSetTexts();
  const formatHistoryDate = useHistoryDate();
  const [width, setWidth] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPoint = points.find(({ workoutId }) => workoutId === selectedId) ?? points.at(-1);
  const isWeight = metric === 'oneRepMax' || metric === 'volume';
  const values = points.map(({ value }) =>
    isWeight ? convertFromMetric(value, weightUnit) : value,
  );
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  const plotWidth = width - AXIS_LABEL_WIDTH;
  const pointSpacing = (plotWidth - 2 * PLOT_INSET) / (points.length - 1);
  const getCenterX = (point: ProgressPoint) =>
    AXIS_LABEL_WIDTH + PLOT_INSET + points.indexOf(point) * pointSpacing;

  const valueFormatters: Record<ProgressMetric, (value: number) => string> = {
    oneRepMax: formatWeight,
    volume: formatVolume,
    reps: (count) => t('entries.reps', { count }),
    seconds: (seconds) => t('strength.seconds', { seconds }),
  };
  const describePoint = ({ date, value }: ProgressPoint) =>
    `${formatHistoryDate(date)}: ${valueFormatters[metric](value)}`;

  return (
    <Column gap="xs">
      <Text variant="caption" weight="semibold" tone="workout">
        {selectedPoint && describePoint(selectedPoint)}
      </Text>
      <ChartSlider
        aria-label={t('trends.chart', { title: t(`strength.history.metrics.${metric}`) })}
        items={points}
        selectedItem={selectedPoint}
        getCenterX={getCenterX}
        describeItem={describePoint}
        onSelect={({ workoutId }) => setSelectedId(workoutId)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.plot}>
          {plotWidth > 0 && selectedPoint && (
            <>
              <View style={[styles.shade, { backgroundColor, left: getCenterX(selectedPoint) }]} />
              <ProgressPlot width={plotWidth} pointSpacing={pointSpacing} values={values} />
            </>
          )}
        </View>
      </ChartSlider>
      <Row justify="space-between" style={styles.dates}>
        {endPoints.map(({ workoutId, date }) => (
          <Text key={workoutId} variant="tab" tone="textMuted">
            {formatHistoryDate(date)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

interface ProgressPlotProps {
  width: number;
  pointSpacing: number;
  values: number[];
}

const ProgressPlot = memoizeByValue(function ProgressPlot(props: ProgressPlotProps) {
  const { width, pointSpacing, values } = props;
  const color = useTheme().colors.area.workout;
  const axis = computeRoundedAxis(Math.min(...values) * AXIS_MINIMUM_RATIO, Math.max(...values));
  const plotProps = usePlotProps(width, axis);
  return (
    <LineChart
      // LineChart keeps the paths of its previous data, so new data needs a new instance.
      key={`${width}:${values.join()}`}
      {...plotProps}
      data={values.map((value) => ({ value: value - axis.minimum }))}
      initialSpacing={PLOT_INSET}
      spacing={pointSpacing}
      thickness={LINE_THICKNESS}
      color={color}
      dataPointsColor={color}
      areaChart
      startFillColor={areaTints.workout}
      endFillColor={areaTints.workout}
      startOpacity={TINT_OPACITIES.border}
      endOpacity={TINT_OPACITIES.none}
    />
  );
});

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + spacing.xl, marginTop: spacing.sm, pointerEvents: 'none' },
  shade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2 * PLOT_INSET,
    marginLeft: -PLOT_INSET,
    borderRadius: radius.tail,
  },
  dates: { marginLeft: AXIS_LABEL_WIDTH },
});
