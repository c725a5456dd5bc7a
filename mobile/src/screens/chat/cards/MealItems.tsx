import { StyleSheet } from 'react-native';

import { useItemText } from '@/components/entries/meal/useItemText';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { MealItem } from '@/domain/entries/mealItems';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

/** Each item's name, portion, nutrition source and kcal. */
export function MealItems({ items }: { items: MealItem[] }) {
  const { formatNumber } = useFormat();
  const { describeCount, describeWeightAndSource } = useItemText();
  return (
    <Column gap="xs" style={styles.list}>
      {items.map((item, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Text variant="caption" tone="textMuted" style={styles.description}>
            <Text variant="caption" weight="semibold">{`${item.name}  `}</Text>
            {joinDetails([describeCount(item), describeWeightAndSource(item)])}
          </Text>
          <Text variant="caption" weight="medium">
            {formatNumber(item.kcal)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
  description: { flex: 1 },
});
