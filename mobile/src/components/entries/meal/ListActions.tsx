import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { spacing } from '@/theme/tokens';

/** The last row of a `RowList`: text buttons whose labels align with the rows' edges. */
export function ListActions({ children }: { children: ReactNode }) {
  return (
    <Row justify="space-between" wrap style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm, paddingTop: spacing.xs },
});
