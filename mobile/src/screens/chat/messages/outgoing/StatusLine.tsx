import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/theme';

interface StatusLineProps {
  tone: Tone;
  message: string;
  /** The message's buttons. */
  children: ReactNode;
}

export function StatusLine({ tone, message, children }: StatusLineProps) {
  return (
    <Column>
      <Text variant="caption" tone={tone} align="right" role="status">
        {message}
      </Text>
      <Row justify="flex-end" wrap>
        {children}
      </Row>
    </Column>
  );
}
