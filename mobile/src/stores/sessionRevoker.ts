import { createApiClient, readData } from '@/api/client';
import { isRetryable, toFailure } from '@/api/errors';
import type { Services } from '@/services/services';
import { createRetryLoop } from '@/sync/retryLoop';

/** Revokes signed-out sessions, and with them their push tokens, once the server is reachable. */
export interface SessionRevoker {
  /** Resolves once `token` is stored. It never waits for the network. */
  enqueueToken(token: string): Promise<void>;
  revokeQueuedSessions(): Promise<void>;
}

export function createSessionRevoker(services: Services): SessionRevoker {
  const { connectivity, crashReporter, tokenStorage, transport } = services;

  const loop = createRetryLoop(crashReporter, async () => {
    for (const token of await tokenStorage.getSignedOutTokens()) {
      await revokeSession(token);
      const tokens = await tokenStorage.getSignedOutTokens();
      await tokenStorage.saveSignedOutTokens(tokens.filter((other) => other !== token));
    }
  });

  async function revokeSession(token: string): Promise<void> {
    const api = createApiClient({ ...transport, getToken: () => token });
    try {
      await readData(api.POST('/auth/sign-out'));
    } catch (error) {
      const failure = toFailure(error);
      const hasSessionEnded = ['unauthenticated', 'account_deleted'].includes(failure.code);
      if (isRetryable(failure) && !hasSessionEnded) throw error;
    }
  }

  connectivity.subscribe((isOnline) => isOnline && void loop.trigger());

  return {
    revokeQueuedSessions: loop.trigger,
    async enqueueToken(token) {
      await tokenStorage.saveSignedOutTokens([...(await tokenStorage.getSignedOutTokens()), token]);
      void loop.trigger();
    },
  };
}
