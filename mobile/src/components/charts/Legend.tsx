import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

interface LegendProps {
  /** An item with an `area` labels the marks in that hue, and one without labels the dashed line. */
  items: { label: string; area?: Area }[];
  wrap?: boolean;
}

/** Hidden from screen readers, so each mark needs a label of its own. */
export function Legend({ items, wrap }: LegendProps) {
  const { colors } = useTheme();
  return (
    <Row gap="md" wrap={wrap} aria-hidden style={styles.legend}>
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
  legend: { rowGap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
