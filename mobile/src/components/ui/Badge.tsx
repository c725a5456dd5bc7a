import { StyleSheet } from 'react-native';

import type { Area } from '@/theme/palettes';
import { getTint } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  area: Area;
  icon?: IconName;
}

/** A badge shares a row with a title, which needs the width more. */
const MAX_LABEL_SCALE = 1.3;

export function Badge({ label, area, icon }: BadgeProps) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(area, 'soft') }]}>
      {icon && <Icon name={icon} size="xs" tone={area} />}
      <Text
        variant="caption"
        weight="semibold"
        tone={area}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
