import { useCallback, useEffect, useRef, useState } from 'react';

import { toFailure, type Failure } from '@/api/errors';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import type { DocumentFile } from '@/services/media/documents';
import { useServices } from '@/services/services';

import {
  countNewRecords,
  requestImport,
  requestPreview,
  uploadPhoto,
  type ImportFields,
  type ImportPreview,
} from './importRequests';
import { unpackFile, type UnpackedFile } from './unpackFile';

/** The fraction of the server's time that reading a file takes. Saving takes the rest. */
const READING_TIME_FRACTION = 0.7;

export interface ImportRequest extends UnpackedFile {
  fields: ImportFields;
}

export type ImportProgress =
  | { stage: 'records'; fraction: number }
  | { stage: 'photos'; fraction: number; photoNumber: number; photoCount: number };

export interface ImportOutcome {
  /** Null, as a preview is, for a file that has only photos. */
  result: ImportPreview | null;
  photoCount: number;
  rejectedPhotoCount: number;
}

export type ImportStep =
  | { name: 'start' }
  | { name: 'checking'; fileName: string }
  | { name: 'rejected'; failure: Failure; request?: ImportRequest }
  | { name: 'preview'; request: ImportRequest; preview: ImportPreview | null; failure?: Failure }
  | { name: 'importing'; fileName: string; progress: ImportProgress }
  | { name: 'done'; outcome: ImportOutcome };

/** An import that has started continues after the caller unmounts. */
export function useDataImport() {
  const { api, replica } = useAccountSession();
  const { documents } = useServices();
  const timezone = useAccount((account) => account.timezone);
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const temporaryFile = useTemporaryFile();

  async function chooseFile(): Promise<void> {
    try {
      temporaryFile.replaceFile(null);
      setStep({ name: 'start' });
      const file = await documents.pickFile();
      if (!file) return;
      setStep({ name: 'checking', fileName: file.name });
      const unpacked = await unpackFile(documents, file);
      temporaryFile.replaceFile(unpacked.recordsFile);
      await previewFile({ ...unpacked, fields: { timezone } });
    } catch (error) {
      setStep({ name: 'rejected', failure: toFailure(error) });
    }
  }

  async function previewFile(request: ImportRequest): Promise<void> {
    const { name: fileName, recordsFile, fields } = request;
    setStep({ name: 'checking', fileName });
    try {
      const preview = recordsFile && (await requestPreview(api, recordsFile, fields));
      setStep({ name: 'preview', request, preview });
    } catch (error) {
      setStep({ name: 'rejected', failure: toFailure(error), request });
    }
  }

  async function importFile(request: ImportRequest, preview: ImportPreview | null): Promise<void> {
    const showProgress = (progress: ImportProgress) =>
      setStep({ name: 'importing', fileName: request.name, progress });
    try {
      showProgress({ stage: 'records', fraction: 0 });
      const result = preview && (await importRecords(request, preview, showProgress));
      const photoCount = await importPhotos(request, showProgress);
      await replica.synchronize();
      const rejectedPhotoCount = request.photos.length - photoCount;
      setStep({ name: 'done', outcome: { result, photoCount, rejectedPhotoCount } });
      temporaryFile.replaceFile(null);
    } catch (error) {
      setStep({ name: 'preview', request, preview, failure: toFailure(error) });
    }
  }

  async function importRecords(
    { recordsFile, fields }: ImportRequest,
    preview: ImportPreview,
    showProgress: (progress: ImportProgress) => void,
  ): Promise<ImportPreview | null> {
    if (!recordsFile) return null;
    const totalCount = Math.max(1, countNewRecords(preview) + preview.existingCount);
    // The server must have this device's pending records, so that it does not add them again.
    await replica.synchronize();
    const result = await requestImport(api, recordsFile, fields, ({ readCount, savedCount }) => {
      const doneCount =
        READING_TIME_FRACTION * readCount + (1 - READING_TIME_FRACTION) * savedCount;
      showProgress({ stage: 'records', fraction: Math.min(1, doneCount / totalCount) });
    });
    // An attempt that lost its connection still commits, and leaves nothing for the retry to add.
    return result.id ? result : preview;
  }

  /** Returns the number of photos that the server accepted. */
  async function importPhotos(
    { photos }: ImportRequest,
    showProgress: (progress: ImportProgress) => void,
  ): Promise<number> {
    let acceptedCount = 0;
    for (const [index, photo] of photos.entries()) {
      const photoCount = photos.length;
      showProgress({
        stage: 'photos',
        fraction: index / photoCount,
        photoNumber: index + 1,
        photoCount,
      });
      if (await uploadPhoto(api, documents, photo)) acceptedCount += 1;
    }
    return acceptedCount;
  }

  return {
    step,
    chooseFile,
    previewFile,
    importFile,
    returnToStart: () => setStep({ name: 'start' }),
  };
}

/** The file holds health data, so it is deleted once it is replaced or the screen closes. */
function useTemporaryFile() {
  const { documents } = useServices();
  const currentFile = useRef<DocumentFile>(null);
  const replaceFile = useCallback(
    (file: DocumentFile | null) => {
      if (currentFile.current) documents.deleteFile(currentFile.current);
      currentFile.current = file;
    },
    [documents],
  );
  useEffect(() => () => replaceFile(null), [replaceFile]);
  return { replaceFile };
}
