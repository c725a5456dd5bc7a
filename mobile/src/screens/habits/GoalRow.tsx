import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GoalDaysSheet } from '@/components/goals/GoalDaysSheet';
import { useGoalText } from '@/components/goals/useGoalText';
import { useToggleCheckIn } from '@/components/goals/useGoalWrites';
import { HabitCheckbox } from '@/components/promises/HabitCheckbox';
import { HabitRow } from '@/components/promises/HabitRow';
import { StreakPill } from '@/components/promises/StreakPill';
import { useSaveCheck } from '@/components/promises/usePromiseChecks';
import { usePromiseSummary } from '@/components/promises/usePromiseSummary';
import type { GoalDay } from '@/domain/goals/goals';
import type { GoalHabit } from '@/domain/promises/habitDays';
import { isLive } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { openSheet } from '@/stores/overlays';

export function GoalRow({ goal, dayNumber, isMet, streak, reminder }: GoalHabit) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeValue } = useGoalText();
  const { describeTime } = usePromiseSummary();
  const toggleCheckIn = useToggleCheckIn();
  const saveCheck = useSaveCheck();
  const day = 'days' in goal ? goal.days[dayNumber - 1] : undefined;

  /** A day that the entries have met is overridden in a sheet, which explains the override. */
  async function toggleDay(goalDay: GoalDay): Promise<void> {
    if (isMet && goalDay.isTargetReached) return openSheet(<GoalDaysSheet goalId={goal.id} />);
    const isSaved = await toggleCheckIn(goal, goalDay);
    if (isSaved && reminder && isLive(reminder.promise)) {
      await saveCheck(reminder.promise, goalDay.date, isMet ? 'open' : 'done');
    }
  }

  const details = [
    t('habits.goalDay', { day: dayNumber }),
    day?.value ? describeValue({ ...goal, target: day.target }, day.value) : undefined,
    reminder?.promise.alarm && describeTime(reminder.promise),
  ];
  return (
    <HabitRow
      title={goal.title}
      subtitle={joinDetails(details)}
      checkbox={
        <HabitCheckbox
          label={goal.title}
          isChecked={isMet}
          disabled={!day}
          onPress={() => day && toggleDay(day)}
        />
      }
      accessory={<StreakPill count={streak} />}
      onPress={() => navigation.navigate('Goals')}
    />
  );
}
