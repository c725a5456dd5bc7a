import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import type { Permission } from '../permission';
import { trackSystemDialog } from '../systemDialog';

export interface Photos {
  cameraPermission: Permission;
  /** Returns the chosen photo's URI, or null. The system's picker needs no permission. */
  pickFromLibrary(): Promise<string | null>;
  /** Stores a downscaled photo in persistent storage until its upload, and returns its key. */
  storePhoto(uri: string): Promise<string>;
  /** Persist the key and not this URI, which changes when iOS updates the app. */
  getStoredPhotoUri(key: string): string;
  /** Returns null if the photo no longer exists. */
  readPhoto(uri: string): Promise<Blob | null>;
  deletePhoto(uri: string): void;
}

const MAX_EDGE_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a temporary JPEG copy that is small enough to upload. */
export async function createUploadJpeg(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(original)
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  original.release();
  return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

/** Not the cache directory, which the system may purge while a photo is queued. */
function getOutboxDirectory(): Directory {
  return new Directory(Paths.document, 'outbox');
}

export const nativePhotos: Photos = {
  cameraPermission: {
    getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestAccess: async () =>
      (await trackSystemDialog(Camera.requestCameraPermissionsAsync())).status,
  },

  async pickFromLibrary() {
    const result = await trackSystemDialog(launchImageLibraryAsync({ mediaTypes: 'images' }));
    return result.assets?.[0]?.uri ?? null;
  },

  async storePhoto(uri) {
    const directory = getOutboxDirectory();
    directory.create({ idempotent: true });
    excludeFromBackup(directory.uri);
    const jpeg = new File(await createUploadJpeg(uri));
    await jpeg.move(directory);
    nativePhotos.deletePhoto(uri);
    return jpeg.name;
  },

  getStoredPhotoUri: (key) => new File(getOutboxDirectory(), key).uri,

  // expo/fetch uploads a `File`, and throws on React Native's usual `{ uri }` form part.
  async readPhoto(uri) {
    const file = new File(uri);
    return file.exists ? file : null;
  },

  deletePhoto(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
