import type { Schemas, Tier } from '@/api/types';
import type { DeviceSettings } from '@/services/device';

export interface DevLogin extends Partial<DeviceSettings> {
  email: string;
  tier?: Tier;
  isOnboarded?: boolean;
  hasAiConsent?: boolean;
  hasHistory?: boolean;
}

/** A client for the routes in backend/dev, which the OpenAPI file does not describe. */
export function createDevApi(apiUrl: string) {
  async function requestJson<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${apiUrl}/dev${path}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} /dev${path} failed: ${await response.text()}`);
    return (await response.json()) as Result;
  }

  return {
    requestJson,
    createSession: (login: DevLogin) =>
      requestJson<Schemas['SignInRead']>('POST', '/sessions', login),
    listSignInCodes: () => requestJson<Record<string, string>>('GET', '/sign-in-codes'),
    getClock: () => requestJson<{ now: string }>('GET', '/clock'),
    /** Null returns the server to system time. */
    setClock: (now: string | null) => requestJson<{ now: string }>('PUT', '/clock', { now }),
  };
}
