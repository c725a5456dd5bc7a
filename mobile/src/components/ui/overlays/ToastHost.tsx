import { findFocusedRoute, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useOverlays, type ToastOptions } from '@/stores/overlays';
import { shadows, ThemeContext, themes, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Row } from '../Stack';
import { Text } from '../Text';

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => (
    <ToastContent {...(props as ToastOptions)} isVisible={isVisible} />
  ),
};

/** These keep a period selector below their header. */
const ROUTES_WITH_PINNED_CONTROL = ['Stats', 'Trend'];

/**
 * At the top, where it covers neither the composer, the tab bar nor a sheet's Save button. It is
 * below a Back button, date arrows and a period selector.
 */
export function ToastHost() {
  const topInset = Math.max(useSafeAreaInsets().top, spacing.md);
  return <Toast type="notice" config={TOAST_CONFIG} topOffset={topInset} />;
}

/** Returns how many rows of controls the focused screen has uncovered at its top. */
function useControlRowCount(): number {
  const navigation = useNavigation();
  const isSheetOpen = useOverlays(({ sheet }) => sheet !== null && !sheet.isClosing);
  const [rowCount, setRowCount] = useState(0);
  useEffect(
    () =>
      navigation.addListener('state', ({ data: { state } }) => {
        const routeName = state && findFocusedRoute(state)?.name;
        if (routeName && ROUTES_WITH_PINNED_CONTROL.includes(routeName)) setRowCount(2);
        else setRowCount(state?.index > 0 ? 1 : 0);
      }),
    [navigation],
  );
  return isSheetOpen ? 0 : rowCount;
}

function ToastContent({ message, action, isVisible }: ToastOptions & { isVisible: boolean }) {
  const invertedTheme = useTheme().colorScheme === 'light' ? themes.dark : themes.light;
  // The library reads `topOffset` only when a toast opens, which can precede a sheet's closing.
  const marginTop = useControlRowCount() * sizes.control;
  return (
    <ThemeContext value={invertedTheme}>
      <Row
        gap="sm"
        role="alert"
        aria-hidden={!isVisible}
        style={[styles.toast, { marginTop, backgroundColor: invertedTheme.colors.surface }]}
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
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.bubble,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
