import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { createUploadJpeg, nativePhotos, type Photos } from '@/services/media/photos';

import { FakePermission } from './permission';

/** Needs no file system: a stored photo's key is its own data URI. */
export function createFakePhotos() {
  return {
    cameraPermission: new FakePermission(),
    pickFromLibrary: nativePhotos.pickFromLibrary,
    async storePhoto(uri) {
      const image = await ImageManipulator.manipulate(await createUploadJpeg(uri)).renderAsync();
      const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, base64: true });
      return `data:image/jpeg;base64,${base64}`;
    },
    getStoredPhotoUri: (key) => key,
    readPhoto: async (uri): Promise<Blob | null> => (await fetch(uri)).blob(),
    deletePhoto(_uri) {},
  } satisfies Photos;
}
