import type { FileSharing } from '@/services/media/fileSharing';

const objectUrls: string[] = [];

/** Downloads the file, in place of the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareZipFile({ name, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([new Uint8Array(content)], { type: 'application/zip' }),
    );
    link.download = name;
    objectUrls.push(link.href);
    link.click();
  },

  deleteSharedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
