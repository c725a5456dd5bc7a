import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme/tokens';

import { BestBadge } from './BestBadge';

interface SetsRowProps {
  title: string;
  detail: ReactNode;
  hasNewBest?: boolean;
  accessory?: ReactNode;
}

/** A name or a date above a summary of sets. */
export function SetsRow({ title, detail, hasNewBest, accessory }: SetsRowProps) {
  return (
    <Row gap="sm" style={styles.row}>
      <Column grow>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" tone="textMuted">
          {detail}
        </Text>
      </Column>
      {hasNewBest && <BestBadge />}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
