import { scopeStorage, type KeyValueStorage } from '@/services/keyValueStorage';

/** The stored format's version. A change to the format needs a migration from this prefix. */
const FORMAT_PREFIX = 'haru.v1.';

/** Returns the storage for values that persist across a sign-out. */
export function getDeviceStorage(storage: KeyValueStorage): KeyValueStorage {
  return scopeStorage(storage, `${FORMAT_PREFIX}device.`);
}

/** Returns the storage of every account. A key starts with the account's id and a dot. */
export function getAllAccountsStorage(storage: KeyValueStorage): KeyValueStorage {
  return scopeStorage(storage, `${FORMAT_PREFIX}account.`);
}

/** Returns one account's storage, which is cleared when that account signs out. */
export function getAccountStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  return scopeStorage(getAllAccountsStorage(storage), `${userId}.`);
}
