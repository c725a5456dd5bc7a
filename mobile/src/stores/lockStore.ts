import { createStore } from 'zustand';

import type { AuthenticationResult } from '@/services/auth/biometrics';
import type { Services } from '@/services/services';
import { isAndroidDialogOpen } from '@/services/systemDialog';

/** The user can leave the app from a system dialog, which Android does not report. */
const SYSTEM_DIALOG_TIMEOUT_MS = 60_000;

/** Has an effect only while the `isLockEnabled` preference is on. */
interface LockState {
  /** `locked` prompts as soon as the app is visible; `rejected` prompts only after a user action. */
  status: 'locked' | 'prompting' | 'rejected' | 'unlocked';
  handleBackground(): void;
  handleForeground(): void;
  unlockApp(promptMessage: string): Promise<AuthenticationResult>;
}

export function createLockStore({ biometrics, clock }: Services) {
  let lockDeadlineMs = Infinity;

  return createStore<LockState>((set, get) => ({
    status: 'locked',

    handleBackground() {
      // Android's passcode prompt itself moves the app to the background.
      if (get().status === 'prompting') return;
      if (!isAndroidDialogOpen()) return set({ status: 'locked' });
      lockDeadlineMs = clock.getTime().getTime() + SYSTEM_DIALOG_TIMEOUT_MS;
    },

    handleForeground() {
      if (clock.getTime().getTime() > lockDeadlineMs) set({ status: 'locked' });
      lockDeadlineMs = Infinity;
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
