import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { computeAxis } from '@/components/charts/axis';
import { AXIS_LABEL_WIDTH, PLOT_HEIGHT, usePlotProps } from '@/components/charts/usePlotProps';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Performance } from '@/domain/strength/performances';
import { listProgressPoints, type ProgressMetric } from '@/domain/strength/progress';
import { convertFromMetric } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';
import { areaTints } from '@/theme/palettes';
import { TINT_OPACITIES, useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { useHistoryDate } from './useHistoryDate';

const MAX_POINT_COUNT = 30;
const LINE_THICKNESS = 2.5;
/** The axis starts below the lowest value, because the chart clips a point on its bottom edge. */
const AXIS_MINIMUM_RATIO = 0.95;

interface ProgressCardProps {
  performances: Performance[];
  metrics: [ProgressMetric, ...ProgressMetric[]];
}

export function ProgressCard({ performances, metrics }: ProgressCardProps) {
  const { t } = useTranslation();
  const { weightUnit } = useFormat();
  const formatHistoryDate = useHistoryDate();
  const [selectedMetric, setSelectedMetric] = useState<ProgressMetric>();
  const [width, setWidth] = useState(0);
  const metric = metrics.find((item) => item === selectedMetric) ?? metrics[0];
  const points = listProgressPoints(performances, metric, MAX_POINT_COUNT);
  const isWeight = metric === 'oneRepMax' || metric === 'volume';
  const values = points.map(({ value }) =>
    isWeight ? convertFromMetric(value, weightUnit) : value,
  );
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  return (
    <Card>
      {metrics.length > 1 ? (
        <SegmentedControl<ProgressMetric>
          label={t('strength.history.progress')}
          options={metrics.map((value) => ({
            value,
            label: t(`strength.history.metrics.${value}`),
          }))}
          value={metric}
          onChange={setSelectedMetric}
        />
      ) : (
        <Text variant="label">{t(`strength.history.metrics.${metric}`)}</Text>
      )}
      {points.length < 2 ? (
        <Text tone="textMuted">{t('strength.history.tooFewPoints')}</Text>
      ) : (
        <Column gap="xs" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <View aria-hidden style={styles.plot}>
            {width > 0 && <ProgressPlot width={width - AXIS_LABEL_WIDTH} values={values} />}
          </View>
          <Row justify="space-between" style={styles.dates}>
            {endPoints.map(({ date }, index) => (
              <Text key={index} variant="tab" tone="textMuted">
                {formatHistoryDate(date)}
              </Text>
            ))}
          </Row>
        </Column>
      )}
    </Card>
  );
}

function ProgressPlot({ width, values }: { width: number; values: number[] }) {
  const color = useTheme().colors.area.workout;
  const axis = computeAxis(Math.min(...values) * AXIS_MINIMUM_RATIO, Math.max(...values));
  const plotProps = usePlotProps(width, axis);
  return (
    <LineChart
      // LineChart keeps the paths of its previous data, so new data needs a new instance.
      key={`${width}:${values.join()}`}
      {...plotProps}
      data={values.map((value) => ({ value: value - axis.minimum }))}
      initialSpacing={spacing.sm}
      spacing={(width - 2 * spacing.sm) / (values.length - 1)}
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
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + spacing.xl, pointerEvents: 'none' },
  dates: { marginLeft: AXIS_LABEL_WIDTH },
});
