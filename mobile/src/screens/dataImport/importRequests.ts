import { readData, type ApiClient } from '@/api/client';
import { isRejection } from '@/api/errors';
import { readStreamResult } from '@/api/serverEvents';
import type { Schemas } from '@/api/types';
import type { DocumentFile, Documents } from '@/services/media/documents';

import { checkUploadSize, type ArchivedPhoto } from './unpackFile';

export type ImportPreview = Schemas['ImportPreview'];
export type ImportFields = Omit<Schemas['ImportForm'], 'file'>;

export function countNewRecords({ counts }: ImportPreview): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

function buildUpload(file: DocumentFile, fields: ImportFields) {
  checkUploadSize(file);
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.append(name, value);
  form.append('file', file);
  return { body: { ...fields, file: file.name }, bodySerializer: () => form };
}

export async function requestPreview(
  api: ApiClient,
  file: DocumentFile,
  fields: ImportFields,
): Promise<ImportPreview> {
  return readData(api.POST('/imports/preview', buildUpload(file, fields)));
}

export async function requestImport(
  api: ApiClient,
  file: DocumentFile,
  fields: ImportFields,
  onProgress: (event: Schemas['ImportProgressEvent']) => void,
): Promise<Schemas['ImportResult']> {
  const body = await readData(
    api.POST('/imports', {
      ...buildUpload(file, fields),
      headers: { Accept: 'text/event-stream' },
      parseAs: 'stream',
    }),
  );
  return readStreamResult(body, onProgress);
}

/** Returns false if the server rejects the photo, as it does when no record refers to it. */
export async function uploadPhoto(
  api: ApiClient,
  documents: Documents,
  { id, readContent }: ArchivedPhoto,
): Promise<boolean> {
  const file = documents.createFile(`${id}.jpg`, await readContent());
  const form = new FormData();
  form.append('id', id);
  form.append('photo', file);
  try {
    const body = { id, photo: file.name };
    await readData(api.POST('/imports/photos', { body, bodySerializer: () => form }));
    return true;
  } catch (error) {
    if (isRejection(error)) return false;
    throw error;
  } finally {
    documents.deleteFile(file);
  }
}
