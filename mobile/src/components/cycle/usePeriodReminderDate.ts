import { findPeriodReminderDate } from '@/domain/cycle/periodReminder';
import type { LocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useRecords } from '@/hooks/useRecords';

import { useCyclePrediction, useIsCycleTracked } from './useCycle';

/** Undefined if the reminder or cycle tracking is off, or if there is no current estimate. */
export function usePeriodReminderDate(): LocalDate | undefined {
  const isReminderOn = useAccount((account) => account.periodReminder);
  const isEnabled = useIsCycleTracked() && isReminderOn;
  const { prediction } = useCyclePrediction({ isEnabled });
  const days = useRecords('cycleDays');
  return isEnabled && prediction ? findPeriodReminderDate(prediction, days) : undefined;
}
