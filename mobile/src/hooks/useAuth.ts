import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AccountSession } from '@/stores/accountSession';
import type { AuthState } from '@/stores/authStore';
import { useStores } from '@/stores/stores';

export function useAuth<Selection>(selector: (state: AuthState) => Selection): Selection {
  return useStore(useStores().auth, selector);
}

export const AccountSessionContext = createContext<AccountSession | null>(null);

export function useAccountSession(): AccountSession {
  const session = use(AccountSessionContext);
  if (!session) throw new Error('useAccountSession was called without a signed-in account.');
  return session;
}
