import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, opacity } from '@/theme/tokens';

const REPEAT_FOREVER = -1;

/** Returns a style that fades in and out, unless motion is reduced. */
export function usePulseStyle(delayMs = 0) {
  const pulse = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(opacity.disabled, { duration: durations.fill });
    pulse.set(withDelay(delayMs, withRepeat(fade, REPEAT_FOREVER, true)));
  }, [delayMs, pulse]);
  return useAnimatedStyle(() => ({ opacity: pulse.get() }));
}
