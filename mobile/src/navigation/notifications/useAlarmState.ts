import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { AlarmState } from '@/domain/notifications/alarms';
import { useAccount } from '@/hooks/useAccount';
import { useHasFeature } from '@/hooks/useFeature';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/stores';

/** Returns a function that reads the current state. Its identity changes with the records. */
export function useAlarmState(): () => AlarmState {
  const { clock, device } = useServices();
  const areAlarmsEnabled = useStore(useStores().preferences, (state) => state.areAlarmsEnabled);
  const promises = useRecords('promises');
  const checks = useRecords('promiseChecks');
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const hasMissionFeature = useHasFeature('mission_alarms');
  return useCallback(
    () => ({
      now: clock.getTime(),
      timezone: device.getSettings().timezone,
      promises: areAlarmsEnabled ? promises : [],
      checks,
      firstWeekday,
      hasMissionFeature,
    }),
    [areAlarmsEnabled, checks, clock, device, firstWeekday, hasMissionFeature, promises],
  );
}
