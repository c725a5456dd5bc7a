import { StyleSheet } from 'react-native';

import type { Area } from '@/theme/palettes';
import { getTint, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  area?: Area;
  isSelected?: boolean;
  isRepeatable?: boolean;
}

export function Chip({
  label,
  onPress,
  role,
  icon,
  area = 'coach',
  isSelected,
  isRepeatable,
}: ChipProps) {
  const { colors } = useTheme();
  const fill = isSelected
    ? { backgroundColor: getTint(area, 'soft'), borderColor: colors.area[area] }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      isRepeatable={isRepeatable}
      onPress={onPress}
    >
      <Row gap="xs" justify="center" style={[styles.chip, fill]}>
        {icon && <Icon name={icon} size="sm" tone={area} />}
        <Text
          variant="label"
          weight="medium"
          tone={isSelected ? area : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.compactControl,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
  },
  label: { flexShrink: 1 },
});
