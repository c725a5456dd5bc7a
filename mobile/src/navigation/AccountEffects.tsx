import { useEffect } from 'react';

import { buildBadgesQuery } from '@/components/badges/useBadges';
import { useActivities } from '@/components/entries/workout/useActivities';
import { useExercises } from '@/components/strength/useExercises';
import { buildBaselinesQuery } from '@/components/strength/usePerformances';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';

import { useDeviceRegistration } from './notifications/useDeviceRegistration';
import { useNotificationPlan } from './notifications/useNotificationPlan';
import { useNotificationResponses } from './notifications/useNotificationResponses';

/** Runs the background work of an account, for as long as its data is on this device. */
export function AccountEffects() {
  // Prefetched, so that the workout form works offline.
  useActivities();
  useExercises();
  useDailyPrefetch();
  useDeviceRegistration();
  useNotificationPlan();
  useNotificationResponses();
  return null;
}

/**
 * Fills the cache at launch and on each new day, for offline use and the Profile tab's dot. Unlike
 * a subscription, it causes no request after a write.
 */
function useDailyPrefetch(): void {
  const { api, queryClient } = useAccountSession();
  const today = useToday();
  useEffect(() => {
    void queryClient.prefetchQuery(buildBaselinesQuery(api));
    void queryClient.prefetchQuery(buildBadgesQuery(api));
  }, [api, queryClient, today]);
}
