import type { LocalDate } from '@/domain/dates';
import type { Entry, EntryCollection } from '@/domain/entries/entries';
import { openSheet } from '@/stores/overlays';

import { MealForm } from './meal/MealForm';
import { WaterForm } from './WaterForm';
import { WeightForm } from './WeightForm';
import { WorkoutForm } from './workout/WorkoutForm';

const FORMS = { meals: MealForm, workouts: WorkoutForm, water: WaterForm, weights: WeightForm };

/** `date` defaults to today. */
export function openNewEntryForm(collection: EntryCollection, date?: LocalDate): void {
  const Form = FORMS[collection];
  openSheet(<Form date={date} />, { isFullHeight: collection === 'meals' });
}

export function openEntryForm({ collection, record }: Entry): void {
  switch (collection) {
    case 'meals':
      return openSheet(<MealForm record={record} />, { isFullHeight: true });
    case 'workouts':
      return openSheet(<WorkoutForm record={record} />);
    case 'water':
      return openSheet(<WaterForm record={record} />);
    case 'weights':
      return openSheet(<WeightForm record={record} />);
  }
}
