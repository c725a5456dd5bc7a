import { AppError } from '@/api/errors';
import type { CrashReporter } from '@/services/crashReporter';

/** Reports `error` unless it is an `AppError`, which is an expected failure such as being offline. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof AppError)) crashReporter.reportError(error);
}
