import { AppError } from '@/api/errors';

/** Settles as `call` does, or rejects after `timeoutMs`. The call itself continues. */
export function rejectAfterTimeout<Result>(
  call: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const message = `A platform service did not answer within ${timeoutMs} ms.`;
    const timer = setTimeout(() => reject(new AppError('service_unavailable', message)), timeoutMs);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
