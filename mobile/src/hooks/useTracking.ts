import { useShallow } from 'zustand/react/shallow';

import { removeCalorieSentences } from '@/domain/profile/calorieText';
import { getTracking, type Tracking } from '@/domain/profile/tracking';

import { useAccount } from './useAccount';

/** Returns the same object until a switch changes. */
export function useTracking(): Tracking {
  return useAccount(useShallow(getTracking));
}

/** Returns a function that removes calorie figures from text written before they were hidden. */
export function useRedactText(): (text: string) => string {
  const { calories } = useTracking();
  return (text) => (calories ? text : removeCalorieSentences(text));
}
