import { useShallow } from 'zustand/react/shallow';

import { getTracking, type Tracking } from '@/domain/profile/tracking';

import { useAccount } from './useAccount';

/** Returns the same object until a switch changes. */
export function useTracking(): Tracking {
  return useAccount(useShallow(getTracking));
}
