import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Area } from '@/theme/palettes';
import { getTint, useToneColor, withOpacity } from '@/theme/theme';
import { sizes } from '@/theme/tokens';

import { Column } from './Stack';
import { useAnimatedProgress } from './useAnimatedProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FIRST_LAP_OPACITY = 0.45;
const STROKE_WIDTHS = { xs: 3, sm: 4, medal: 3, md: 9, lg: 12, xl: 19 };

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Draws `progress` over a completed ring. */
  isSecondLap?: boolean;
  area: Area;
  size: keyof typeof sizes.ring;
  children?: ReactNode;
}

export function ProgressRing({ progress, isSecondLap, area, size, children }: ProgressRingProps) {
  const color = useToneColor(area);
  const diameter = sizes.ring[size];
  const strokeWidth = STROKE_WIDTHS[size];
  const ringRadius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: ringRadius, strokeWidth, fill: 'none' };
  const animatedProgress = useAnimatedProgress(progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <Column align="center" justify="center" style={{ width: diameter, height: diameter }}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]} aria-hidden>
        <Svg width={diameter} height={diameter}>
          <Circle
            {...circle}
            stroke={isSecondLap ? withOpacity(color, FIRST_LAP_OPACITY) : getTint(area, 'fill')}
          />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ startAtTop: { transform: [{ rotate: '-90deg' }] } });
