import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

/** A card with a line between its children. */
export function RowList({ children }: { children: ReactNode }) {
  const borderColor = useTheme().colors.border;
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && [styles.divided, { borderColor }]}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  divided: { borderTopWidth: sizes.border },
});
