import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { blockTouchesAt, DOUBLE_TAP_INTERVAL_MS } from './overlays/DoubleTapBlocker';

/** Shared by all controls: two presses with another control's between them are no double tap. */
const lastPress = { controlId: '', time: -Infinity };

/** Records a press, unless it is the second tap of a double tap. Returns whether it did. */
function recordPress(controlId: string): boolean {
  const time = performance.now();
  const isSecondTap =
    controlId === lastPress.controlId && time - lastPress.time < DOUBLE_TAP_INTERVAL_MS;
  if (!isSecondTap) Object.assign(lastPress, { controlId, time });
  return !isSecondTap;
}

/**
 * Returns a press handler that runs `action` once per double tap, and not while the promise of its
 * previous run is pending.
 */
export function useSinglePress(action: (() => unknown) | undefined) {
  const controlId = useId();
  const isRunningRef = useRef(false);

  return async (event?: GestureResponderEvent): Promise<void> => {
    if (isRunningRef.current || !recordPress(controlId)) return;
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
