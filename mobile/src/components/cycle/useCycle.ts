import { useQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { toFailure, type Failure } from '@/api/errors';
import { getCycleOutlook, type CycleOutlook, type CyclePrediction } from '@/domain/cycle/cycle';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useCalendarDate } from '@/hooks/useClock';

export function useIsCycleTracked(): boolean {
  return useAccount((account) => account.profile?.cycleTracking ?? false);
}

interface CyclePredictionState {
  /** The last one received, also while offline; null if there is none or predictions are paused. */
  prediction: CyclePrediction | null;
  /** Undefined until a response has been received once. */
  outlook: CycleOutlook | undefined;
  failure: Failure | null;
  retry(): void;
}

export function useCyclePrediction(): CyclePredictionState {
  const { api } = useAccountSession();
  const today = useCalendarDate();
  const isPaused = useAccount((account) => account.profile?.cyclePredictionsPaused ?? false);
  const { data, error, refetch } = useQuery({
    queryKey: ['user', 'cyclePrediction'],
    queryFn: () => readData(api.GET('/cycle/prediction')),
  });
  const request = { failure: error && toFailure(error), retry: () => void refetch() };

  if (isPaused) return { ...request, prediction: null, outlook: { kind: 'paused' } };
  if (data === undefined) return { ...request, prediction: null, outlook: undefined };
  return { ...request, prediction: data, outlook: getCycleOutlook(data, today) };
}
