import { createStore, type StoreApi } from 'zustand';

import { createApiClient, type ApiClient } from '@/api/client';
import type { Account, Schemas } from '@/api/types';
import { clearStorage } from '@/services/keyValueStorage';
import type { Services } from '@/services/services';
import { reportUnexpectedError } from '@/sync/errorReporting';
import { getDeviceStorage } from '@/sync/storageKeys';

import { openAccountSession, type AccountSession } from './accountSession';
import { deleteDraftPhoto } from './draftPhoto';
import { clearPreviousAccounts, discardPreviousQueues } from './previousAccounts';
import { createSessionRevoker } from './sessionRevoker';

const USER_ID_KEY = 'userId';

export interface AuthState {
  /** `expired` follows a 401: the user sees Welcome, but `session` keeps its data and queues. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'expired';
  session: AccountSession | null;
  /** True after the server reported the account as deleted, until the next sign-in. */
  isAccountDeleted: boolean;
  /** The number of unsent writes and messages that wait for another account's sign-in. */
  waitingItemCount: number;
  /** A client for the routes that need no session. */
  publicApi: ApiClient;
  restoreSession(): Promise<void>;
  completeSignIn(signIn: Schemas['SignInRead']): Promise<void>;
  /** Removes the account's data, and revokes the session as soon as the server is reachable. */
  signOut(): Promise<void>;
  discardWaitingItems(): Promise<void>;
}

export type AuthStore = StoreApi<AuthState>;

/** The order ensures that an interruption never pairs one account's token with another's queue. */
export async function storeCredentials(
  services: Services,
  signIn: Schemas['SignInRead'],
): Promise<void> {
  await services.tokenStorage.deleteToken();
  await getDeviceStorage(services.storage).setItem(USER_ID_KEY, signIn.account.id);
  await services.tokenStorage.saveToken(signIn.token);
}

export function createAuthStore(services: Services): AuthStore {
  const { tokenStorage, transport } = services;
  const deviceStorage = getDeviceStorage(services.storage);
  const revoker = createSessionRevoker(services);

  return createStore<AuthState>((set, get) => {
    async function openSession(userId: string, token: string | null, account?: Account) {
      const session = await openAccountSession(services, {
        userId,
        token,
        account,
        onUnauthenticated(isAccountDeleted) {
          if (isAccountDeleted) {
            set({ isAccountDeleted });
            void get().signOut();
          } else {
            set({ status: 'expired' });
            void tokenStorage.deleteToken();
          }
        },
      });
      set({ session, status: token ? 'signedIn' : 'expired', isAccountDeleted: false });
    }

    return {
      status: 'loading',
      session: null,
      isAccountDeleted: false,
      waitingItemCount: 0,
      publicApi: createApiClient(transport),

      async restoreSession() {
        void revoker.revokeQueuedSessions();
        try {
          // iOS keeps the token after an uninstall, so only the user id marks a signed-in device.
          const userId = await deviceStorage.getItem(USER_ID_KEY);
          set({ waitingItemCount: await clearPreviousAccounts(services, userId) });
          if (userId) return await openSession(userId, await tokenStorage.getToken());
        } catch (error) {
          // The stored account is unreadable. Signing in rebuilds it and reopens its queues.
          reportUnexpectedError(services.crashReporter, error);
        }
        set({ status: 'signedOut' });
      },

      async completeSignIn({ token, account }) {
        await get().session?.close();
        await storeCredentials(services, { token, account });
        set({ waitingItemCount: await clearPreviousAccounts(services, account.id) });
        await openSession(account.id, token, account);
      },

      async signOut() {
        const { session } = get();
        if (!session) return;
        const token = session.getToken();
        set({ status: 'signedOut', session: null });
        const { outbox } = session;
        // A file that cannot be deleted must not leave the device signed in.
        await Promise.allSettled([
          ...outbox.queue.store.getState().items.map(outbox.removeMessage),
          deleteDraftPhoto(services.photos, session.storage),
        ]);
        await session.close();
        await tokenStorage.deleteToken();
        await deviceStorage.removeItem(USER_ID_KEY);
        await clearStorage(session.storage);
        if (token) await revoker.enqueueToken(token);
      },

      async discardWaitingItems() {
        set({ waitingItemCount: 0 });
        await discardPreviousQueues(services, get().session?.userId ?? null);
      },
    };
  });
}
