import { useTranslation } from 'react-i18next';

import { countPortions, findMeasuredAmount, getUnitName } from '@/domain/entries/itemQuantities';
import type { MealItem } from '@/domain/entries/mealItems';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

export const MEASURE_KEYS = {
  g: 'units.g',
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

  /** Returns "1 bowl" or "2 × bowl", or false for an item that is not counted. */
  function describeCountedPortion(item: MealItem): string | false {
    const count = countPortions(item);
    const isServing = item.quantity?.unit === 'serving';
    const label = item.portion?.label ?? (isServing ? t('savedFoods.oneServing') : undefined);
    if (count === null || count === 1) return count === 1 && (label ?? false);
    return `${formatInputNumber(count, 2)} × ${getUnitName(label ?? t('foods.portion'))}`;
  }

  return {
    describeCountedPortion,
    describeWeight,

    /** Returns the count, else the weight, or an empty text for an item with neither. */
    describeShortAmount: (item: MealItem) =>
      describeCountedPortion(item) || describeWeight(item) || '',

    describeAmount: (item: MealItem) =>
      joinDetails([describeCountedPortion(item), describeWeight(item)]) || t('foods.portion'),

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
