import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows, between an optional heading and an optional footnote. */
export function Section({ title, footnote, children }: SectionProps) {
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.card}>{children}</Card>
      {footnote !== undefined && (
        <Text variant="caption" tone="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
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
  footnote: { marginHorizontal: spacing.xs },
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
});
