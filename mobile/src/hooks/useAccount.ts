import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/api/types';

import { useAccountSession, useAuth } from './useAuth';

export function useAccount<Selection>(selector: (account: Account) => Selection): Selection {
  return useStore(useAccountSession().replica.store, (state) => selector(state.account));
}

const subscribeToNothing = () => () => undefined;

/** For components that also render before sign-in, when it returns undefined. */
export function useOptionalAccount<Selection>(
  selector: (account: Account) => Selection,
): Selection | undefined {
  const store = useAuth((state) => state.session?.replica.store);
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store && selector(store.getState().account),
  );
}
