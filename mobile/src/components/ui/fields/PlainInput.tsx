import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { sizes, typography } from '@/theme/tokens';

import { BaseInput, type BaseInputProps } from './BaseInput';

/** A themed text input without a frame or a visible label. */
export function PlainInput({ label, style, ...props }: BaseInputProps & { label: string }) {
  const { colors } = useTheme();
  return (
    <BaseInput
      aria-label={label}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
  },
});
