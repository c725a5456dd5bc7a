import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const STORAGE_KEY = 'composerText';

/** Restores the draft's text from `storage`, and stores each change until the result is called. */
export function persistDraftText<Draft extends { text: string }>(
  store: StoreApi<Draft>,
  storage: KeyValueStorage,
  onError: (error: unknown) => void,
): () => void {
  storage.getItem(STORAGE_KEY).then((text) => {
    if (text) store.setState((draft) => (draft.text === '' ? { ...draft, text } : draft));
  }, onError);

  return store.subscribe(({ text }, previous) => {
    if (text === previous.text) return;
    const write = text ? storage.setItem(STORAGE_KEY, text) : storage.removeItem(STORAGE_KEY);
    write.catch(onError);
  });
}
