import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { ScreenBackground } from '@/components/screen/ScreenBackground';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAuth } from '@/hooks/useAuth';
import { spacing } from '@/theme/tokens';

import { ChatExample } from './ChatExample';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useAuth((state) => state.status === 'expired');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <ScreenBackground area="coach">
      <ScrollView contentContainerStyle={styles.content}>
        <Logo size="lg" />
        <Column gap="sm">
          <Text variant="hero" role="heading">
            {t('welcome.headline')}
          </Text>
          <Text variant="heading" weight="regular" tone="textMuted">
            {t('welcome.tagline')}
          </Text>
        </Column>
        <ChatExample />
      </ScrollView>
      <Column gap="md" style={[styles.footer, { paddingBottom }]}>
        {isSessionExpired && (
          <Text variant="label" tone="warning" align="center" role="status">
            {t('errors.unauthenticated')}
          </Text>
        )}
        <Button
          label={t('welcome.continueWithEmail')}
          icon="email-outline"
          onPress={() => navigation.navigate('EmailAddress')}
        />
      </Column>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, padding: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
