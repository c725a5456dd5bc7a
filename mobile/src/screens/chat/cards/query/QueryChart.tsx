import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/theme/palettes';
import { getTrackColor, useTheme, withOpacity } from '@/theme/theme';
import { radius, spacing, typography } from '@/theme/tokens';

type Point = Schemas['ChartPoint'];

const PLOT_HEIGHT = 56;
const MIN_MARK_HEIGHT = 3;
const MAX_BAR_WIDTH = 44;
const DOT_RADIUS = 3.5;
const LABEL_WIDTH = 64;
/** With more points than this, labels would overlap at 320 points. */
const MAX_LABELED_POINTS = 7;
const DENSE_LABEL_COUNT = 3;
const BAR_OPACITIES = { emphasized: 1, normal: 0.72, muted: 0.36 };

/** A chart of at most about 14 points. It has no axis: the values are written above the marks. */
export function QueryChart({ chart, area }: { chart: Schemas['QueryChart']; area: Area }) {
  const { points, style } = chart;
  const { colors } = useTheme();
  const color = colors.area[area];
  const heights = computeHeights(chart);
  const isDense = points.length > MAX_LABELED_POINTS;
  const hasEmphasis = points.some((point) => point.isEmphasized);
  const maxIndex = heights.indexOf(Math.max(...heights));
  const description = points.flatMap(({ label, valueText }) =>
    valueText ? `${label}: ${valueText}` : [],
  );

  function renderMark({ value, isLocked, isEmphasized }: Point, height: number) {
    if (isLocked) return <Icon name="lock-outline" size="xs" tone="textMuted" />;
    if (style === 'line') return <View style={{ height }} />;
    const strength = isEmphasized ? 'emphasized' : hasEmphasis ? 'muted' : 'normal';
    const backgroundColor =
      value === null ? getTrackColor(colors) : withOpacity(color, BAR_OPACITIES[strength]);
    return <View style={[styles.bar, { height, backgroundColor }]} />;
  }

  return (
    <Column gap="xs" accessible role="img" aria-label={description.join(', ')}>
      <Row align="flex-end" style={styles.plot}>
        {style === 'line' && <LinePlot points={points} heights={heights} color={color} />}
        {points.map((point, index) => (
          <Column key={index} grow gap="xxs" align="center" style={styles.column}>
            {(!isDense || (hasEmphasis ? point.isEmphasized : index === maxIndex)) && (
              <ChartLabel text={point.valueText} isEmphasized={point.isEmphasized} />
            )}
            {renderMark(point, heights[index] ?? 0)}
          </Column>
        ))}
      </Row>
      <AxisLabels points={points} />
    </Column>
  );
}

function AxisLabels({ points }: { points: Point[] }) {
  const isDense = points.length > MAX_LABELED_POINTS;
  const labelStep = isDense ? Math.ceil(points.length / DENSE_LABEL_COUNT) : 1;
  return (
    <Row>
      {points.map(({ label, isEmphasized }, index) => {
        // Centred under a narrow first column, the label would leave the card.
        const isLeading = isDense && index === 0;
        return (
          <Column
            key={index}
            grow
            align={isLeading ? 'flex-start' : 'center'}
            style={styles.column}
          >
            {index % labelStep === 0 && (
              <ChartLabel text={label} isEmphasized={isEmphasized} isLeading={isLeading} />
            )}
          </Column>
        );
      })}
    </Row>
  );
}

function ChartLabel(props: { text: string | null; isEmphasized: boolean; isLeading?: boolean }) {
  const { text, isEmphasized, isLeading } = props;
  return (
    <Text
      variant="tab"
      weight={isEmphasized ? 'semibold' : 'regular'}
      tone={isEmphasized ? 'text' : 'textMuted'}
      align={isLeading ? 'left' : 'center'}
      allowFontScaling={false}
      style={styles.label}
    >
      {text}
    </Text>
  );
}

function LinePlot(props: { points: Point[]; heights: number[]; color: string }) {
  const { points, heights, color } = props;
  const dots = points.flatMap(({ value }, index) => {
    const x = `${((index + 0.5) / points.length) * 100}%`;
    return value === null ? [] : { x, y: PLOT_HEIGHT - (heights[index] ?? 0) + DOT_RADIUS * 1.5 };
  });
  return (
    <View style={styles.line}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {dots.map(({ x, y }, index) => {
          const previous = dots[index - 1] ?? { x, y };
          return (
            <Line
              key={x}
              x1={previous.x}
              y1={previous.y}
              x2={x}
              y2={y}
              stroke={color}
              strokeWidth={2}
            />
          );
        })}
        {dots.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill={color} />
        ))}
      </Svg>
    </View>
  );
}

/** Bars start at zero. A line spans its own range, because its changes are small. */
function computeHeights({ points, style }: Schemas['QueryChart']): number[] {
  const values = points.flatMap(({ value }) => value ?? []);
  const minimum = style === 'line' ? Math.min(...values) : 0;
  const span = Math.max(...values) - minimum || 1;
  const minHeight = style === 'line' ? DOT_RADIUS * 4 : MIN_MARK_HEIGHT;
  return points.map(
    ({ value }) => minHeight + (((value ?? minimum) - minimum) / span) * (PLOT_HEIGHT - minHeight),
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + typography.tab.lineHeight + spacing.xxs },
  column: { minWidth: 0 },
  bar: { width: '70%', maxWidth: MAX_BAR_WIDTH, borderRadius: radius.tail },
  line: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  label: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH },
});
