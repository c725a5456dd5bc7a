import { z } from 'zod';

import { readJson } from '@/services/keyValueStorage';
import type { Services } from '@/services/services';
import { getAccountStorage, getAllAccountsStorage } from '@/sync/storageKeys';

import { deleteDraftPhoto } from './draftPhoto';

/** Matches `<user id>.writes.<n>` and `<user id>.outbox.<n>`. */
const QUEUE_KEY_PATTERN = /^[^.]+\.(writes|outbox)\./;

const queuedPhotoSchema = z.object({ payload: z.object({ photoKey: z.string() }) });

/**
 * Removes all but the queues of every account other than `currentUserId`, and returns the number
 * of queued items. They wait for their own account's next sign-in.
 */
export async function clearPreviousAccounts(
  services: Services,
  currentUserId: string | null,
): Promise<number> {
  const storage = getAllAccountsStorage(services.storage);
  const keys = await listPreviousAccountKeys(services, currentUserId);
  const copyKeys = keys.filter((key) => !QUEUE_KEY_PATTERN.test(key));
  const userIds = [...new Set(keys.map(getUserId))];
  // A file that cannot be deleted must not keep the copy on the device.
  await Promise.allSettled(
    userIds.map((id) => deleteDraftPhoto(services.photos, getAccountStorage(services.storage, id))),
  );
  await Promise.all(copyKeys.map((key) => storage.removeItem(key)));
  return keys.length - copyKeys.length;
}

/** Removes the queues, with their photos, of every account other than `currentUserId`. */
export async function discardPreviousQueues(
  services: Services,
  currentUserId: string | null,
): Promise<void> {
  const { photos } = services;
  const storage = getAllAccountsStorage(services.storage);
  for (const key of await listPreviousAccountKeys(services, currentUserId)) {
    const item = await readJson<z.infer<typeof queuedPhotoSchema>>(storage, key, queuedPhotoSchema);
    await storage.removeItem(key);
    if (item) photos.deletePhoto(photos.getStoredPhotoUri(item.payload.photoKey));
  }
}

async function listPreviousAccountKeys(
  services: Services,
  currentUserId: string | null,
): Promise<string[]> {
  const keys = await getAllAccountsStorage(services.storage).getAllKeys();
  return keys.filter((key) => getUserId(key) !== currentUserId);
}

function getUserId(key: string): string {
  return key.slice(0, key.indexOf('.'));
}
