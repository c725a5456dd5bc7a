import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigation } from '@/navigation/Navigation';
import { ServicesContext, type Services } from '@/services/services';
import { createStores, loadStores, StoresContext } from '@/stores/stores';
import { fontAssets } from '@/theme/fonts';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { DoubleTapBlocker } from './components/ui/overlays/DoubleTapBlocker';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadFonts(fontAssets), loadStores(stores)]).then(() =>
      setIsReady(true),
    );
    return () => void stores.auth.getState().session?.close();
  }, [stores]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <AppProviders>
                <ErrorBoundary onError={(error) => services.crashReporter.reportError(error)}>
                  <Navigation />
                </ErrorBoundary>
              </AppProviders>
              <DoubleTapBlocker />
            </StoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
