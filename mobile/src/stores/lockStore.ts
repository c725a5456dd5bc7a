import { createStore } from 'zustand';

import type { AuthenticationResult } from '@/services/biometrics';
import type { Services } from '@/services/services';

/** Has an effect only while the `isLockEnabled` preference is on. */
interface LockState {
  /** `locked` prompts as soon as the app is visible; `rejected` waits for the user to ask. */
  status: 'locked' | 'prompting' | 'rejected' | 'unlocked';
  lockApp(): void;
  unlockApp(promptMessage: string): Promise<AuthenticationResult>;
}

export function createLockStore({ biometrics }: Services) {
  return createStore<LockState>((set, get) => ({
    status: 'locked',

    lockApp() {
      // Android's passcode prompt itself moves the app to the background.
      if (get().status !== 'prompting') set({ status: 'locked' });
    },

    async unlockApp(promptMessage) {
      set({ status: 'prompting' });
      const result = await biometrics.authenticateUser(promptMessage);
      // `unavailable` unlocks: the owner has removed the passcode, so no prompt could succeed.
      set({ status: result === 'rejected' ? 'rejected' : 'unlocked' });
      return result;
    },
  }));
}
