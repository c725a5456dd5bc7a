import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { LocalDate } from '@/domain/dates';
import { hasHabits } from '@/domain/promises/habitDays';

import type { HabitDays } from './useHabitDays';

interface WeekSwitchProps {
  habits: HabitDays;
  isLastWeekShown: boolean;
  onSelect(date: LocalDate): void;
}

/** Selects last week's latest day with a habit, or returns from there to today. */
export function WeekSwitch({ habits, isLastWeekShown, onSelect }: WeekSwitchProps) {
  const { t } = useTranslation();
  const { today, lastWeek } = habits;
  const targetDay = isLastWeekShown ? today : lastWeek.findLast(hasHabits);
  if (!targetDay) return null;
  return (
    <Chip
      label={t(isLastWeekShown ? 'habits.thisWeek' : 'habits.lastWeek')}
      icon={isLastWeekShown ? 'chevron-right' : 'chevron-left'}
      area="goal"
      onPress={() => onSelect(targetDay.date)}
    />
  );
}
