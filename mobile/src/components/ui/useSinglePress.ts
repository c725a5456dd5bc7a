import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { blockTouchesAt, DOUBLE_TAP_INTERVAL_MS } from './overlays/DoubleTapBlocker';

/**
 * Returns a press handler that runs `action` once per double tap, and not while the promise of its
 * previous run is pending.
 */
export function useSinglePress(action: (() => unknown) | undefined) {
  const lastPressTimeRef = useRef(-Infinity);
  const isRunningRef = useRef(false);

  return async (event?: GestureResponderEvent): Promise<void> => {
    const time = performance.now();
    if (isRunningRef.current || time - lastPressTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeRef.current = time;
    // A press from a screen reader or a keyboard has no position.
    if (event?.nativeEvent?.pageX) blockTouchesAt(event.nativeEvent);
    isRunningRef.current = true;
    try {
      await action?.();
    } finally {
      isRunningRef.current = false;
    }
  };
}
