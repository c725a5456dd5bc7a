import type { DocumentFile, Documents } from '@/services/media/documents';

/** Keeps its files in memory. */
export class FakeDocuments implements Documents {
  /** What the user picks. Null cancels the picker. */
  pickedFile: DocumentFile | null = null;

  async pickFile(): Promise<DocumentFile | null> {
    return this.pickedFile;
  }

  createFile(name: string, content: Uint8Array): DocumentFile {
    return new File([new Uint8Array(content)], name);
  }

  deleteFile(): void {}
}
