import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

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
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  return isError ? 'unavailable' : data;
}
