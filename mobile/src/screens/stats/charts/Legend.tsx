import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

/** An item with an `area` stands for marks in that hue, and one without for the dashed line. */
export function Legend({ items }: { items: { label: string; area?: Area }[] }) {
  const { colors } = useTheme();
  return (
    <Row gap="md" aria-hidden>
      {items.map(({ label, area }) => (
        <Row key={label} gap="xs">
          {area ? (
            <View style={[styles.dot, { backgroundColor: colors.area[area] }]} />
          ) : (
            <Icon name="dots-horizontal" size="sm" tone="textMuted" />
          )}
          <Text variant="caption" tone="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
