import { ScrollView, StyleSheet } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import { AppleSignInSection } from './AppleSignInSection';
import { BarcodeSection } from './BarcodeSection';
import { BiometricsSection } from './BiometricsSection';
import { ClockSection } from './ClockSection';
import { HealthSection } from './HealthSection';
import { LoginSection } from './LoginSection';
import { MediaPermissionSection } from './MediaPermissionSection';
import { NotificationSection } from './NotificationSection';
import type { PanelProps } from './PanelSection';
import { QuickActionSection } from './QuickActionSection';
import { SignInCodeSection } from './SignInCodeSection';
import { StoreSection } from './StoreSection';

export function DevPanel(props: PanelProps) {
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Column gap="xs">
        <Text variant="title">Dev panel</Text>
        <Text tone="textMuted">
          Choose “Pro Max with history” to see an account in use, or “New user” to start from
          onboarding. A release contains neither this panel nor its fakes.
        </Text>
      </Column>
      <Section>
        <LoginSection {...props} />
        <SignInCodeSection {...props} />
        <ClockSection {...props} />
      </Section>
      <Section>
        <StoreSection {...props} />
        <AppleSignInSection {...props} />
        <NotificationSection {...props} />
        <MediaPermissionSection {...props} />
        <BarcodeSection {...props} />
        <QuickActionSection {...props} />
        <BiometricsSection {...props} />
        <HealthSection {...props} />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.lg, padding: spacing.xxl } });
