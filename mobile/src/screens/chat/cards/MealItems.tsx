import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meal } from '@/api/types';
import { joinDetails } from '@/components/entries/useEntrySummary';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

/** Each item's portion and nutrition source. The card's title row has a lone item's name and kcal. */
export function MealItems({ items }: { items: Meal['items'] }) {
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormat();
  if (items.length === 0) return null;
  const isItemized = items.length > 1;
  return (
    <Column gap="xs" style={styles.list}>
      {items.map((item, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Text variant="caption" tone="textMuted" style={styles.description}>
            {isItemized && <Text variant="caption" weight="semibold">{`${item.name}  `}</Text>}
            {joinDetails([
              item.grams !== null && formatGrams(item.grams),
              t(`foods.sources.${item.nutritionSource}`),
            ])}
          </Text>
          {isItemized && (
            <Text variant="caption" tone="textMuted">
              {formatNumber(item.kcal)}
            </Text>
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
  description: { flex: 1 },
});
