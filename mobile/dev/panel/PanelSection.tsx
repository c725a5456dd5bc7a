import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import type { DevServices } from '../createDevServices';

export interface PanelProps {
  services: DevServices;
  /** Mounts the app anew, as a cold start does. */
  restartApp(): void;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Row wrap>
      <Text variant="label" tone="textMuted" style={styles.title}>
        {title}
      </Text>
      <Row wrap style={styles.controls}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { width: 170, paddingVertical: spacing.md },
  controls: { flexGrow: 1, flexShrink: 1, flexBasis: 280, columnGap: spacing.xs },
});
