import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { AppLock } from '@/components/lock/AppLock';
import { DialogHost } from '@/components/ui/overlays/DialogHost';
import { SheetHost } from '@/components/ui/overlays/SheetHost';
import { ToastHost } from '@/components/ui/overlays/ToastHost';
import { Column } from '@/components/ui/Stack';
import { useAuth } from '@/hooks/useAuth';
import { useOverlays } from '@/stores/overlays';
import { useTheme } from '@/theme/theme';

import { AccountEffects } from './AccountEffects';
import { createLinking } from './linking';
import { QuickActionHost } from './quickActions/QuickActionHost';
import { RootNavigator } from './RootNavigator';

export function Navigation() {
  const { colors, colorScheme } = useTheme();
  const userId = useAuth((state) => state.session?.userId);
  const isSignedIn = useAuth((state) => state.status === 'signedIn');
  const linking = useMemo(() => createLinking(isSignedIn), [isSignedIn]);
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer linking={linking} theme={theme}>
      <AppLock>
        <ScreenLayer>
          <RootNavigator />
        </ScreenLayer>
        {isSignedIn && <SheetHost />}
        <QuickActionHost />
      </AppLock>
      {userId !== undefined && <AccountEffects key={`${userId}:${isSignedIn}`} />}
      <DialogHost />
      <ToastHost />
    </NavigationContainer>
  );
}

/** Hides the screens from a screen reader while a sheet or a dialog covers them. */
function ScreenLayer({ children }: { children: ReactNode }) {
  const isCovered = useOverlays((state) => state.sheet !== null || state.dialog !== null);
  return (
    <Column grow aria-hidden={isCovered} collapsable={false}>
      {children}
    </Column>
  );
}
