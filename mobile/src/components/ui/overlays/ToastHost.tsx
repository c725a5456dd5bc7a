import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ToastOptions } from '@/stores/overlays';
import { shadows, ThemeContext, themes, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Row } from '../Stack';
import { Text } from '../Text';
import { useToastClearance } from './toastAnchors';

const TOAST_DURATION_MS = 5000;
const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => (
    <ToastContent {...(props as ToastOptions)} isVisible={isVisible} />
  ),
};

/** Shows the toast at the bottom, above the tab bar, a footer, a short sheet or the keyboard. */
export function ToastHost() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        type="notice"
        config={TOAST_CONFIG}
        visibilityTime={TOAST_DURATION_MS}
        position="bottom"
        bottomOffset={spacing.sm}
        avoidKeyboard={false}
      />
    </View>
  );
}

function ToastContent({ message, action, isVisible }: ToastOptions & { isVisible: boolean }) {
  const invertedTheme = useTheme().colorScheme === 'light' ? themes.dark : themes.light;
  // The library reads `bottomOffset` only in `show`; a margin also follows later changes.
  const marginBottom = Math.max(useToastClearance(), spacing.sm);
  return (
    <ThemeContext value={invertedTheme}>
      <Row
        gap="sm"
        role="alert"
        aria-hidden={!isVisible}
        style={[styles.toast, { marginBottom, backgroundColor: invertedTheme.colors.surface }]}
      >
        <Text weight="medium" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="text"
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </Row>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  host: { overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.bubble,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
