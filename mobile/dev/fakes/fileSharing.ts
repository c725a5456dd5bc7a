import type { FileSharing, ZipFile } from '@/services/media/fileSharing';

export class FakeFileSharing implements FileSharing {
  sharedFiles: ZipFile[] = [];

  async shareZipFile(file: ZipFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  deleteSharedFiles(): void {
    this.sharedFiles = [];
  }
}
