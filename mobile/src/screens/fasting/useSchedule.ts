import { useTranslation } from 'react-i18next';

import { getFastGoalTime, type FastPlan } from '@/domain/fasting/fasting';
import { resolveWallTime, type WallTime } from '@/domain/wallTime';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

/** `startTime` is the daily start, or null if the user has set none. */
export function useSchedule() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const today = useToday();
  return {
    startTime: useAccount((account) => account.profile?.fastingStartTime ?? null),

    /** Computed in UTC, so that a DST change today does not alter the daily window. */
    formatWindow(plan: FastPlan, startTime: WallTime): string {
      const startAt = resolveWallTime(today, startTime, 'UTC').toISOString();
      return t('fasting.schedule.window', {
        start: formatTime(startAt, 'UTC'),
        end: formatTime(getFastGoalTime({ plan, startAt }), 'UTC'),
      });
    },
  };
}
