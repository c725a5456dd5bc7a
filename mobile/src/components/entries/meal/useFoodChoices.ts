import { useTranslation } from 'react-i18next';

import {
  convertFoodToItem,
  getItemKey,
  type Food,
  type MealItem,
} from '@/domain/entries/mealItems';
import {
  findEatenAmount,
  findServing,
  getSavedFoodId,
  listSavedFoodItems,
  type SavedAmount,
  type SavedFoodFields,
} from '@/domain/entries/savedFoods';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

import { useItemText } from './useItemText';

/** A row of the food picker, and the items that it adds. */
export interface FoodChoice {
  key: string;
  name: string;
  amountText: string;
  items: MealItem[];
  portions: Food['portions'];
  savedFood?: SavedFoodFields;
  isFromCatalog?: boolean;
}

export function useFoodChoices() {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const { describeAmount } = useItemText();

  function describeSavedAmount(food: SavedFoodFields, items: MealItem[]): string {
    const [item] = items;
    if (food.kind === 'meal' || !item) return t('foods.foodCount', { count: items.length });
    if (food.servingCount && item.quantity?.unit === 'serving') {
      const amount = formatInputNumber(item.quantity.amount, 2);
      return t('savedFoods.partOfServings', { amount, count: food.servingCount });
    }
    return joinDetails([food.brand, describeAmount(item)]);
  }

  function buildSavedChoice(food: SavedFoodFields, eaten?: SavedAmount): FoodChoice {
    const items = listSavedFoodItems(food, t('savedFoods.oneServing'), eaten);
    const serving = food.kind !== 'meal' && findServing(food, t('savedFoods.oneServing'));
    return {
      key: getSavedFoodId(food),
      name: food.name,
      amountText: describeSavedAmount(food, items),
      items,
      portions: serving ? [serving] : [],
      savedFood: food,
    };
  }

  function buildItemChoice(item: MealItem): FoodChoice {
    const amountText = describeAmount(item);
    return { key: getItemKey(item), name: item.name, amountText, items: [item], portions: [] };
  }

  return {
    buildSavedChoice,

    /** Returns the row of `items`, which are in the meal. */
    buildSelectedChoice(
      { key, savedFood }: Pick<FoodChoice, 'key' | 'savedFood'>,
      items: MealItem[],
    ): FoodChoice {
      const name = savedFood?.name ?? items[0]?.name ?? '';
      const amountText = savedFood
        ? describeSavedAmount(savedFood, items)
        : items.map(describeAmount).join(' + ');
      return { key, name, amountText, items, portions: [], savedFood };
    },

    buildCatalogChoice: (food: Food): FoodChoice => ({
      ...buildItemChoice(convertFoodToItem(food)),
      portions: food.portions,
      isFromCatalog: true,
    }),

    /** An item of a saved food keeps its amount, and takes that food's current values. */
    buildRecentChoice(item: MealItem, savedFoods: SavedFoodFields[]): FoodChoice {
      const food = savedFoods.find((candidate) => getSavedFoodId(candidate) === item.foodId);
      return food ? buildSavedChoice(food, findEatenAmount(food, item)) : buildItemChoice(item);
    },
  };
}
