import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

const DASH_SIZE = { width: 20, height: 3 };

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
            <Svg {...DASH_SIZE}>
              <Line
                x2={DASH_SIZE.width}
                y1="50%"
                y2="50%"
                stroke={colors.textMuted}
                strokeDasharray={spacing.xs}
              />
            </Svg>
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
