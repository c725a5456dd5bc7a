import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useReducer, useState } from 'react';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '@/App';
import { Button } from '@/components/ui/Button';
import { darkColors } from '@/theme/palettes';
import { shadows, ThemeContext, themes } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import type { DevServices } from './createDevServices';
import { createDevApi } from './devApi';
import { NotificationBanner } from './NotificationBanner';
import { DevPanel } from './panel/DevPanel';

const PHONE_SIZE = { width: 390, height: 844 };
const PANEL_WIDTH = 720;

/** A wide window shows the dev panel beside the app. A phone opens it from the developer menu. */
export function DevApp({ services }: { services: DevServices }) {
  const hasRoomForPanel = useWindowDimensions().width >= PHONE_SIZE.width * 2;
  const [launchCount, launchApp] = useReducer((count: number) => count + 1, 0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'web') {
      const callback = () => setIsPanelOpen(true);
      void registerDevMenuItems([{ name: 'Haru dev panel', callback, shouldCollapse: true }]);
    }
    createDevApi(services.transport.baseUrl)
      .getClock()
      .then(({ now }) => services.clock.setTime(now))
      .catch(() => console.info('The dev API is unreachable, so the app uses system time.'))
      .finally(launchApp);
  }, [services]);

  const panel = <DevPanel services={services} restartApp={launchApp} />;
  return (
    <View style={hasRoomForPanel ? styles.desktop : styles.fill}>
      <View style={hasRoomForPanel ? styles.phone : styles.fill}>
        {launchCount > 0 && <App key={launchCount} services={services} />}
        <NotificationBanner push={services.push} />
      </View>
      <ThemeContext value={themes.dark}>
        {hasRoomForPanel && <View style={styles.panel}>{panel}</View>}
        {isPanelOpen && (
          <Modal presentationStyle="pageSheet" onRequestClose={() => setIsPanelOpen(false)}>
            <View style={styles.modal}>
              {panel}
              <Button label="Close" onPress={() => setIsPanelOpen(false)} />
            </View>
          </Modal>
        )}
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  desktop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.lg,
    backgroundColor: darkColors.surfaceMuted,
  },
  phone: {
    ...PHONE_SIZE,
    maxHeight: '100%',
    borderRadius: radius.sheet,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  panel: { flexShrink: 1, width: PANEL_WIDTH, maxHeight: '100%' },
  modal: { flex: 1, paddingVertical: spacing.xxxl, backgroundColor: darkColors.surfaceMuted },
});
