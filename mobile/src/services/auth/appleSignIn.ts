import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api/types';

export type AppleCredential = Pick<
  Schemas['AppleCredential'],
  'identityToken' | 'authorizationCode' | 'nonce'
>;

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Shows Apple's sheet. Returns null if the user cancels it. */
  requestCredential(): Promise<AppleCredential | null>;
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const nativeAppleSignIn: AppleSignIn = {
  isAvailable: isAvailableAsync,
  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (identityToken && authorizationCode) return { identityToken, authorizationCode, nonce };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
    throw new Error("Apple's credential lacks identityToken or authorizationCode.");
  },
};
