import { useCallback } from 'react';

import type { LocalDate } from '@/domain/dates';
import { buildCheckFields, previewHistory, type CheckState } from '@/domain/promises/checks';
import type { DailyPromise } from '@/domain/promises/promises';
import type { PromiseHistory } from '@/domain/promises/streaks';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useCalendarDate } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

/** The returned function keeps its identity until a check or the date changes. */
export function useGetPromiseHistory(): (promise: DailyPromise) => PromiseHistory {
  const checks = useRecords('promiseChecks');
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const today = useCalendarDate();
  return useCallback(
    (promise) => previewHistory(promise, checks, { firstWeekday, today }),
    [checks, firstWeekday, today],
  );
}

/** The returned function resolves to true once the check is stored on the device. */
export function useSaveCheck() {
  const { clock } = useAccountSession();
  const { haptics, push } = useServices();
  const { saveRecord } = useWrites();
  const getHistory = useGetPromiseHistory();

  return async (promise: DailyPromise, date: LocalDate, state: CheckState): Promise<boolean> => {
    const now = clock.getTime();
    const fields = buildCheckFields(promise.id, getHistory(promise), { date, state, now });
    if (!(await saveRecord('promiseChecks', fields))) return false;
    if (state === 'done') haptics.playSuccess();
    if (state !== 'open') {
      void push.dismissNotifications(
        (data) => 'promiseId' in data && data.promiseId === promise.id,
      );
    }
    return true;
  };
}
