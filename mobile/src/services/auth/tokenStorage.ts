import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** The tokens of sessions that were signed out here, and that the server has yet to revoke. */
  getSignedOutTokens(): Promise<string[]>;
  saveSignedOutTokens(tokens: string[]): Promise<void>;
}

const TOKEN_KEY = 'haru.session-token';
const SIGNED_OUT_TOKENS_KEY = 'haru.signed-out-tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  getSignedOutTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY, OPTIONS)) ?? '[]'),
  saveSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
};
