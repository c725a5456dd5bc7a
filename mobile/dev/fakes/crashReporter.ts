import type { CrashReporter } from '@/services/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly reportedErrors: unknown[] = [];
  userId: string | null = null;

  setUserId(userId: string | null): void {
    this.userId = userId;
  }

  reportError(error: unknown): void {
    this.reportedErrors.push(error);
  }
}
