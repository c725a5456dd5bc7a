import { createContext, use, type ReactElement } from 'react';

import type { Food } from '@/domain/entries/mealItems';
import type { SavedFoodFields } from '@/domain/entries/savedFoods';

import type { LabelValues } from './useLabelForm';

/** Sheets replace each other, so whatever opens from the Meal form is a step inside it. */
export interface FoodActions {
  showStep(step: ReactElement): void;
  closeStep(): void;
  /** Saving the label adds its food to the meal. */
  showLabelForm(initialValues?: LabelValues): void;
  /** These two close the step and open the amount of the added food. */
  addSavedFood(food: SavedFoodFields): void;
  addFood(food: Food): void;
}

export const FoodActionsContext = createContext<FoodActions | null>(null);

export function useFoodActions(): FoodActions {
  const actions = use(FoodActionsContext);
  if (!actions) throw new Error('useFoodActions must be called inside FoodComposer.');
  return actions;
}
