import { useEffect, useId } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useOverlays } from '@/stores/overlays';

/** An area at the window's bottom edge that the toast must not cover. */
interface Anchor {
  layer: 'screen' | 'sheet';
  height: number;
  /** The part of `height` that the keyboard covers. The rest moves up with the keyboard. */
  keyboardOverlap: number;
}

const useAnchors = create<Record<string, Anchor>>(() => ({}));

/** Registers the anchor while the caller is mounted and `isActive` is true. */
export function useToastAnchor({ layer, height, keyboardOverlap }: Anchor, isActive = true): void {
  const id = useId();
  useEffect(() => {
    if (!isActive) return;
    useAnchors.setState({ [id]: { layer, height, keyboardOverlap } });
    return () => useAnchors.setState(({ [id]: _removed, ...others }) => others, true);
  }, [height, id, isActive, keyboardOverlap, layer]);
}

/** Returns the height that the safe area, the keyboard and the top layer's anchors take. */
export function useToastClearance(): number {
  const { bottom: safeAreaHeight } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const topLayer = useOverlays(({ sheet }) => (sheet && !sheet.isClosing ? 'sheet' : 'screen'));
  const anchorHeights = Object.values(useAnchors())
    .filter(({ layer }) => layer === topLayer)
    .map(({ height, keyboardOverlap }) => height + Math.max(keyboardHeight - keyboardOverlap, 0));
  return Math.max(safeAreaHeight, keyboardHeight, ...anchorHeights);
}
