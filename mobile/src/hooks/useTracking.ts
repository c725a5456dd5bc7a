import { useShallow } from 'zustand/react/shallow';

import { redactText } from '@/domain/profile/redactText';
import { getTracking, type Tracking } from '@/domain/profile/tracking';

import { useAccount } from './useAccount';

/** Returns the same object until a switch changes. */
export function useTracking(): Tracking {
  return useAccount(useShallow(getTracking));
}

/** Returns a function that removes metrics from text written before they were hidden. */
export function useRedactText(): (text: string) => string {
  const tracking = useTracking();
  return (text) => redactText(text, tracking);
}
