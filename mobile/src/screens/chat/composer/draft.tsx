import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useAccountSession } from '@/hooks/useAuth';
import type { Photos } from '@/services/media/photos';
import { useServices } from '@/services/services';

import { persistDraft } from './draftStorage';

/** The unsent message. It is a store, so that a keystroke re-renders only its subscribers. */
interface Draft {
  text: string;
  photoKey: string | undefined;
  /** Sets the draft's photo, and deletes the file of the previous one. */
  replacePhoto(photoKey: string | undefined): void;
}

function createDraftStore(photos: Photos): StoreApi<Draft> {
  return createStore<Draft>((set, get) => ({
    text: '',
    photoKey: undefined,
    replacePhoto(photoKey) {
      const previousKey = get().photoKey;
      if (previousKey) photos.deletePhoto(photos.getStoredPhotoUri(previousKey));
      set({ photoKey });
    },
  }));
}

const DraftContext = createContext<StoreApi<Draft> | null>(null);

export function DraftProvider({ children }: { children: ReactNode }) {
  const { crashReporter, photos } = useServices();
  const { storage } = useAccountSession();
  const [store] = useState(() => createDraftStore(photos));
  useEffect(
    () => persistDraft(store, storage, (error) => crashReporter.reportError(error)),
    [crashReporter, storage, store],
  );
  return <DraftContext value={store}>{children}</DraftContext>;
}

export function useDraftStore(): StoreApi<Draft> {
  const store = use(DraftContext);
  if (!store) throw new Error('useDraftStore requires a DraftProvider.');
  return store;
}
