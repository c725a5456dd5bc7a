import { expect } from '@playwright/test';

import { AI_CONSENT_VERSION } from '@/api/generated/constants';
import type { Account } from '@/api/types';

import { ACCOUNT_CHOICES, PROFILE_CHOICES } from './settings';
import type { Workload } from './simulation';

/** Picks a value for a third of the settings, so that concurrent changes overlap in part. */
function pickChanges(choices: Record<string, unknown[]>, seed: number, stepIndex: number) {
  const entries = Object.entries(choices)
    .filter((_, index) => (seed + index) % 3 === 0)
    .map(([name, values]) => [name, values[stepIndex % values.length]]);
  return Object.fromEntries(entries);
}

function listSettings(account: Account) {
  return { ...account, ...account.profile, ...account.targets };
}

/** Both devices change the account, the profile and the consent. */
export function createSettingsWorkload(): Workload {
  const lastChoices: Record<string, unknown> = {};

  return {
    async runStep({ replica }, { action, targetIndex }, stepIndex) {
      if (action === 'save') {
        const accountChanges = pickChanges(ACCOUNT_CHOICES, targetIndex, stepIndex);
        const profileChanges = pickChanges(PROFILE_CHOICES, targetIndex, stepIndex);
        await replica.enqueueWrite({ kind: 'account', changes: accountChanges });
        await replica.enqueueWrite({ kind: 'profile', changes: profileChanges });
        Object.assign(lastChoices, accountChanges, profileChanges);
      } else {
        const consent = { granted: targetIndex % 2 === 0, version: AI_CONSENT_VERSION };
        await replica.enqueueWrite({ kind: 'consent', consent });
        lastChoices.hasAiConsent = consent.granted;
      }
    },

    checkResult(devices, server) {
      const accounts = devices.map(({ replica }) => replica.store.getState().account);
      for (const account of [server.account, ...accounts]) {
        expect(listSettings(account)).toMatchObject(lastChoices);
      }
    },
  };
}
