import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useOptionalAccount } from '@/hooks/useAccount';
import { AccountSessionContext, useAuth } from '@/hooks/useAuth';
import { FormatterContext } from '@/hooks/useFormat';
import { createFormatter } from '@/i18n/createFormatter';
import { createI18n } from '@/i18n/createI18n';
import { subscribeToAppState } from '@/services/appState';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/stores';
import { ThemeContext, themes } from '@/theme/theme';

const signedOutQueryClient = new QueryClient();

/** Provides what follows from the stores: the theme, the language and the account's session. */
export function AppProviders({ children }: { children: ReactNode }) {
  const session = useAuth((state) => state.session);
  return (
    <ThemeProvider>
      <LanguageProvider>
        <AccountSessionContext value={session}>
          <QueryClientProvider client={session?.queryClient ?? signedOutQueryClient}>
            {children}
          </QueryClientProvider>
        </AccountSessionContext>
      </LanguageProvider>
    </ThemeProvider>
  );
}

function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useStore(useStores().preferences, (state) => state.colorScheme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={themes[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** Follows the account's settings, and the device's before sign-in. */
function LanguageProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const defaults = device.getSettings();
  // The user changes this in the system's settings, while the app is in the background.
  const uses24HourClock = useSyncExternalStore(
    subscribeToAppState,
    () => device.getCalendarSettings().uses24HourClock,
  );
  const locale = useOptionalAccount((account) => account.locale) ?? defaults.locale;
  const region = useOptionalAccount((account) => account.region) ?? defaults.region;
  const units = useOptionalAccount((account) => account.units) ?? defaults.units;
  const timezone = useOptionalAccount((account) => account.timezone) ?? defaults.timezone;
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatter = useMemo(
    () => createFormatter(i18n.t, { locale, region, units, timezone, uses24HourClock }),
    [i18n, locale, region, units, timezone, uses24HourClock],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
