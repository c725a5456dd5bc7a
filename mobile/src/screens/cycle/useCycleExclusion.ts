import { listPeriodDays, type Cycle } from '@/domain/cycle/cycle';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';

/** Reads the exclusion from the device's days, so that a change shows before it has synced. */
export function useCycleExclusion(cycle: Cycle) {
  const { saveRecord } = useWrites();
  const periodDays = listPeriodDays(useRecords('cycleDays'), cycle);
  const flaggedDays = periodDays.filter((day) => day.isCycleExcluded);
  return {
    isExcluded: flaggedDays.length > 0,
    async setExcluded(isCycleExcluded: boolean): Promise<void> {
      const firstDays = periodDays.filter((day) => day.date === cycle.start);
      for (const day of isCycleExcluded ? firstDays : flaggedDays) {
        await saveRecord('cycleDays', { ...day, isCycleExcluded });
      }
    },
  };
}
