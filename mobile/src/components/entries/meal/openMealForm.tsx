import type { SavedFoodFields } from '@/domain/entries/savedFoods';
import { closeSheet, openSheet } from '@/stores/overlays';

import { MealForm } from './MealForm';
import { SavedFoodForm } from './SavedFoodForm';
import type { MealFormProps } from './useMealForm';

export function openMealForm(props: MealFormProps = {}): void {
  openSheet(<MealForm {...props} />, { isFullHeight: true });
}

export function openSavedFoodForm(food: SavedFoodFields): void {
  openSheet(<SavedFoodForm food={food} onClose={closeSheet} />, { isFullHeight: true });
}
