import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';
import { ScrollView, StyleSheet } from 'react-native';

import { BiometricsSection } from './BiometricsSection';
import { ClockSection } from './ClockSection';
import { HealthSection } from './HealthSection';
import { LoginSection } from './LoginSection';
import { MediaPermissionSection } from './MediaPermissionSection';
import { NotificationSection } from './NotificationSection';
import type { PanelProps } from './PanelSection';
import { SignInCodeSection } from './SignInCodeSection';
import { StoreSection } from './StoreSection';

export function DevPanel(props: PanelProps) {
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Text variant="subtitle">Dev panel</Text>
      <SignInCodeSection {...props} />
      <LoginSection {...props} />
      <ClockSection {...props} />
      <StoreSection {...props} />
      <NotificationSection {...props} />
      <MediaPermissionSection {...props} />
      <BiometricsSection {...props} />
      <HealthSection {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.lg, padding: spacing.xxl } });
