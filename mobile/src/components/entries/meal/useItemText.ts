import { useTranslation } from 'react-i18next';

import { countPortions, findMeasuredAmount } from '@/domain/entries/itemQuantities';
import type { MealItem } from '@/domain/entries/mealItems';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

const MEASURE_KEYS = {
  oz: 'units.oz',
  lb: 'units.lb',
  ml: 'units.ml',
  fl_oz: 'units.flOz',
} as const;

export function useItemText() {
  const { t } = useTranslation();
  const { formatGrams, formatInputNumber } = useFormat();

  /** Returns the weight or volume in the unit that it was entered in. */
  function describeWeight(item: MealItem): string | false {
    const measured = findMeasuredAmount(item);
    if (!measured || measured.measure === 'g')
      return item.grams !== null && formatGrams(item.grams);
    const value = formatInputNumber(measured.amount, 2);
    return t('units.quantity', { value, unit: t(MEASURE_KEYS[measured.measure]) });
  }

  return {
    /** A portion's label, such as "1 bowl", has no plural, so any other count reads "×2". */
    describeCount(item: MealItem): string | undefined {
      const count = countPortions(item);
      if (count === null) return undefined;
      return count === 1 ? item.portion?.label : `×${formatInputNumber(count, 2)}`;
    },

    describeWeightAndSource: (item: MealItem) =>
      joinDetails([describeWeight(item), t(`foods.sources.${item.nutritionSource}`)]),
  };
}
