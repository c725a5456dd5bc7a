import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentFile } from '@/services/media/documents';

import { FakeDocuments } from '../fakes/documents';

/** Opens the browser's file chooser. */
export class BrowserDocuments extends FakeDocuments {
  override async pickFile(): Promise<DocumentFile | null> {
    return (await getDocumentAsync()).assets?.[0]?.file ?? null;
  }
}
