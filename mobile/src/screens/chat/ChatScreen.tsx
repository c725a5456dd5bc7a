import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SyncNotice } from '@/components/sync/SyncNotice';
import { ScreenBackground } from '@/components/ui/screen/ScreenBackground';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useTheme, withOpacity } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Composer } from './composer/Composer';
import { DraftProvider } from './composer/draft';
import { ChatHeader } from './header/ChatHeader';
import { LimitNotice } from './LimitNotice';
import { MessageList } from './messages/MessageList';
import { NextStepChips } from './NextStepChips';

export function ChatScreen() {
  const { clearance } = useTabBarLayout();
  const { background } = useTheme().colors;
  return (
    // The keyboard covers the tab bar, so the space that is kept free for it is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-clearance}
      style={styles.fill}
    >
      <ScreenBackground area="coach">
        <ChatHeader />
        <SyncNotice />
        <DraftProvider>
          <MessageList />
          <LinearGradient colors={[withOpacity(background, 0), background]} style={styles.fade} />
          <ScreenFooter
            keyboardOverlap={clearance}
            style={[styles.footer, { paddingBottom: clearance + spacing.sm }]}
          >
            <LimitNotice />
            <NextStepChips />
            <Composer />
          </ScreenFooter>
        </DraftProvider>
      </ScreenBackground>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fade: { height: spacing.md, marginTop: -spacing.md, pointerEvents: 'none' },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
