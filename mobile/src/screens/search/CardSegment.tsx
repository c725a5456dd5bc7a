import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { spacing } from '@/theme/tokens';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card. The rows are separate list items, so that a long card is virtualized. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <Card
      style={[isFirst ? styles.top : styles.openTop, isLast ? styles.bottom : styles.openBottom]}
    >
      <DividedList hasLeadingDivider={!isFirst} rowStyle={styles.row}>
        {children}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: spacing.xs },
  bottom: { paddingBottom: spacing.xs, marginBottom: spacing.sm },
  openTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  row: { paddingVertical: spacing.xxs },
});
