import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { ScreenBackground } from '@/components/ui/screen/ScreenBackground';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useSignOut } from '@/hooks/useSignOut';
import { useOverlays } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

/** Shows only the logo unless `isLocked`. */
export function LockScreen({ isLocked, onUnlock }: { isLocked: boolean; onUnlock(): void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isUnderDialog = useOverlays((state) => state.dialog !== null);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  useBackButton(() => BackHandler.exitApp());
  return (
    <View aria-hidden={isUnderDialog} style={StyleSheet.absoluteFill}>
      <ScreenBackground area="coach">
        <Column grow gap="lg" align="center" justify="center" style={styles.content}>
          <Logo size="lg" />
          {isLocked && (
            <Column gap="sm">
              <Text variant="title" align="center" role="heading">
                {t('lock.title')}
              </Text>
              <Text tone="textMuted" align="center">
                {t('lock.message')}
              </Text>
            </Column>
          )}
        </Column>
        {isLocked && (
          <Column gap="xs" style={[styles.content, { paddingBottom }]}>
            <Button label={t('lock.unlock')} icon="lock-open-variant-outline" onPress={onUnlock} />
            <Button
              label={t('settings.signOut.action')}
              variant="text"
              tone="text"
              onPress={signOut}
            />
          </Column>
        )}
      </ScreenBackground>
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
