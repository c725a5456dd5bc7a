import { StyleSheet } from 'react-native';

import { useTheme, useToneColor, type Tone } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { variant = 'outlined', tone = 'text' } = props;
  const { colors } = useTheme();
  const variantStyles = {
    filled: { backgroundColor: useToneColor(tone) },
    outlined: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: sizes.border,
    },
    plain: null,
  };
  return (
    <Touchable
      aria-label={props.label}
      disabled={props.isDisabled}
      isRepeatable={props.isRepeatable}
      onPress={props.onPress}
      style={[styles.circle, variantStyles[variant]]}
    >
      <Icon name={props.icon} tone={variant === 'filled' ? 'onAccent' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', borderRadius: radius.pill } });
