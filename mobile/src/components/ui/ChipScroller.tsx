import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { sizes, spacing } from '@/theme/tokens';

/** One line of chips that scrolls to the screen's edges, through its parent's page padding. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, minHeight: sizes.touchTarget, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
