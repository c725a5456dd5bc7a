import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme, useToneColor, type Tone } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'filled', tone = 'accent', icon, isLoading } = props;
  const { colors } = useTheme();
  const isCompact = props.isCompact ?? variant === 'text';
  const contentTone = variant === 'filled' ? 'onAccent' : tone;
  const contentColor = useToneColor(contentTone);
  const variantStyles = {
    filled: { backgroundColor: useToneColor(tone) },
    outlined: [styles.outlined, { backgroundColor: colors.surface, borderColor: colors.border }],
    text: styles.text,
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={props.isDisabled || isLoading}
      isRepeatable={props.isRepeatable}
      onPress={props.onPress}
      style={styles.target}
    >
      <Row
        gap="sm"
        justify="center"
        style={[styles.base, isCompact && styles.compact, variantStyles[variant]]}
      >
        {isLoading && <ActivityIndicator color={contentColor} />}
        {icon && !isLoading && (
          <Icon name={icon} tone={contentTone} size={isCompact ? 'sm' : 'md'} />
        )}
        <Text
          variant={isCompact ? 'body' : 'heading'}
          weight="semibold"
          tone={contentTone}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // In a row, a long label wraps instead of overflowing.
  target: { maxWidth: '100%' },
  base: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.compactControl, paddingHorizontal: spacing.lg },
  outlined: { borderWidth: sizes.border },
  text: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
