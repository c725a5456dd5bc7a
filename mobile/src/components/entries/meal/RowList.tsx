import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { spacing } from '@/theme/tokens';

/** A card with a line between its children. */
export function RowList({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
