import type { Schemas } from './types';

/** The server's codes, and the device's. `unexpected_error` is any error that is not an `AppError`. */
export type FailureCode =
  | Schemas['ErrorCode']
  | 'network_unavailable'
  | 'storage_unavailable'
  | 'unexpected_error'
  | 'write_conflict';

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
  'account_deleted',
  'chat_in_progress',
  'internal_error',
  'model_busy',
  'model_unavailable',
  'network_unavailable',
  'rate_limited',
  'request_timeout',
  'service_unavailable',
  'storage_unavailable',
  'unauthenticated',
];

export function toFailure(error: unknown): Failure {
  return error instanceof AppError
    ? { code: error.code, parameters: error.parameters }
    : { code: 'unexpected_error', parameters: {} };
}

export function isRetryable(failure: Failure): boolean {
  return RETRYABLE_CODES.includes(failure.code);
}

/** True if the server has rejected the request, so that repeating it gives the same `error`. */
export function isRejection(error: unknown): boolean {
  return error instanceof AppError && !isRetryable(error);
}
