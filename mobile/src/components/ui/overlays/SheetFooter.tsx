import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { NumberPadBar } from '../keyboard/NumberPadBar';
import { Column } from '../Stack';
import { useToastAnchor } from './toastAnchors';

export const IsSheetOverflowingContext = createContext(false);

/** Passes the children of `SheetFooter` to `PinnedSheetFooter`, outside the scroll view. */
const usePinnedFooter = create<{ content: ReactNode; height: number }>(() => ({
  content: null,
  height: 0,
}));

/** Returns the height of the scroll view's bottom that the pinned footer covers. */
export function usePinnedFooterHeight(): number {
  return usePinnedFooter(({ content, height }) => (content ? height : 0));
}

/** A sheet's buttons, at its bottom. They are pinned while the content overflows or the keyboard is shown. */
export function SheetFooter({ children }: { children: ReactNode }) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isPinned = use(IsSheetOverflowingContext) || isKeyboardVisible;
  const bottomInset = useSafeAreaInsets().bottom;
  const [height, setHeight] = useState(0);
  useToastAnchor({
    layer: 'sheet',
    height: height + spacing.lg + bottomInset,
    keyboardOverlap: bottomInset,
  });

  useLayoutEffect(() => {
    if (!isPinned) return;
    usePinnedFooter.setState({ content: children });
    return () => usePinnedFooter.setState({ content: null });
  }, [children, isPinned]);

  // While pinned, the hidden copy reserves the footer's height at the end of the content.
  return (
    <Column
      gap="xs"
      aria-hidden={isPinned}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.inline, isPinned && styles.hidden]}
    >
      <NumberPadBar />
      {children}
    </Column>
  );
}

/** The bottom sheet's `footerComponent`. */
export function PinnedSheetFooter(props: BottomSheetFooterProps) {
  const { background: backgroundColor, border: borderColor } = useTheme().colors;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const insets = useSafeAreaInsets();
  const paddingBottom = isKeyboardVisible ? spacing.sm : insets.bottom + spacing.md;
  const content = usePinnedFooter((state) => state.content);
  if (!content) return null;
  return (
    <BottomSheetFooter {...props}>
      <Column
        gap="xs"
        onLayout={(event) => usePinnedFooter.setState({ height: event.nativeEvent.layout.height })}
        style={[styles.pinned, { backgroundColor, borderColor, paddingBottom }]}
      >
        <NumberPadBar />
        {content}
      </Column>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  inline: { marginTop: 'auto', paddingTop: spacing.xs },
  hidden: { opacity: 0, pointerEvents: 'none' },
  pinned: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, borderTopWidth: sizes.border },
});
