import { Platform, type TextInputProps } from 'react-native';

import { TINT_OPACITIES, useTheme, withOpacity } from '@/theme/theme';

/** Returns the props that theme a `TextInput`'s placeholder, selection and keyboard. */
export function useInputColors() {
  const { colors, colorScheme } = useTheme();
  return {
    placeholderTextColor: colors.textMuted,
    // iOS makes this colour translucent behind selected text, and Android does not.
    selectionColor:
      Platform.OS === 'android' ? withOpacity(colors.accent, TINT_OPACITIES.fill) : colors.accent,
    selectionHandleColor: colors.accent,
    cursorColor: colors.accent,
    keyboardAppearance: colorScheme,
  } satisfies TextInputProps;
}
