import { findFocusedRoute, useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastPosition } from 'react-native-toast-message';

import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useOverlays, type ToastOptions } from '@/stores/overlays';
import { shadows, ThemeContext, themes, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Row } from '../Stack';
import { Text } from '../Text';

const TOAST_DURATION_MS = 5000;
const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible, position }) => (
    <ToastContent options={props as ToastOptions} isVisible={isVisible} position={position} />
  ),
};

interface Placement {
  position: ToastPosition;
  marginTop: number;
}

const TOP: Placement = { position: 'top', marginTop: 0 };
const BELOW_HEADER: Placement = { position: 'top', marginTop: sizes.control };
const BOTTOM: Placement = { position: 'bottom', marginTop: 0 };

/** These have a period selector and their main figures at the top. */
const ROUTES_WITH_BOTTOM_TOAST = ['Stats', 'Trend'];

export function ToastHost() {
  const topInset = Math.max(useSafeAreaInsets().top, spacing.md);
  const bottomOffset = useTabBarLayout().clearance + spacing.sm;
  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      visibilityTime={TOAST_DURATION_MS}
      topOffset={topInset}
      bottomOffset={bottomOffset}
    />
  );
}

/** Keeps the toast clear of the composer, the tab bar, a sheet's Save button and a Back button. */
function usePlacement(): Placement {
  const navigation = useNavigation();
  const isSheetOpen = useOverlays(({ sheet }) => sheet !== null && !sheet.isClosing);
  const [placement, setPlacement] = useState(TOP);
  useEffect(
    () =>
      navigation.addListener('state', ({ data: { state } }) => {
        const routeName = state && findFocusedRoute(state)?.name;
        if (routeName && ROUTES_WITH_BOTTOM_TOAST.includes(routeName)) setPlacement(BOTTOM);
        else setPlacement(state?.index > 0 ? BELOW_HEADER : TOP);
      }),
    [navigation],
  );
  return isSheetOpen ? TOP : placement;
}

interface ToastContentProps {
  options: ToastOptions;
  isVisible: boolean;
  position: ToastPosition;
}

function ToastContent({ options, isVisible, position: shownPosition }: ToastContentProps) {
  const { message, action } = options;
  const invertedTheme = useTheme().colorScheme === 'light' ? themes.dark : themes.light;
  const { position, marginTop } = usePlacement();
  // The library reads `position` only in `show`, which can precede a sheet's closing.
  useLayoutEffect(() => {
    if (isVisible && position !== shownPosition) Toast.show({ props: options, position });
  }, [isVisible, options, position, shownPosition]);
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
