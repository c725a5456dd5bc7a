import { useQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import type { Activity } from '@/domain/entries/activities';
import { useAccountSession } from '@/hooks/useAuth';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;
const NO_ACTIVITIES: Activity[] = [];

/** Returns the activity table, which is empty until it has been fetched once. */
export function useActivities(): Activity[] {
  const { api } = useAccountSession();
  const query = useQuery({
    queryKey: ['catalog', 'activities'],
    queryFn: () => readData(api.GET('/activities')),
    staleTime: ONE_DAY_MS,
  });
  return query.data ?? NO_ACTIVITIES;
}
