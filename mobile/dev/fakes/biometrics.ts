import type { AuthenticationResult, Biometrics } from '@/services/biometrics';

export class FakeBiometrics implements Biometrics {
  /** The outcome of every prompt. */
  result: AuthenticationResult = 'authenticated';

  async authenticateUser(): Promise<AuthenticationResult> {
    return this.result;
  }
}
