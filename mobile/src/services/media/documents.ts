import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '@/api/errors';

import { trackSystemDialog } from '../systemDialog';

/** A temporary file that a form can upload. */
export interface DocumentFile extends Blob {
  readonly name: string;
}

export interface Documents {
  /** Returns a copy of the chosen file, or null. The system's picker needs no permission. */
  pickFile(): Promise<DocumentFile | null>;
  createFile(name: string, content: Uint8Array): DocumentFile;
  deleteFile(file: DocumentFile): void;
}

/** `File` leaves these unescaped in its URI, and Android's `URI.create` rejects all but the slash. */
const UNSAFE_NAME_CHARACTERS = /[/[\]|^]/g;

function locateTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, 'documents');
  directory.create({ idempotent: true });
  return new File(directory, name.replace(UNSAFE_NAME_CHARACTERS, '_'));
}

export const nativeDocuments: Documents = {
  async pickFile() {
    // No type filter: Android's providers report CSV and `.cluedata` files under many MIME types.
    const asset = (await trackSystemDialog(getDocumentAsync())).assets?.[0];
    if (!asset) return null;
    // The picker gives its copy a random name, and the preview quotes the uploaded one.
    const file = new File(asset.uri);
    await file.move(locateTemporaryFile(asset.name), { overwrite: true });
    return file;
  },

  createFile(name, content) {
    try {
      const file = locateTemporaryFile(name);
      file.create({ overwrite: true });
      file.write(content);
      return file;
    } catch {
      throw new AppError('storage_unavailable', `Writing ${content.length} bytes failed.`);
    }
  },

  deleteFile({ name }) {
    const file = locateTemporaryFile(name);
    if (file.exists) file.delete();
  },
};
