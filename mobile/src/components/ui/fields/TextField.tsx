import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme';
import { sizes, typography } from '@/theme/tokens';

import { IsInSheetContext } from '../overlays/IsInSheetContext';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { useInputColors } from './useInputColors';

export interface TextFieldProps extends TextInputProps {
  label: string;
  unit?: string;
  error?: string;
  accessory?: ReactNode;
}

export function TextField({ label, unit, error, accessory, style, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  // The sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <FieldFrame label={label} isActive={isFocused} error={error}>
      <Input
        aria-label={label}
        // Adds a button above the number pads of iOS, which have no return key.
        inputAccessoryViewButtonLabel={t('common.done')}
        {...inputColors}
        style={[styles.input, { color: colors.text }, style]}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
      />
      {unit !== undefined && <Text tone="textMuted">{unit}</Text>}
      {accessory}
    </FieldFrame>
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
