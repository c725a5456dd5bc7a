import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';

import { nativeAppleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'random',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

test("passes the nonce's hash to Apple and returns the nonce itself", async () => {
  const tokens = { identityToken: 'token', authorizationCode: 'code' };
  jest.mocked(signInAsync).mockResolvedValue(tokens as AppleAuthenticationCredential);

  const credential = await nativeAppleSignIn.requestCredential();

  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'SHA-256(random)' }));
  expect(credential).toEqual({ ...tokens, nonce: 'random' });
});

test('returns null when the user cancels', async () => {
  const cancellation = Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' });
  jest.mocked(signInAsync).mockRejectedValue(cancellation);

  expect(await nativeAppleSignIn.requestCredential()).toBeNull();
});
