import type { LocalDate } from '@/domain/dates';
import { buildCheckFields, type DailyPromise } from '@/domain/promises/promises';
import { useAccountSession } from '@/hooks/useAuth';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

/** Both functions resolve to true once the check is stored on the device. */
export function usePromiseChecks() {
  const { clock } = useAccountSession();
  const { haptics, push } = useServices();
  const { saveRecord } = useWrites();
  const checks = useRecords('promiseChecks');

  function saveCheck(promise: DailyPromise, date: LocalDate, doneAt: string | null) {
    return saveRecord('promiseChecks', buildCheckFields(promise, checks, { date, doneAt }));
  }

  return {
    checks,
    uncheckPromise: (promise: DailyPromise, date: LocalDate) => saveCheck(promise, date, null),

    async completePromise(promise: DailyPromise, date: LocalDate): Promise<boolean> {
      if (!(await saveCheck(promise, date, clock.getTime().toISOString()))) return false;
      haptics.playSuccess();
      void push.dismissNotifications(
        (data) => 'promiseId' in data && data.promiseId === promise.id,
      );
      return true;
    },
  };
}
