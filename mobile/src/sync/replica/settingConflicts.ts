import isDeepEqual from 'fast-deep-equal';

import type { Account } from '@/api/types';

import type { RecordWrite, Write } from '../writes/writes';

export type SettingsWrite = Exclude<Write, RecordWrite>;

/** The device sets these by itself, so the user has no choice to lose. */
const AUTOMATIC_SETTINGS = ['timezone', 'region'];

interface LostSetting {
  name: string;
  ownValue: unknown;
  storedValue: unknown;
}

/** Returns the settings of `write` that a later choice in `account` has replaced. */
export function listLostSettings(write: SettingsWrite, account: Account): LostSetting[] {
  const { settingsUpdatedAt } = account;
  if (!write.updatedAt || !settingsUpdatedAt) return [];
  if (Date.parse(settingsUpdatedAt) <= Date.parse(write.updatedAt)) return [];
  const chosen = write.kind === 'consent' ? { hasAiConsent: write.consent.granted } : write.changes;
  const stored: Record<string, unknown> = { ...account, ...account.profile, ...account.targets };
  return Object.entries(chosen)
    .filter(
      ([name, value]) => !AUTOMATIC_SETTINGS.includes(name) && !isDeepEqual(value, stored[name]),
    )
    .map(([name, ownValue]) => ({ name, ownValue, storedValue: stored[name] }));
}
