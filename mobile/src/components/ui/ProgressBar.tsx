import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getTrackColor, useTheme } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

import { useAnimatedProgress } from './useAnimatedProgress';

interface ProgressBarProps {
  progress: number;
  initialProgress?: number;
  color: string;
}

/** `progress` is from 0 to 1. The text beside the bar gives a screen reader its values. */
export function ProgressBar({ progress, initialProgress, color }: ProgressBarProps) {
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(progress, initialProgress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View style={[styles.bar, { backgroundColor: getTrackColor(colors) }]} aria-hidden>
      <Animated.View style={[styles.bar, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.progressBar, borderRadius: radius.pill, overflow: 'hidden' },
});
