import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';

import { IsInSheetContext } from './IsInSheetContext';
import { ScrollSheetToTopContext } from './ScrollSheetToTopContext';
import { IsSheetOverflowingContext, usePinnedFooterHeight } from './SheetFooter';
import { useToastAnchor } from './toastAnchors';
import { useFocusedInputScroll } from '../keyboard/useFocusedInputScroll';

export const HANDLE_HEIGHT = spacing.xs + spacing.md * 2;

interface SheetScrollViewProps {
  isFullHeight?: boolean;
  /** The content height above which the sheet scrolls. */
  maxHeight: number;
  children: ReactNode;
}

/** The bottom sheet shrinks this view to end at the keyboard, and it scrolls to the focused input. */
export function SheetScrollView({ isFullHeight, maxHeight, children }: SheetScrollViewProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [contentHeight, setContentHeight] = useState(0);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const bottomOffset = usePinnedFooterHeight();
  const scrollProps = useFocusedInputScroll({ scrollRef, contentRef, bottomOffset });
  const scrollToTop = useCallback(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), []);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasRoomForToast = !isKeyboardVisible && contentHeight + sizes.control <= maxHeight;
  useToastAnchor(
    { layer: 'sheet', height: contentHeight + HANDLE_HEIGHT, keyboardOverlap: 0 },
    hasRoomForToast,
  );
  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isFullHeight && styles.fullHeight}
      {...scrollProps}
    >
      <View
        ref={contentRef}
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={[styles.content, { paddingBottom }]}
      >
        <IsInSheetContext value>
          <IsSheetOverflowingContext value={Math.floor(contentHeight) > maxHeight}>
            <ScrollSheetToTopContext value={scrollToTop}>{children}</ScrollSheetToTopContext>
          </IsSheetOverflowingContext>
        </IsInSheetContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
