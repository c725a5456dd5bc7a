import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalLinks } from '@/components/privacy/LegalLinks';
import { Logo } from '@/components/ui/Logo';
import { ScreenBackground } from '@/components/ui/screen/ScreenBackground';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { spacing } from '@/theme/tokens';

import { AccountNotices, useHasAccountNotices } from './AccountNotices';
import { ChatExample } from './ChatExample';
import { SignInButtons } from './SignInButtons';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const hasNotices = useHasAccountNotices();
  const isSmallWindow = useIsSmallWindow();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <ScreenBackground area="coach">
      <ScrollView contentContainerStyle={styles.content}>
        <Logo size="lg" />
        <Column gap="sm">
          <Text variant={isSmallWindow ? 'title' : 'hero'} role="heading">
            {t('welcome.headline')}
          </Text>
          <Text variant={isSmallWindow ? 'body' : 'heading'} weight="regular" tone="textMuted">
            {t('welcome.tagline')}
          </Text>
        </Column>
        {hasNotices && <AccountNotices />}
        {!hasNotices && !isSmallWindow && <ChatExample />}
      </ScrollView>
      <ScreenFooter style={[styles.footer, { paddingBottom }]}>
        <SignInButtons />
        <Column gap="xs">
          <Text variant="caption" tone="textMuted" align="center">
            {t('welcome.acceptance')}
          </Text>
          <LegalLinks />
        </Column>
      </ScreenFooter>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, padding: spacing.lg },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
