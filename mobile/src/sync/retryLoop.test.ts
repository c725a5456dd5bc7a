import { AppError } from '@/api/errors';
import { FakeCrashReporter } from '@dev/fakes/crashReporter';

import { createRetryLoop } from './retryLoop';

const UNEXPECTED_ERROR = new TypeError('undefined is not a function');

/** Runs a loop once for each of `outcomes`, where null is a success, and returns its reports. */
async function listReportedErrors(outcomes: (Error | null)[]) {
  const crashReporter = new FakeCrashReporter();
  const task = jest.fn();
  const loop = createRetryLoop(crashReporter, task);
  for (const error of outcomes) {
    if (error) task.mockRejectedValueOnce(error);
    await loop.trigger();
  }
  loop.stop();
  return crashReporter.reportedErrors;
}

test('an AppError is not reported', async () => {
  const error = new AppError('network_unavailable', 'The request got no readable response.');

  expect(await listReportedErrors([error])).toEqual([]);
});

test('an unexpected error that repeats is reported once', async () => {
  const outcomes = [UNEXPECTED_ERROR, UNEXPECTED_ERROR];

  expect(await listReportedErrors(outcomes)).toEqual([UNEXPECTED_ERROR]);
});

test('an unexpected error is reported again after a success', async () => {
  const outcomes = [UNEXPECTED_ERROR, null, UNEXPECTED_ERROR];

  expect(await listReportedErrors(outcomes)).toHaveLength(2);
});
