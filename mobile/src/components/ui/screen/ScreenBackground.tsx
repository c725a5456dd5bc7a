import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Area } from '@/theme/palettes';
import { getTint, useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

/** Fills the screen, glows at the top in the area's hue, and clears the status bar. */
export function ScreenBackground({ area, children }: { area: Area; children: ReactNode }) {
  const { colors } = useTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.md);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop }]}>
      <LinearGradient colors={[getTint(area, 'glow'), getTint(area, 'none')]} style={styles.glow} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: sizes.glow },
});
