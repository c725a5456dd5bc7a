import { useMemo } from 'react';

import { listRecentItems } from '@/domain/entries/mealItems';
import { useRecords } from '@/hooks/useRecords';

import { useFoodChoices, type FoodChoice } from './useFoodChoices';

export const FOOD_TABS = ['recent', 'saved', 'recipes'] as const;
export type FoodTab = (typeof FOOD_TABS)[number];

/** Returns the lists of the picker's tabs, from the device's records. */
export function useOwnChoices(): Record<FoodTab, FoodChoice[]> {
  const { buildRecentChoice, buildSavedChoice } = useFoodChoices();
  const meals = useRecords('meals');
  const savedFoods = useRecords('savedFoods');
  const recentItems = useMemo(() => listRecentItems(meals), [meals]);
  const sortedFoods = useMemo(
    () => [...savedFoods].sort((first, second) => first.name.localeCompare(second.name)),
    [savedFoods],
  );
  const savedChoices = sortedFoods.map((food) => buildSavedChoice(food));
  return {
    recent: recentItems.map((item) => buildRecentChoice(item, savedFoods)),
    saved: savedChoices.filter(({ savedFood }) => savedFood?.kind !== 'recipe'),
    recipes: savedChoices.filter(({ savedFood }) => savedFood?.kind === 'recipe'),
  };
}
