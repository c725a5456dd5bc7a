import type { Account } from '@/api/types';
import type { RecordTables } from '@/domain/records';

import type { ServerCopy } from './serverCopy';
import type { Write } from './writes';

/** What screens show: the server's state with the queued writes applied on top. */
export interface LocalView {
  account: Account;
  records: RecordTables;
}

export function buildLocalView(copy: ServerCopy, writes: readonly Write[]): LocalView {
  return {
    account: writes.reduce(applyAccountWrite, copy.account),
    records: writes.reduce(applyRecordWrite, copy.records),
  };
}

function applyRecordWrite(tables: RecordTables, write: Write): RecordTables {
  if (write.kind !== 'record') return tables;
  const { collection, record } = write;
  return { ...tables, [collection]: { ...tables[collection], [record.id]: record } };
}

export function applyAccountWrite(account: Account, write: Write): Account {
  switch (write.kind) {
    case 'record':
      return account;
    case 'account':
      return { ...account, ...write.changes };
    case 'consent':
      return { ...account, hasAiConsent: write.consent.granted };
    case 'profile': {
      const {
        calorieTarget = account.targets.calorieTarget,
        waterTargetGlasses = account.targets.waterTargetGlasses,
        glassMl = account.targets.glassMl,
        ...profileChanges
      } = write.changes;
      return {
        ...account,
        targets: { ...account.targets, calorieTarget, waterTargetGlasses, glassMl },
        profile: account.profile && { ...account.profile, ...profileChanges },
      };
    }
  }
}
