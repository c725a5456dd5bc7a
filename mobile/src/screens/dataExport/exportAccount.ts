import JSZip from 'jszip';

import { readData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { LocalDate } from '@/domain/dates';
import type { FileSharing } from '@/services/media/fileSharing';

import { buildCsv } from './csv';
import { listExerciseSetRows } from './exerciseSetRows';
import { listSavedFoodItemRows, listSavedFoodRows } from './savedFoodRows';

/** JSZip holds a whole archive in memory, so further photos go into further archives. */
export const PHOTOS_PER_ARCHIVE = 300;

export type ExportProgress =
  | { step: 'records' }
  | { step: 'photos'; number: number; photoCount: number }
  | { step: 'archive' };

interface ExportOptions {
  api: ApiClient;
  fileSharing: FileSharing;
  today: LocalDate;
  /** Once it is aborted, nothing more is downloaded or shared. */
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

/** Downloads the account's data, and opens the share sheet for each archive. */
export async function exportAccount(options: ExportOptions): Promise<void> {
  const { api, fileSharing, signal, onProgress } = options;
  fileSharing.deleteSharedFiles();
  const data = await readData(api.GET('/account/export'));
  const photoIds = (data.tables.photos ?? []).map((photo) => String(photo.id));
  const archiveCount = Math.max(1, Math.ceil(photoIds.length / PHOTOS_PER_ARCHIVE));

  for (let archiveIndex = 0; archiveIndex < archiveCount && !signal.aborted; archiveIndex++) {
    const zip = new JSZip();
    if (archiveIndex === 0) addRecords(zip, data);
    await addPhotos(zip, photoIds, archiveIndex * PHOTOS_PER_ARCHIVE, options);
    if (archiveIndex === archiveCount - 1) onProgress({ step: 'archive' });
    const content = await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
    const suffix = archiveCount > 1 ? `-${archiveIndex + 1}-of-${archiveCount}` : '';
    const name = `haru-${options.today}${suffix}.zip`;
    if (!signal.aborted) await fileSharing.shareZipFile({ name, content });
  }
}

function addRecords(zip: JSZip, data: Schemas['AccountExport']): void {
  // JSZip encodes a string in chunks, which corrupts an emoji that spans two of them.
  const encoder = new TextEncoder();
  zip.file('haru.json', encoder.encode(JSON.stringify(data)));
  const { workoutEntries = [], savedFoods = [] } = data.tables;
  const csvTables = {
    ...data.tables,
    exerciseSets: listExerciseSetRows(workoutEntries),
    savedFoods: listSavedFoodRows(savedFoods),
    savedFoodItems: listSavedFoodItemRows(savedFoods),
  };
  for (const [tableName, rows] of Object.entries(csvTables)) {
    if (rows.length > 0) zip.file(`csv/${tableName}.csv`, encoder.encode(buildCsv(rows)));
  }
}

/** Adds up to `PHOTOS_PER_ARCHIVE` of `photoIds`, starting at `startIndex`. */
async function addPhotos(
  zip: JSZip,
  photoIds: string[],
  startIndex: number,
  { api, signal, onProgress }: ExportOptions,
): Promise<void> {
  const archivePhotoIds = photoIds.slice(startIndex, startIndex + PHOTOS_PER_ARCHIVE);
  for (const [offset, id] of archivePhotoIds.entries()) {
    if (signal.aborted) return;
    onProgress({ step: 'photos', number: startIndex + offset + 1, photoCount: photoIds.length });
    const request = api.GET('/photos/{id}', { params: { path: { id } }, parseAs: 'arrayBuffer' });
    zip.file(`photos/${id}.jpg`, new Uint8Array(await readData(request)), { compression: 'STORE' });
  }
}
