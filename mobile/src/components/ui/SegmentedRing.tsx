import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Area } from '@/theme/palettes';
import { getTint, useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { Column } from './Stack';

/** Larger than a plain ring, to leave room for the marker. */
const DIAMETER = sizes.ring.md + spacing.sm;
const CENTER = DIAMETER / 2;
const STROKE_WIDTH = 8;
const MARKER_RADIUS = 5.5;
const MARKER_STROKE_WIDTH = 3;
const RING_RADIUS = CENTER - MARKER_RADIUS - MARKER_STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
/** The gap between two segments, as a share of the ring. */
const GAP = 0.01;

/** `start` and `end` are from 0 to 1. */
export interface RingSegment {
  area: Area;
  start: number;
  end: number;
}

interface SegmentedRingProps {
  segments: readonly RingSegment[];
  /** From 0 to 1. */
  progress: number;
  children: ReactNode;
}

/** A ring of coloured segments, which are solid up to a marker at `progress` and tinted after it. */
export function SegmentedRing({ segments, progress, children }: SegmentedRingProps) {
  const { colors } = useTheme();
  const position = Math.min(progress, 1);
  const angle = 2 * Math.PI * position;
  const currentSegment = segments.find(({ end }) => position <= end);
  return (
    <Column align="center" justify="center" style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]} aria-hidden>
        <Svg width={DIAMETER} height={DIAMETER}>
          {segments.map(({ area, start, end }) => (
            <Arc key={start} start={start} end={end} color={getTint(area, 'border')} />
          ))}
          {segments.map(({ area, start, end }) => (
            <Arc
              key={start}
              start={start}
              end={Math.min(end, position)}
              color={colors.area[area]}
            />
          ))}
          {currentSegment && (
            <Circle
              cx={CENTER + RING_RADIUS * Math.cos(angle)}
              cy={CENTER + RING_RADIUS * Math.sin(angle)}
              r={MARKER_RADIUS}
              fill={colors.surface}
              stroke={colors.area[currentSegment.area]}
              strokeWidth={MARKER_STROKE_WIDTH}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

function Arc({ start, end, color }: { start: number; end: number; color: string }) {
  const length = (end - start - GAP) * CIRCUMFERENCE;
  if (length <= 0) return null;
  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={RING_RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeDasharray={[length, CIRCUMFERENCE - length]}
      strokeDashoffset={CIRCUMFERENCE * (1 - start - GAP / 2)}
    />
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
