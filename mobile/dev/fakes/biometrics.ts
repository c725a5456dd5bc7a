import type { AuthenticationResult, Biometrics } from '@/services/auth/biometrics';

export class FakeBiometrics implements Biometrics {
  /** The outcome of every prompt. */
  behavior: AuthenticationResult = 'authenticated';

  async authenticateUser(): Promise<AuthenticationResult> {
    return this.behavior;
  }
}
