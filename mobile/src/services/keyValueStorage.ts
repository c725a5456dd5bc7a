import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const deviceStorage: KeyValueStorage = AsyncStorage;

/** Returns the part of `storage` whose keys start with `prefix`, with the prefix stripped. */
export function scopeStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
  };
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/**
 * Returns the JSON value at `key`, or null if it is missing, unreadable or fails `schema`. The
 * schema needs only the fields that distinguish a `Value` from other JSON.
 */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType,
): Promise<Value | null> {
  try {
    const value: unknown = JSON.parse((await storage.getItem(key)) ?? 'null');
    return schema.safeParse(value).success ? (value as Value) : null;
  } catch {
    return null;
  }
}
