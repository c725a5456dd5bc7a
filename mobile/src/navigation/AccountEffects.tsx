import { usePrefetchBadges } from '@/components/badges/useBadges';
import { useActivities } from '@/components/entries/workout/useActivities';
import { useExercises } from '@/components/strength/useExercises';
import { usePrefetchBaselines } from '@/components/strength/usePerformances';

import { useDeviceRegistration } from './notifications/useDeviceRegistration';
import { useNotificationPlan } from './notifications/useNotificationPlan';
import { useNotificationResponses } from './notifications/useNotificationResponses';

/** Runs the background work of an account, for as long as its data is on this device. */
export function AccountEffects() {
  // Prefetched, so that the workout form works offline.
  useActivities();
  useExercises();
  usePrefetchBaselines();
  usePrefetchBadges();
  useDeviceRegistration();
  useNotificationPlan();
  useNotificationResponses();
  return null;
}
