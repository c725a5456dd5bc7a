import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { FakeFileSharing } from '@dev/fakes/fileSharing';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, NOW, TODAY } from '@test/builders';

import { exportAccount, PHOTOS_PER_ARCHIVE } from './exportAccount';

const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xd9];

function buildPhotoRows(photoCount: number) {
  return Array.from({ length: photoCount }, () => ({ id: randomUUID() }));
}

async function runExport(
  tables: Schemas['AccountExport']['tables'],
  signal = new AbortController().signal,
) {
  const server = new InMemoryApi(buildAccount());
  server.setRoute('GET /account/export', () => ({ exportedAt: NOW, tables }));
  server.setRoute('GET /photos/{id}', () => new Response(new Uint8Array(JPEG_BYTES)));
  const fileSharing = new FakeFileSharing();
  const onProgress = jest.fn();

  await exportAccount({
    api: createApiClient(server),
    fileSharing,
    today: TODAY,
    signal,
    onProgress,
  });

  return { sharedFiles: fileSharing.sharedFiles, onProgress };
}

async function readArchive(file: { content: Uint8Array } | undefined) {
  const zip = await JSZip.loadAsync(file?.content ?? []);
  const entries = zip
    .file(/./)
    .map(async (entry) => [entry.name, await entry.async('nodebuffer')] as const);
  return Object.fromEntries(await Promise.all(entries));
}

// JSZip schedules its work with `setImmediate`.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));

test('the archive has the JSON file and one CSV file per non-empty table', async () => {
  const { sharedFiles } = await runExport({ mealEntries: [{ kcal: 320 }], waterEntries: [] });

  const files = await readArchive(sharedFiles[0]);

  expect(Object.keys(files)).toEqual(['haru.json', 'csv/mealEntries.csv']);
});

test('a long run of emoji is intact in the JSON file', async () => {
  const tables = { messages: [{ text: '😀a'.repeat(30_000) }] };
  const { sharedFiles } = await runExport(tables);

  const files = await readArchive(sharedFiles[0]);

  expect(JSON.parse(String(files['haru.json'])).tables).toEqual(tables);
});

test('a photo is stored under its id', async () => {
  const id = randomUUID();
  const { sharedFiles } = await runExport({ photos: [{ id }] });

  const files = await readArchive(sharedFiles[0]);

  expect(files[`photos/${id}.jpg`]).toEqual(Buffer.from(JPEG_BYTES));
});

test('photos beyond the limit go into a second archive', async () => {
  const id = randomUUID();
  const { sharedFiles } = await runExport({
    photos: [...buildPhotoRows(PHOTOS_PER_ARCHIVE), { id }],
  });

  const files = await readArchive(sharedFiles[1]);

  expect(Object.keys(files)).toEqual([`photos/${id}.jpg`]);
});

test('progress counts the photos', async () => {
  const { onProgress } = await runExport({ photos: buildPhotoRows(2) });

  expect(onProgress.mock.calls.flat()).toEqual([
    { step: 'photos', number: 1, photoCount: 2 },
    { step: 'photos', number: 2, photoCount: 2 },
    { step: 'archive' },
  ]);
});

test('an aborted export shares nothing', async () => {
  const abortController = new AbortController();
  abortController.abort();

  const { sharedFiles } = await runExport({}, abortController.signal);

  expect(sharedFiles).toEqual([]);
});
