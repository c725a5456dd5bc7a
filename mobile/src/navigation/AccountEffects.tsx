import { useActivities } from '@/hooks/useActivities';

/** Runs the background work of an account, for as long as its data is on this device. */
export function AccountEffects() {
  // Fetched ahead of need, so that the workout form has the table offline.
  useActivities();
  return null;
}
