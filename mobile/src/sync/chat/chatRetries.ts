import { isRetryable, type Failure, type FailureCode } from '@/api/errors';

export const MAX_FAILED_ATTEMPTS = 8;
/** Later messages wait for one retry, because they may refer to the failed one. */
const ORDERED_ATTEMPT_COUNT = 2;
const MAX_RETRY_AFTER_SECONDS = 300;

/** These say nothing about the message, and cause no model call, so they are not attempts. */
const WAITING_CODES: readonly FailureCode[] = [
  'chat_in_progress',
  'model_busy',
  'network_unavailable',
  'unauthenticated',
];

export interface PendingRetry {
  failure: Failure;
  failedAttemptCount: number;
}

/** Returns undefined if the message must not be sent again without the user. */
export function planRetry(
  previousRetry: PendingRetry | undefined,
  failure: Failure,
): PendingRetry | undefined {
  const increment = WAITING_CODES.includes(failure.code) ? 0 : 1;
  const failedAttemptCount = (previousRetry?.failedAttemptCount ?? 0) + increment;
  const mayRetry = isRetryable(failure) && failedAttemptCount < MAX_FAILED_ATTEMPTS;
  return mayRetry ? { failure, failedAttemptCount } : undefined;
}

export function isBlockingQueue(retry: PendingRetry): boolean {
  return retry.failedAttemptCount < ORDERED_ATTEMPT_COUNT;
}

/** Returns the server's `Retry-After` plus jitter, or 0 if it named none. */
export function getRetryAfterMs({ failure }: PendingRetry): number {
  const seconds = Number(failure.parameters.retryAfterSeconds ?? 0);
  return Math.min(seconds, MAX_RETRY_AFTER_SECONDS) * 1000 * (1 + Math.random() / 2);
}
