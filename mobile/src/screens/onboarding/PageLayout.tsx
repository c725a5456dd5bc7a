import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useSignOut } from '@/hooks/useSignOut';
import { useTheme } from '@/theme/theme';

import { useOnboardingFlow } from './onboardingFlow';

interface PageLayoutProps {
  title: string;
  message?: string;
  footer: ReactNode;
  /** Runs before the previous page is shown, to keep typed input. */
  onBack?(): Promise<unknown>;
  children: ReactNode;
}

export function PageLayout({ title, message, footer, onBack, children }: PageLayoutProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <StackScreen area="coach" header={<PageHeader onBack={onBack} />} footer={footer}>
      <ScreenIntroduction title={title} message={message} />
      {children}
    </StackScreen>
  );
}

function PageHeader({ onBack }: Pick<PageLayoutProps, 'onBack'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pageIndex, pageCount, showPreviousPage } = useOnboardingFlow();
  const signOut = useSignOut();

  async function goBack(): Promise<void> {
    await onBack?.();
    showPreviousPage();
  }

  return (
    <>
      {pageIndex === 0 ? (
        <IconButton icon="logout" label={t('settings.signOut.action')} onPress={signOut} />
      ) : (
        <BackButton onPress={goBack} />
      )}
      <Column grow>
        <ProgressBar
          initialProgress={pageIndex / pageCount}
          progress={(pageIndex + 1) / pageCount}
          color={colors.accent}
        />
      </Column>
      <Text variant="caption" tone="textMuted">
        {t('onboarding.pageCounter', { page: pageIndex + 1, pageCount })}
      </Text>
    </>
  );
}

function BackButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  useBackButton(onPress);
  return <IconButton icon="chevron-left" label={t('common.back')} onPress={onPress} />;
}
