import { useTranslation } from 'react-i18next';

import { countPortions, type MealItem } from '@/domain/entries/mealItems';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

export function useItemText() {
  const { t } = useTranslation();
  const { formatGrams, formatInputNumber } = useFormat();
  return {
    /** A portion's label, such as "1 bowl", has no plural, so any other count reads "×2". */
    describeCount(item: MealItem): string | undefined {
      const count = countPortions(item);
      if (count === null) return undefined;
      return count === 1 ? item.portion?.label : `×${formatInputNumber(count)}`;
    },

    describeWeightAndSource: ({ grams, nutritionSource }: MealItem) =>
      joinDetails([grams !== null && formatGrams(grams), t(`foods.sources.${nutritionSource}`)]),
  };
}
