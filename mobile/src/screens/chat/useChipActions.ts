import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/types';
import { openNewEntryForm } from '@/components/entries/openEntryForm';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { useAddGlass } from '@/components/entries/useNewEntry';
import { openEndFastForm } from '@/components/fasting/openFastForm';
import { useActiveFast } from '@/components/fasting/useFasting';
import { GOAL_APPEARANCES } from '@/components/goals/goalAppearances';
import { useHasOpenGoals } from '@/components/goals/useOpenWeek';
import { openPromiseForm } from '@/components/promises/openPromiseForm';
import type { IconName } from '@/components/ui/Icon';
import { useTracking } from '@/hooks/useTracking';
import type { Area } from '@/theme/palettes';

interface ChipAction {
  icon: IconName;
  area: Area;
  isRepeatable?: boolean;
  onPress(): void;
}

export function useChipActions(): Partial<Record<Schemas['ChipAction'], ChipAction | false>> {
  const navigation = useNavigation();
  const hasOpenGoals = useHasOpenGoals();
  const addGlass = useAddGlass();
  const activeFast = useActiveFast();
  const tracking = useTracking();
  const { fasts, meals, water, weights, workouts } = RECORD_APPEARANCES;
  return {
    add_glass: tracking.water && {
      ...water,
      icon: 'water-plus-outline',
      isRepeatable: true,
      onPress: addGlass,
    },
    end_fast: activeFast && { ...fasts, onPress: () => openEndFastForm(activeFast) },
    open_goals: { ...GOAL_APPEARANCES.manual, onPress: () => navigation.navigate('Goals') },
    open_promises: {
      ...RECORD_APPEARANCES.promises,
      onPress: () => navigation.navigate('Promises'),
    },
    open_meal_form: tracking.meals && { ...meals, onPress: () => openNewEntryForm('meals') },
    open_workout_form: tracking.workouts && {
      ...workouts,
      onPress: () => openNewEntryForm('workouts'),
    },
    open_promise_form: { ...RECORD_APPEARANCES.promises, onPress: () => openPromiseForm() },
    open_weight_form: tracking.weight && { ...weights, onPress: () => openNewEntryForm('weights') },
    pick_next_goals: hasOpenGoals
      ? undefined
      : { ...GOAL_APPEARANCES.manual, onPress: () => navigation.navigate('PickGoals') },
  };
}
