import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Area } from '@/theme/palettes';
import { getTint, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

interface CardProps extends ViewProps {
  /** Tints the card with the area's hue. */
  area?: Area;
}

export function Card({ area, style, children, ...props }: CardProps) {
  const { colors } = useTheme();
  const borderColor = area ? getTint(area, 'border') : colors.border;
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]} {...props}>
      {area && (
        <LinearGradient
          colors={[getTint(area, 'fill'), getTint(area, 'faint')]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    overflow: 'hidden',
  },
});
