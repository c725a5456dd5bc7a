import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { nativeDocuments } from './documents';

jest.mock('expo-document-picker');

/** The picker copies the chosen file to the cache, under a random name. */
function mockPickedFile(name: string) {
  const copy = new File(Paths.cache, 'random-name.csv');
  copy.write('Date,Weight');
  const assets = [{ name, uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

test('a cancelled picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocuments.pickFile()).toBeNull();
});

test.each(['My export (2).csv', '체중 100%.csv'])('the file keeps the name %s', async (name) => {
  mockPickedFile(name);

  expect((await nativeDocuments.pickFile())?.name).toBe(name);
});

test('characters that java.net.URI rejects are replaced', async () => {
  mockPickedFile('export[1]|^.csv');

  expect((await nativeDocuments.pickFile())?.name).toBe('export_1___.csv');
});

test('a picked file can be deleted', async () => {
  mockPickedFile('export[1].csv');
  const file = (await nativeDocuments.pickFile()) as File;

  nativeDocuments.deleteFile(file);

  expect(file.exists).toBe(false);
});
