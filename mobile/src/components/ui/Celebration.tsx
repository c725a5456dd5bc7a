import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useServices } from '@/services/services';
import { areaTints } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

const DURATION_MS = 1300;
const FALL_DISTANCE = 70;
const PIECE_COLORS = [...Object.values(areaTints), ...Object.values(areaTints)];

/** On mount, plays the success haptic and, unless motion is reduced, confetti over its parent. */
export function Celebration() {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    haptics.playSuccess();
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [haptics, progress]);

  if (isMotionReduced) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]} aria-hidden>
      {PIECE_COLORS.map((color, index) => (
        <ConfettiPiece key={index} index={index} color={color} progress={progress} />
      ))}
    </View>
  );
}

interface ConfettiPieceProps {
  index: number;
  color: string;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, color, progress }: ConfettiPieceProps) {
  const angle = (2 * Math.PI * index) / PIECE_COLORS.length;
  const distance = 70 + 40 * (index % 3);
  const flightStyle = useAnimatedStyle(() => {
    const share = progress.get();
    return {
      opacity: interpolate(share, [0, 0.85, 1], [1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance * share },
        { translateY: Math.sin(angle) * distance * share + FALL_DISTANCE * share ** 4 },
        { rotate: `${angle + 2 * Math.PI * share}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, flightStyle]} />;
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: spacing.sm, height: spacing.md, borderRadius: spacing.xxs },
});
