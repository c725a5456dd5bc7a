import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { DRAFT_PHOTO_KEY } from '@/stores/draftPhoto';

const STORAGE_KEYS = { text: 'composerText', photoKey: DRAFT_PHOTO_KEY };
const FIELD_NAMES = ['text', 'photoKey'] as const;

/** Restores the draft from `storage`, and stores each change until the result is called. */
export function persistDraft<Draft extends { text: string; photoKey: string | undefined }>(
  store: StoreApi<Draft>,
  storage: KeyValueStorage,
  onError: (error: unknown) => void,
): () => void {
  for (const name of FIELD_NAMES) {
    storage.getItem(STORAGE_KEYS[name]).then((value) => {
      if (value) store.setState((draft) => (draft[name] ? draft : { ...draft, [name]: value }));
    }, onError);
  }

  return store.subscribe((draft, previous) => {
    for (const name of FIELD_NAMES.filter((field) => draft[field] !== previous[field])) {
      const key = STORAGE_KEYS[name];
      const value = draft[name];
      (value ? storage.setItem(key, value) : storage.removeItem(key)).catch(onError);
    }
  });
}
