import { useQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { toFailure, type Failure } from '@/api/errors';
import {
  getCycleOutlook,
  omitFertileWindow,
  type CycleOutlook,
  type CyclePrediction,
} from '@/domain/cycle/cycle';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useCalendarDate } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

/** True if the user has opted in, or has a cycle day and has not hidden the topic. */
export function useIsCycleTracked(): boolean {
  const hasOptedIn = useAccount((account) => account.profile?.cycleTracking ?? false);
  const isShown = useTracking().cycle;
  const hasCycleDay = useRecords('cycleDays').length > 0;
  return hasOptedIn || (isShown && hasCycleDay);
}

interface CyclePredictionState {
  /** The last one received, also while offline; null if there is none or predictions are paused. */
  prediction: CyclePrediction | null;
  /** Undefined until a response has been received once. */
  outlook: CycleOutlook | undefined;
  failure: Failure | null;
  retry(): void;
}

const selectWithoutFertileWindow = (prediction: CyclePrediction | null) =>
  prediction && omitFertileWindow(prediction);

/** Sends no request unless `isEnabled`. */
export function useCyclePrediction({ isEnabled = true } = {}): CyclePredictionState {
  const { api } = useAccountSession();
  const today = useCalendarDate();
  const isPaused = useAccount((account) => account.profile?.cyclePredictionsPaused ?? false);
  const isFertileWindowHidden = useAccount((account) => account.fertileWindowHidden);
  const { data, error, refetch } = useQuery({
    queryKey: ['user', 'cyclePrediction'],
    queryFn: (): Promise<CyclePrediction | null> => readData(api.GET('/cycle/prediction')),
    enabled: isEnabled,
    select: isFertileWindowHidden ? selectWithoutFertileWindow : undefined,
  });
  const request = { failure: error && toFailure(error), retry: () => void refetch() };

  if (isPaused) return { ...request, prediction: null, outlook: { kind: 'paused' } };
  if (data === undefined) return { ...request, prediction: null, outlook: undefined };
  return { ...request, prediction: data, outlook: getCycleOutlook(data, today) };
}
