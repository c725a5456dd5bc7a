import { rejectAfterTimeout } from '../timeout';

export const STORE_TIMEOUT_MS = 15_000;
export const STORE_SHEET_TIMEOUT_MS = 120_000;

export function waitForStore<Result>(call: Promise<Result>): Promise<Result> {
  return rejectAfterTimeout(call, STORE_TIMEOUT_MS);
}

/** For a call that may show the store's sheet, which stays open and usable past the timeout. */
export function waitForStoreSheet<Result>(call: Promise<Result>): Promise<Result> {
  return rejectAfterTimeout(call, STORE_SHEET_TIMEOUT_MS);
}
