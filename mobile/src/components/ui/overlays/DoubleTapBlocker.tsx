import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { sizes } from '@/theme/tokens';

/** Two taps within this interval are a double tap, not two decisions. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

interface Point {
  pageX: number;
  pageY: number;
}

const useBlockedPoint = create<Point | null>(() => null);

/** Makes the area around `point` ignore touches for `DOUBLE_TAP_INTERVAL_MS`. */
export function blockTouchesAt({ pageX, pageY }: Point): void {
  useBlockedPoint.setState({ pageX, pageY }, true);
}

/**
 * A transparent view above the whole app. It receives the second tap of a double tap, which would
 * otherwise reach whatever control the first tap moved under the finger.
 */
export function DoubleTapBlocker() {
  const point = useBlockedPoint();
  const layerRef = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });

  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => useBlockedPoint.setState(null, true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [point]);

  function measureOrigin(): void {
    layerRef.current?.measure((_left, _top, _width, _height, x, y) => setOrigin({ x, y }));
  }

  return (
    <View ref={layerRef} onLayout={measureOrigin} style={[StyleSheet.absoluteFill, styles.layer]}>
      {point && (
        <View
          testID="double-tap-blocker"
          collapsable={false}
          style={[styles.blocker, { left: point.pageX - origin.x, top: point.pageY - origin.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none', overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
  },
});
