import { AI_CONSENT_VERSION } from '@/api/generated/constants';
import type { Account, Collection } from '@/api/types';
import { computeMacroTargets } from '@/domain/profile/targets';
import type { RecordsById, RecordTables } from '@/domain/records';

import type { ServerCopy } from './serverCopy';
import type { Write } from '../writes/writes';

/** The state that screens read: the server copy with the pending writes applied. */
export interface LocalView {
  account: Account;
  records: RecordTables;
}

export function buildLocalView(copy: ServerCopy, writes: readonly Write[]): LocalView {
  return {
    account: writes.reduce(applyAccountWrite, copy.account),
    records: applyRecordWrites(copy.records, writes),
  };
}

/** Copies each changed table once, however many writes are queued for it. */
function applyRecordWrites(tables: RecordTables, writes: readonly Write[]): RecordTables {
  const changedTables: Partial<Record<Collection, RecordsById<Collection>>> = {};
  for (const { collection, record } of writes.filter((write) => write.kind === 'record')) {
    const table = (changedTables[collection] ??= { ...tables[collection] });
    table[record.id] = record;
  }
  return { ...tables, ...changedTables } as RecordTables;
}

/** A queued change of the day start applies from its version on, as it will on the server. */
function listDayStartChanges(
  account: Account,
  { changes, updatedAt }: Extract<Write, { kind: 'account' }>,
): Account['dayStartChanges'] {
  const hour = changes.dayStartHour ?? account.dayStartHour;
  if (hour === account.dayStartHour || !updatedAt) return account.dayStartChanges;
  return [...account.dayStartChanges, { since: updatedAt, hour }];
}

function applyAccountWrite(previous: Account, write: Write): Account {
  if (write.kind === 'record') return previous;
  const account = { ...previous, settingsUpdatedAt: write.updatedAt ?? previous.settingsUpdatedAt };
  switch (write.kind) {
    case 'account':
      return {
        ...account,
        ...write.changes,
        dayStartChanges: listDayStartChanges(previous, write),
      };
    case 'consent': {
      // A grant that an earlier release queued does not cover the current text.
      const { granted, version } = write.consent;
      return {
        ...account,
        hasAiConsent: granted && (version === AI_CONSENT_VERSION || account.hasAiConsent),
      };
    }
    case 'profile': {
      const {
        calorieTarget = account.targets.calorieTarget,
        waterTargetGlasses = account.targets.waterTargetGlasses,
        glassMl = account.targets.glassMl,
        proteinTargetG = account.targets.proteinTargetG,
        fatTargetG = account.targets.fatTargetG,
        ...profileChanges
      } = write.changes;
      const macroChoices = { calorieTarget, proteinTargetG, fatTargetG };
      return {
        ...account,
        targets: {
          ...macroChoices,
          ...computeMacroTargets(macroChoices),
          waterTargetGlasses,
          glassMl,
        },
        profile: account.profile && { ...account.profile, ...profileChanges },
      };
    }
  }
}
