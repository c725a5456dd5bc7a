import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** `unavailable` means that the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

export interface Biometrics {
  /** Prompts for a face or fingerprint, with the device's passcode as the fallback. Never throws. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

export const nativeBiometrics: Biometrics = {
  async authenticateUser(promptMessage) {
    try {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
      const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
      return success ? 'authenticated' : 'rejected';
    } catch {
      return 'rejected';
    }
  },
};
