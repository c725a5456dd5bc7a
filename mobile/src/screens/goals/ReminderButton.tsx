import { useTranslation } from 'react-i18next';

import { openNewPromiseForm, openPromiseForm } from '@/components/promises/openPromiseForm';
import { Button } from '@/components/ui/Button';
import type { Goal } from '@/domain/goals/goals';
import { EVERY_WEEKDAY } from '@/domain/weekdays';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import type { Area } from '@/theme/palettes';

/** Opens the goal's reminder promise, or a new one if it has none. */
export function ReminderButton({ goal, area }: { goal: Goal; area: Area }) {
  const { t } = useTranslation();
  const { formatWallTime } = useFormat();
  const reminder = useRecords('promises').find((promise) => promise.goalId === goal.id);

  function openReminder(): void {
    if (reminder) openPromiseForm(reminder);
    else openNewPromiseForm({ title: goal.title, goalId: goal.id, repeatDays: EVERY_WEEKDAY });
  }

  return (
    <Button
      label={reminder?.active ? formatWallTime(reminder.time) : t('goals.remindMe')}
      icon={reminder?.active ? 'bell-ring-outline' : 'bell-plus-outline'}
      variant="text"
      tone={area}
      onPress={openReminder}
    />
  );
}
