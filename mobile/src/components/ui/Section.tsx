import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

/** A card of rows, under an optional heading. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.card}>{children}</Card>
    </Column>
  );
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text variant="label" tone="textMuted" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginLeft: spacing.xs },
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
});
