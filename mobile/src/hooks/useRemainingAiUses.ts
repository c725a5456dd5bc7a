import { useAccount } from './useAccount';
import { useCalendarDate } from './useClock';

/** The allowance resets at local midnight, even before the next sync says so. */
export function useRemainingAiUses(): number {
  const today = useCalendarDate();
  return useAccount(({ aiUsage }) => (aiUsage.date < today ? aiUsage.limit : aiUsage.remaining));
}
