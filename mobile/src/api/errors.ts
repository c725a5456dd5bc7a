import type { Schemas } from './types';

/** The server's codes, and those of failures on the device. */
export type FailureCode = Schemas['ErrorCode'] | 'network_unavailable' | 'storage_unavailable';

/** The serializable part of an `AppError`. */
export interface Failure {
  code: FailureCode;
  parameters: Schemas['ErrorRead']['parameters'];
}

export class AppError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly parameters: Failure['parameters'] = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

/** After these, the same request may succeed later, or may already have been applied. */
const RETRYABLE_CODES: readonly FailureCode[] = [
  'chat_in_progress',
  'internal_error',
  'model_unavailable',
  'network_unavailable',
  'rate_limited',
  'service_unavailable',
  'storage_unavailable',
  'unauthenticated',
];

export function toFailure(error: unknown): Failure {
  return error instanceof AppError
    ? { code: error.code, parameters: error.parameters }
    : { code: 'internal_error', parameters: {} };
}

export function isRetryable(failure: Failure): boolean {
  return RETRYABLE_CODES.includes(failure.code);
}
