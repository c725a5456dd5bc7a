import { screen } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { COLLECTIONS, mapCollections } from '@/domain/collections';
import { buildErrorResponse } from '@dev/fakes/inMemoryApi';
import { NOW, TODAY } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

const PREVIEW: Schemas['ImportPreview'] = {
  source: 'cronometer',
  counts: { meals: 2 },
  existingCount: 0,
  firstDate: TODAY,
  lastDate: TODAY,
  samples: mapCollections(COLLECTIONS, () => []),
  skippedCounts: {},
  skippedRows: [],
};
const IMPORT_ID = '11111111-1111-4111-8111-111111111111';
const PAST_IMPORT = { ...PREVIEW, id: IMPORT_ID, createdAt: NOW, recordCount: 2 };

function buildResultStream(result: Schemas['ImportResult']): Response {
  return new Response(`data: ${JSON.stringify({ type: 'result', result })}\n\n`);
}

async function openDataImport(previewChanges: Partial<Schemas['ImportPreview']> = {}) {
  const { api, services } = await renderApp();
  api.setRoute('GET /imports', () => [PAST_IMPORT]);
  api.setRoute('POST /imports/preview', () => ({ ...PREVIEW, ...previewChanges }));
  api.setRoute('POST /imports', () => buildResultStream({ ...PREVIEW, id: IMPORT_ID }));
  services.documents.pickedFile = new File(['Day'], 'servings.csv');
  await pressControl(/Profile$/, 'tab');
  await pressControl(/Bring your history/);
  return { api, services };
}

test('a user without full history is told that older days are kept', async () => {
  await openDataImport({ firstDate: '2020-01-01' });

  await pressControl('Choose a file');

  expect(screen.getByText('Your older days are kept')).toBeOnTheScreen();
});

test('a file without new records cannot be imported', async () => {
  await openDataImport({ counts: {}, existingCount: 2 });

  await pressControl('Choose a file');

  expect(screen.getByText('2 records stay as they are')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).not.toBeOnTheScreen();
});

test('a skip reason lists its rows', async () => {
  await openDataImport({
    skippedCounts: { invalid_date: 2 },
    skippedRows: [3, 8].map((line) => ({ file: 'servings.csv', line, reason: 'invalid_date' })),
  });
  await pressControl('Choose a file');

  await pressControl(/The date can't be read/);

  expect(screen.getByText('Rows 3, 8')).toBeOnTheScreen();
});

test('an encrypted file gets a message that names the cause', async () => {
  const { api } = await openDataImport();
  api.setRoute('POST /imports/preview', () => buildErrorResponse(415, 'import_encrypted'));

  await pressControl('Choose a file');

  expect(screen.getByText(/The file has a password/)).toBeOnTheScreen();
});

test('an oversized file is rejected without an upload', async () => {
  const { api, services } = await openDataImport();
  services.documents.pickedFile = new File([new Uint8Array(MAX_IMPORT_BYTES + 1)], 'large.csv');

  await pressControl('Choose a file');

  expect(screen.getByText(/The file is too large/)).toBeOnTheScreen();
  expect(api.requests.filter(({ url }) => url.endsWith('/imports/preview'))).toEqual([]);
});

test('an import that failed offline succeeds on a retry', async () => {
  const { api } = await openDataImport();
  await pressControl('Choose a file');
  api.isReachable = false;
  await pressControl('Import 2 records');
  api.isReachable = true;

  await pressControl('Try again');

  expect(await screen.findByText('Your history is here')).toBeOnTheScreen();
});

test('a retry reports success if the interrupted attempt has committed', async () => {
  const { api } = await openDataImport();
  await pressControl('Choose a file');
  api.setRoute('POST /imports', () => new Response(''));
  await pressControl('Import 2 records');
  const emptyResult = { ...PREVIEW, id: null, counts: {}, existingCount: 2 };
  api.setRoute('POST /imports', () => buildResultStream(emptyResult));

  await pressControl('Try again');

  expect(await screen.findByText('Your history is here')).toBeOnTheScreen();
});

test('the result leads to Stats', async () => {
  await openDataImport();
  await pressControl('Choose a file');
  await pressControl('Import 2 records');

  await pressControl('See it in Stats');

  expect(screen.getByRole('tab', { name: /Stats$/ })).toBeSelected();
});

test('Stats opens on the month of the last imported record', async () => {
  const { api } = await openDataImport();
  const result = { ...PREVIEW, id: IMPORT_ID, firstDate: '2026-11-01', lastDate: '2026-12-20' };
  api.setRoute('POST /imports', () => buildResultStream(result));
  await pressControl('Choose a file');
  await pressControl('Import 2 records');

  await pressControl('See it in Stats');

  expect(screen.getByText('Dec 2026')).toBeOnTheScreen();
});

test('the result of an undo names the edited records that stay', async () => {
  const { api } = await openDataImport();
  api.setRoute('DELETE /imports/{id}', () => ({ removedCount: 1, keptCount: 1 }));

  await pressControl('Undo');
  await pressControl('Undo import');

  expect(await screen.findByText('Import undone. 1 record you edited stays.')).toBeOnTheScreen();
});
