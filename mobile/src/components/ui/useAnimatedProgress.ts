import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { clampNumber } from '@/domain/numbers';
import { durations } from '@/theme/tokens';

/** Eases from `initialProgress` to `progress`, limited to 1. With reduced motion, it jumps there. */
export function useAnimatedProgress(progress: number, initialProgress = 0): SharedValue<number> {
  const animatedProgress = useSharedValue(initialProgress);
  useEffect(() => {
    const timing = { duration: durations.fill, easing: Easing.out(Easing.cubic) };
    animatedProgress.set(withTiming(clampNumber(progress, 0, 1), timing));
  }, [animatedProgress, progress]);
  return animatedProgress;
}
