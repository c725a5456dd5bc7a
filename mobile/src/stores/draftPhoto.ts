import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Photos } from '@/services/media/photos';

/** In an account's storage: the key of the photo that is attached to the unsent message. */
export const DRAFT_PHOTO_KEY = 'composerPhotoKey';

export async function deleteDraftPhoto(
  photos: Photos,
  accountStorage: KeyValueStorage,
): Promise<void> {
  const photoKey = await accountStorage.getItem(DRAFT_PHOTO_KEY);
  if (photoKey) photos.deletePhoto(photos.getStoredPhotoUri(photoKey));
}
