import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { AppError } from '@/api/errors';

import { trackSystemDialog } from '../systemDialog';

export interface ZipFile {
  name: string;
  content: Uint8Array;
}

export interface FileSharing {
  /** Opens the share sheet, and resolves when it closes. */
  shareZipFile(file: ZipFile): Promise<void>;
  /** Separate from sharing, because on Android the receiving app reads the file later. */
  deleteSharedFiles(): void;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function writeSharedFile({ name, content }: ZipFile): File {
  try {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.create({ overwrite: true });
    file.write(content);
    return file;
  } catch {
    throw new AppError('storage_unavailable', `Writing ${content.length} bytes to ${name} failed.`);
  }
}

export const nativeFileSharing: FileSharing = {
  async shareZipFile(zipFile) {
    const { uri } = writeSharedFile(zipFile);
    await trackSystemDialog(
      shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    );
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
