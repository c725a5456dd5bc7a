import type { TokenStorage } from '@/services/auth/tokenStorage';
import type { KeyValueStorage } from '@/services/keyValueStorage';

export const PLAIN_TOKEN_KEY = 'haru.dev.token';

export function createPlainTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem(PLAIN_TOKEN_KEY),
    saveToken: (token) => storage.setItem(PLAIN_TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(PLAIN_TOKEN_KEY),
  };
}
