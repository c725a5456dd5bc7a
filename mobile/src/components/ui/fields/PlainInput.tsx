import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme';
import { sizes, typography } from '@/theme/tokens';

import { useInputColors } from './useInputColors';
import { IsInSheetContext } from '../overlays/IsInSheetContext';

/** A themed text input without a frame or a visible label. */
export function PlainInput({ label, style, ...props }: TextInputProps & { label: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputColors = useInputColors();
  // The sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      aria-label={label}
      // Adds a button above the number pads of iOS, which have no return key.
      inputAccessoryViewButtonLabel={t('common.done')}
      {...inputColors}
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
