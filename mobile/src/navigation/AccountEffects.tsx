import { useActivities } from '@/components/entries/workout/useActivities';

import { useDeviceRegistration } from './notifications/useDeviceRegistration';
import { useNotificationPlan } from './notifications/useNotificationPlan';
import { useNotificationResponses } from './notifications/useNotificationResponses';

/** Runs the background work of an account, for as long as its data is on this device. */
export function AccountEffects() {
  // Prefetched, so that the workout form has the table offline.
  useActivities();
  useDeviceRegistration();
  useNotificationPlan();
  useNotificationResponses();
  return null;
}
