import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTrackColor, useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

export function CardFooter({ children }: { children: ReactNode }) {
  const borderTopColor = getTrackColor(useTheme().colors);
  return <View style={[styles.footer, { borderTopColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md, borderTopWidth: sizes.border },
});
