import { openSheet } from '@/stores/overlays';

import { MealForm } from './MealForm';
import type { MealFormProps } from './useMealForm';

export function openMealForm(props: MealFormProps = {}): void {
  openSheet(<MealForm {...props} />, { isFullHeight: true });
}
