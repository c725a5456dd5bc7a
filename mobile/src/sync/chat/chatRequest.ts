import { readData, type ApiClient } from '@/api/client';
import { AppError } from '@/api/errors';
import { readStreamResult } from '@/api/serverEvents';
import type { Schemas } from '@/api/types';
import type { Photos } from '@/services/media/photos';

export interface OutgoingMessage extends Required<Omit<Schemas['ChatForm'], 'photo'>> {
  /** From `Photos.storePhoto`. The outbox deletes the file once it is sent or discarded. */
  photoKey?: string;
}

export type ProgressEvent = Exclude<Schemas['ChatEvent'], { type: 'result' | 'error' }>;

/** Sends `message`, and returns the committed result after passing on the events before it. */
export async function postMessage(
  { api, photos }: { api: ApiClient; photos: Photos },
  { photoKey, ...fields }: OutgoingMessage,
  onProgress: (event: ProgressEvent) => void,
): Promise<Schemas['ChatResult']> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (photoKey) {
    const photo = await photos.readPhoto(photos.getStoredPhotoUri(photoKey));
    if (!photo) throw new AppError('photo_invalid', 'The file of the queued photo is missing.');
    form.append('photo', photo);
  }
  const body = await readData(
    api.POST('/chat', {
      body: fields,
      bodySerializer: () => form,
      headers: { Accept: 'text/event-stream' },
      parseAs: 'stream',
    }),
  );
  return readStreamResult(body, onProgress);
}
