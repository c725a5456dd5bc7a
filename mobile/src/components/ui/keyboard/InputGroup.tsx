import { createContext, use, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

interface InputGroupState {
  /** In mounting order. */
  inputs: TextInput[];
  focusedInput: TextInput | null;
  /** The last focused input, if it is numeric. Kept after a blur, so that Next stays enabled. */
  numericInput: TextInput | null;
}

const InputGroupContext = createContext<StoreApi<InputGroupState> | null>(null);

/** Tracks the text inputs of one sheet or screen. */
export function InputGroup({ children }: { children: ReactNode }) {
  const [store] = useState(() =>
    createStore<InputGroupState>(() => ({ inputs: [], focusedInput: null, numericInput: null })),
  );
  return <InputGroupContext value={store}>{children}</InputGroupContext>;
}

export function useInputGroup(): StoreApi<InputGroupState> {
  const store = use(InputGroupContext);
  if (!store) throw new Error('A text input requires a sheet or a KeyboardAwareScreen ancestor.');
  return store;
}
