import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Area } from '@/theme/palettes';
import { radius, spacing } from '@/theme/tokens';

export interface CardSummary {
  icon: IconName;
  /** Replaces the card's title, which remains the accessible name. */
  heading?: string;
  /** The card's main value or state, such as "372 kcal". */
  value?: string;
  valueIcon?: IconName;
}

interface CompactCardProps extends CardSummary {
  area: Area;
  title: string;
  onPress(): void;
}

export function CompactCard(props: CompactCardProps) {
  const { icon, area, title, heading, value, valueIcon, onPress } = props;
  return (
    <View role="group" aria-label={title} style={styles.target}>
      <Touchable aria-expanded={false} onPress={onPress}>
        <Card style={styles.card}>
          <Row gap="md">
            <IconBadge icon={icon} area={area} size="xs" />
            <Text weight="medium" numberOfLines={1} style={styles.title}>
              {heading ?? title}
            </Text>
            <Row gap="xs" style={styles.value}>
              <Text variant="caption" tone="textMuted" align="right" style={styles.valueText}>
                {value}
              </Text>
              {valueIcon && <Icon name={valueIcon} size="xs" tone="textMuted" />}
            </Row>
          </Row>
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: '92%' },
  card: {
    padding: spacing.sm,
    paddingRight: spacing.md + spacing.xxs,
    borderRadius: radius.bubble,
  },
  title: { flex: 1 },
  value: { maxWidth: '45%' },
  valueText: { flexShrink: 1 },
});
