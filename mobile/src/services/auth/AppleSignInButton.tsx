import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { sizes } from '@/theme/tokens';

export interface AppleSignInButtonProps {
  onPress(): void;
}

/** The system's own button, which translates and labels itself. */
export function NativeAppleSignInButton({ onPress }: AppleSignInButtonProps) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useTheme().colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={sizes.control / 2}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { height: sizes.control } });
