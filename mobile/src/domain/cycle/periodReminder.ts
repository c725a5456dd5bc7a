import { shiftDate, type LocalDate } from '../dates';
import type { CycleDay, CyclePrediction } from './cycle';

export const PERIOD_REMINDER_TIME = '09:00';
const LEAD_DAY_COUNT = 2;
/** Flow within this many days of a period's start begins no new period by itself. */
const EARLY_FLOW_DAY_COUNT = 14;

/**
 * Returns the date two days before the period is due. There is none if `prediction` is stale by
 * then, or if `days` has a newer period, as it can before the server has received it.
 */
export function findPeriodReminderDate(
  prediction: CyclePrediction,
  days: readonly CycleDay[],
): LocalDate | undefined {
  const { lastStart, dueDate, validUntil, phases } = prediction;
  const periodEnd = phases.find(({ phase }) => phase === 'menstrual')?.end ?? lastStart;
  const earlyFlowEnd = shiftDate(lastStart, EARLY_FLOW_DAY_COUNT);
  const hasNewerPeriod = days.some(
    ({ date, flow }) => flow !== 'spotting' && date > periodEnd && date > earlyFlowEnd,
  );
  const reminderDate = shiftDate(dueDate, -LEAD_DAY_COUNT);
  return hasNewerPeriod || reminderDate > validUntil ? undefined : reminderDate;
}
