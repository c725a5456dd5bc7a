import { StyleSheet } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { countDaysBetween } from '@/domain/dates';
import type { MeasurementSample } from '@/domain/measurements/measurements';
import { useTheme } from '@/theme/theme';

const WIDTH = 100;
const HEIGHT = 28;
const LINE_THICKNESS = 2;

/** `samples` are oldest first. Draws nothing for fewer than two. */
export function Sparkline({ samples }: { samples: MeasurementSample[] }) {
  const { colors } = useTheme();
  const [first] = samples;
  const last = samples.at(-1);
  if (!first || !last || first === last) return null;

  const values = samples.map(({ value }) => value);
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  const dayCount = countDaysBetween(first.date, last.date);
  const points = samples.map(({ date, value }) => [
    (countDaysBetween(first.date, date) / dayCount) * WIDTH,
    (span === 0 ? 0.5 : 1 - (value - minimum) / span) * HEIGHT,
  ]);
  const margin = LINE_THICKNESS;
  return (
    <Svg
      aria-hidden
      viewBox={[-margin, -margin, WIDTH + 2 * margin, HEIGHT + 2 * margin].join(' ')}
      preserveAspectRatio="none"
      style={styles.plot}
    >
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.area.weight}
        strokeWidth={LINE_THICKNESS}
        strokeLinecap="round"
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ plot: { width: '100%', height: HEIGHT } });
