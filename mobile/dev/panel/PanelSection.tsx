import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ReactNode } from 'react';

import type { DevServices } from '../createDevServices';

export interface PanelProps {
  services: DevServices;
  /** Mounts the app anew, as a cold start does. */
  restartApp(): void;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label" tone="textMuted">
        {title}
      </Text>
      <Row gap="xs" wrap>
        {children}
      </Row>
    </Column>
  );
}
