import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToForeground } from '@/services/appState';
import type { HealthAvailability } from '@/services/health/health';
import { useServices } from '@/services/services';

/** Undefined until known. Checked again on resume, because the user may have installed the app. */
export function useHealthAvailability(): HealthAvailability | undefined {
  const { health } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['transient', 'healthAvailability'],
    queryFn: () => health.getAvailability(),
    staleTime: 0,
  });
  useEffect(() => subscribeToForeground(() => void refetch()), [refetch]);
  return isError ? 'unavailable' : data;
}
