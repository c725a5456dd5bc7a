import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Collection, RecordOf } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { createTestServices } from '@test/createTestServices';

import { buildChatResponse } from '../chatStream';

const FIXTURE_DIRECTORY = join(__dirname, '../../../contract/releases/first');

interface QueuedRequest {
  method: string;
  path: string;
  json?: object;
  form?: Record<string, string>;
}

function readFixture(fileName: string) {
  return JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

const storedValues: Record<string, string> = readFixture('device-storage.json');
const serverState = readFixture('accounts.json')['mina@example.com'];

/** What the first release's app sent for this storage when it came back online. */
export const QUEUED_REQUESTS: QueuedRequest[] = readFixture('queued-requests.json');

/** Returns the account's JSON values whose keys start with `prefix`, by the rest of the key. */
export function readReleasedValues(prefix: string) {
  const keyPrefix = `haru.v1.account.${serverState.account.id}.${prefix}`;
  return Object.fromEntries(
    Object.entries(storedValues)
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([key, value]) => [key.slice(keyPrefix.length), JSON.parse(value)]),
  );
}

/** Returns a signed-in device with the released storage, and its API, which is unreachable. */
export async function createReleasedDevice() {
  const api = new InMemoryApi(buildAccount(serverState.account));
  for (const [collection, records] of Object.entries<RecordOf<Collection>[]>(serverState.records)) {
    for (const record of records) api.storeRecord(collection as Collection, record);
  }
  api.setRoute('POST /chat', () => buildChatResponse(api));
  api.isReachable = false;

  const services = createTestServices(api);
  for (const [key, value] of Object.entries(storedValues)) services.storage.values.set(key, value);
  await services.tokenStorage.saveToken(serverState.token);
  jest.spyOn(services.photos, 'readPhoto').mockResolvedValue(new Blob(['JPEG']));
  // A failing health app imports nothing, so every write comes from the released queue.
  services.health.behavior = 'fail';
  return { api, services };
}
