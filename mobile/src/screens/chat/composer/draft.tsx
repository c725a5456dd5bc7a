import { createContext, use, useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** The unsent message. It is a store, so that a keystroke re-renders only its subscribers. */
export interface Draft {
  text: string;
}

const DraftContext = createContext<StoreApi<Draft> | null>(null);

export function DraftProvider({ children }: { children: ReactNode }) {
  const [store] = useState(() => createStore<Draft>(() => ({ text: '' })));
  return <DraftContext value={store}>{children}</DraftContext>;
}

export function useDraftStore(): StoreApi<Draft> {
  const store = use(DraftContext);
  if (!store) throw new Error('useDraftStore requires a DraftProvider.');
  return store;
}
