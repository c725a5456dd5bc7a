import type { TokenStorage } from '@/services/auth/tokenStorage';
import type { KeyValueStorage } from '@/services/keyValueStorage';

export const PLAIN_TOKEN_KEY = 'haru.dev.token';
const SIGNED_OUT_TOKENS_KEY = 'haru.dev.signedOutTokens';

export function createPlainTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem(PLAIN_TOKEN_KEY),
    saveToken: (token) => storage.setItem(PLAIN_TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(PLAIN_TOKEN_KEY),
    getSignedOutTokens: async () =>
      JSON.parse((await storage.getItem(SIGNED_OUT_TOKENS_KEY)) ?? '[]'),
    saveSignedOutTokens: (tokens) =>
      tokens.length > 0
        ? storage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens))
        : storage.removeItem(SIGNED_OUT_TOKENS_KEY),
  };
}
