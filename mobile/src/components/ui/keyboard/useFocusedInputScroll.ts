import { useCallback, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  ScrollViewProps,
  View,
} from 'react-native';

import { spacing } from '@/theme/tokens';

import { useInputGroup } from './InputGroup';

/** The height of a field's label above its input, and for its error below. */
const INPUT_MARGIN = spacing.xxxl;

interface FocusedInputScrollOptions {
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  /** The scroll view's only child. */
  contentRef: RefObject<View | null>;
  /** The height at the bottom of the viewport that the input must stay out of. */
  bottomOffset: number;
}

/**
 * Returns the props that keep the focused input inside a scroll view's viewport.
 *
 * The viewport already ends at the keyboard. keyboard-controller's `KeyboardAwareScrollView` would
 * add the keyboard's height again, and scroll by the input's position before a sheet has moved.
 */
export function useFocusedInputScroll(
  options: FocusedInputScrollOptions,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  const { scrollRef, contentRef, bottomOffset } = options;
  const group = useInputGroup();
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollToFocusedInput(): void {
    const { offset, height: viewportHeight } = viewportRef.current;
    if (!contentRef.current || viewportHeight === 0) return;
    group.getState().focusedInput?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const maxOffset = y - INPUT_MARGIN;
      const minOffset = y + height + INPUT_MARGIN + bottomOffset - viewportHeight;
      // `minOffset` has priority for an input taller than the viewport, whose caret is at its end.
      const nextOffset = Math.max(Math.min(offset, maxOffset), minOffset, 0);
      if (nextOffset !== offset) scrollRef.current?.scrollTo({ y: nextOffset });
    });
  }

  const handleChange = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    handleChange();
    return group.subscribe((state, previousState) => {
      // Adding or removing another input must not undo the user's own scrolling.
      if (state.inputs === previousState.inputs) handleChange();
    });
  }, [bottomOffset, group]);

  // Stable, because the bottom sheet rebuilds its scroll worklet whenever `onScroll` changes.
  const onScroll = useCallback((event: NativeSyntheticEvent<NativeScrollEvent>) => {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }, []);

  return {
    onScroll,
    onLayout(event) {
      viewportRef.current.height = event.nativeEvent.layout.height;
      scrollToFocusedInput();
    },
  };
}
