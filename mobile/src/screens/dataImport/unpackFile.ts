import JSZip from 'jszip';

import { AppError } from '@/api/errors';
import { MAX_IMPORT_BYTES, MAX_IMPORT_UNPACKED_BYTES } from '@/api/generated/constants';
import type { DocumentFile, Documents } from '@/services/media/documents';

const DOCUMENT_PATH = /(^|\/)haru\.json$/;
const PHOTO_PATH = /(^|\/)photos\/[0-9a-f-]{36}\.jpg$/;

export interface ArchivedPhoto {
  id: string;
  readContent(): Promise<Uint8Array>;
}

export interface UnpackedFile {
  name: string;
  /** Null for a later part of Haru's export, which has only photos. */
  recordsFile: DocumentFile | null;
  photos: ArchivedPhoto[];
}

/** Separates the photos of Haru's export from its records. Any other file is uploaded as it is. */
export async function unpackFile(documents: Documents, file: DocumentFile): Promise<UnpackedFile> {
  const archive = await openArchive(file);
  const [documentEntry] = archive?.file(DOCUMENT_PATH) ?? [];
  const photos = archive?.file(PHOTO_PATH).map(toArchivedPhoto) ?? [];
  if (!archive || (!documentEntry && photos.length === 0)) {
    return { name: file.name, recordsFile: file, photos };
  }
  documents.deleteFile(file);
  const recordsFile = documentEntry
    ? documents.createFile(file.name, await packSingleEntry(archive, documentEntry.name))
    : null;
  return { name: file.name, recordsFile, photos };
}

export function checkUploadSize(file: DocumentFile): void {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new AppError('import_too_large', `The file exceeds ${MAX_IMPORT_BYTES} bytes.`);
  }
}

/** Returns null for an archive that is encrypted or damaged: the server names the cause. */
async function openArchive(file: DocumentFile): Promise<JSZip | null> {
  if (!/\.zip$/i.test(file.name) || file.size > MAX_IMPORT_UNPACKED_BYTES) return null;
  return JSZip.loadAsync(new Uint8Array(await file.arrayBuffer())).catch(() => null);
}

function toArchivedPhoto(entry: JSZip.JSZipObject): ArchivedPhoto {
  const fileName = entry.name.slice(entry.name.lastIndexOf('/') + 1);
  return { id: fileName.replace('.jpg', ''), readContent: () => entry.async('uint8array') };
}

/** The entry stays compressed, so years of records fit the upload limit. */
function packSingleEntry(archive: JSZip, entryName: string): Promise<Uint8Array> {
  for (const { name } of archive.file(/./)) {
    if (name !== entryName) archive.remove(name);
  }
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
