import type { CrashReporter } from '@/services/crashReporter';

import { reportUnexpectedError } from './errorReporting';

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that devices do not reconnect together after an outage. */
export function computeBackoffMs(failureCount: number): number {
  return Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}

export interface RetryLoop {
  /** Runs the task now, or once more after the current run. Never rejects. */
  trigger(): Promise<void>;
  /** Resolves when no run is in progress. */
  waitUntilIdle(): Promise<void>;
  stop(): void;
}

/**
 * Runs `task` serially, and again with backoff whenever it throws. Each distinct unexpected error
 * is reported once until a run succeeds.
 */
export function createRetryLoop(
  crashReporter: CrashReporter,
  task: () => Promise<void>,
): RetryLoop {
  let currentRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  const seenErrors = new Set<string>();

  async function runWhileRequested(): Promise<void> {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      try {
        await task();
        failureCount = 0;
        seenErrors.clear();
      } catch (error) {
        if (!seenErrors.has(String(error))) reportUnexpectedError(crashReporter, error);
        seenErrors.add(String(error));
        if (!isStopped) retryTimer = setTimeout(trigger, computeBackoffMs(failureCount++));
      }
    }
    currentRun = null;
  }

  async function trigger(): Promise<void> {
    if (isStopped) return;
    isRunRequested = true;
    currentRun ??= runWhileRequested();
    await currentRun;
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { trigger, stop, waitUntilIdle: () => currentRun ?? Promise.resolve() };
}
