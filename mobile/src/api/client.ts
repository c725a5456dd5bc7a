import createClient, { type Client } from 'openapi-fetch';

import { AppError } from './errors';
import type { paths } from './generated/schema';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
/** Longer than the server's lease on an AI use. */
const CHAT_TIMEOUT_MS = 150_000;
const MODEL_PATHS = ['/chat', '/label-readings', '/recap'];
/** An export or an import of several years is tens of megabytes. */
const TRANSFER_TIMEOUT_MS = 600_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request, init: RequestInit) => Promise<Response>;
  getToken?: () => string | null;
  onUnauthenticated?: (isAccountDeleted: boolean) => void;
}

function getTimeoutMs(request: Request): number {
  const changesImport = request.method !== 'GET' && request.url.includes('/imports');
  if (changesImport || request.url.endsWith('/account/export')) return TRANSFER_TIMEOUT_MS;
  const callsModel = MODEL_PATHS.some((path) => request.url.endsWith(path));
  return callsModel ? CHAT_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken?.();
    if (token === null) throw new Error('The session has ended, so the request was not sent.');
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const timeoutMs = getTimeoutMs(request);
    const response = await options.fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
    if (response.status === 401) options.onUnauthenticated?.(await hasDeletionCode(response));
    return response;
  }

  return createClient<paths>({ baseUrl: options.baseUrl, fetch: sendRequest });
}

async function hasDeletionCode(response: Response): Promise<boolean> {
  const body: unknown = await response
    .clone()
    .json()
    .catch(() => null);
  return isErrorBody(body) && body.code === 'account_deleted';
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Returns the body of a successful response, and throws an `AppError` for anything else. */
export async function readData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch(() => {
    throw new AppError('network_unavailable', 'The request got no readable response.');
  });
  if (response.ok) return data as Data;
  const retryAfterSeconds = Number(response.headers.get('Retry-After'));
  const parameters = retryAfterSeconds > 0 ? { retryAfterSeconds } : undefined;
  if (isErrorBody(error)) {
    throw new AppError(error.code, error.message, { ...error.parameters, ...parameters });
  }
  // The response is from a proxy or a captive portal, so the API has not rejected the request.
  const message = `HTTP ${response.status} had no API error body.`;
  throw new AppError('service_unavailable', message, parameters);
}

function isErrorBody(body: unknown): body is Schemas['ErrorRead'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'parameters' in body;
}
