import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { LocalDate } from '@/domain/dates';
import type { Trend, TrendMetric, TrendPoint } from '@/domain/stats/trends';
import { getTrackColor, useTheme, useToneColor } from '@/theme/theme';
import { opacity, sizes } from '@/theme/tokens';

import { BarMarks, MeasurementMarks, WeightMarks } from './Marks';
import { PLOT_HEIGHT, type Scales } from './scales';
import { isLineMetric, TREND_METRICS } from '../trendMetrics';

/** Room for the marks that lie on an edge of the plot. */
const MARGIN = 8;
const DASHES = '4 4';
const EMPHASIZED_THICKNESS = 2;
const CURSOR_RADIUS = 5;

/** A target or a goal. With a `date`, a dashed line leads from the last point to it. */
export interface Reference {
  value: number;
  label: string;
  date?: LocalDate | null;
}

interface PlotProps {
  metric: TrendMetric;
  trend: Trend;
  scales: Scales;
  reference?: Reference;
  selectedPoint?: TrendPoint;
}

export function Plot({ metric, trend, scales, reference, selectedPoint }: PlotProps) {
  const { colors } = useTheme();
  const { area } = TREND_METRICS[metric];
  const color = useToneColor(area);
  const LineMarks = metric === 'weight' ? WeightMarks : MeasurementMarks;
  const Marks = isLineMetric(metric) ? LineMarks : BarMarks;
  const { sectionCount } = scales.axis;
  const lastPoint = trend.points.at(-1);
  const width = scales.width + 2 * MARGIN;
  const height = PLOT_HEIGHT + 2 * MARGIN;
  const buildRule = (y: number) => ({ x1: 0, x2: scales.width, y1: y, y2: y });
  const cursor = selectedPoint && {
    x: scales.getCenterX(selectedPoint),
    y: scales.getY(selectedPoint.value ?? selectedPoint.movingAverage ?? 0),
  };
  return (
    <Svg
      width={width}
      height={height}
      viewBox={[-MARGIN, -MARGIN, width, height].join(' ')}
      style={styles.plot}
    >
      {Array.from({ length: sectionCount + 1 }, (_, index) => (
        <Line
          key={index}
          {...buildRule((PLOT_HEIGHT * index) / sectionCount)}
          stroke={getTrackColor(colors)}
        />
      ))}
      <Marks area={area} points={trend.points} scales={scales} />
      {reference && scales.hasValue(reference.value) && (
        <Line
          {...buildRule(scales.getY(reference.value))}
          stroke={colors.textMuted}
          strokeOpacity={opacity.pressed}
          strokeDasharray={DASHES}
        />
      )}
      {reference?.date && lastPoint?.movingAverage && (
        <Line
          x1={scales.getCenterX(lastPoint)}
          y1={scales.getY(lastPoint.movingAverage)}
          x2={scales.getX(reference.date)}
          y2={scales.getY(reference.value)}
          stroke={color}
          strokeWidth={EMPHASIZED_THICKNESS}
          strokeDasharray={DASHES}
        />
      )}
      {cursor && (
        <>
          <Line
            x1={cursor.x}
            x2={cursor.x}
            y1={-MARGIN}
            y2={PLOT_HEIGHT}
            stroke={color}
            strokeWidth={sizes.border}
          />
          <Circle
            cx={cursor.x}
            cy={cursor.y}
            r={CURSOR_RADIUS}
            fill={color}
            stroke={colors.surface}
            strokeWidth={EMPHASIZED_THICKNESS}
          />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ plot: { margin: -MARGIN } });
