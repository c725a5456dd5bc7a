import { useTranslation } from 'react-i18next';

import { toFailure } from '@/api/errors';
import { AI_CONSENT_VERSION } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { hasChangedFields, isLive, type RecordFields } from '@/domain/records';
import { useServices } from '@/services/services';
import { askConfirmation, showToast } from '@/stores/overlays';
import { reportUnexpectedError } from '@/sync/errorReporting';
import { findRejectedWrite } from '@/sync/replica/conflicts';
import {
  type DeletableCollection,
  type EditableCollection,
  type SaveableCollection,
  type Write,
} from '@/sync/writes/writes';

import { useAccountSession } from './useAuth';
import { useFormat } from './useFormat';

/** A record that a form opened with. It has no `updatedAt` if it was not read from the replica. */
type OpenedRecord<C extends SaveableCollection> = RecordFields<C> & { updatedAt?: string };

/**
 * The one way in which screens change data. No function waits for the network. Each resolves to
 * true once the change is stored on the device, or shows the reason and resolves to false.
 */
export function useWrites() {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { crashReporter, haptics } = useServices();
  const { writer, replica } = useAccountSession();

  async function reportOutcome(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      haptics.playWarning();
      showToast({ message: formatFailure(toFailure(error)) });
      return false;
    }
  }

  function saveRecord<C extends SaveableCollection>(collection: C, fields: RecordFields<C>) {
    return reportOutcome(writer.saveRecord(collection, fields));
  }

  function deleteRecord<C extends DeletableCollection>(collection: C, fields: RecordFields<C>) {
    return reportOutcome(writer.deleteRecord(collection, fields));
  }

  function isRejected(recordId: string): boolean {
    return findRejectedWrite(replica.writeQueue.store.getState().items, recordId) !== undefined;
  }

  /** A rejected record is the exception: its untouched form still has something to send. */
  function isUntouched<C extends SaveableCollection>(
    original: RecordFields<C>,
    fields: RecordFields<C>,
  ): boolean {
    return !isRejected(fields.id) && !hasChangedFields(original, fields);
  }

  /** Asks only if the record has changed since its form opened with `original`. */
  async function confirmOverwrite(
    collection: SaveableCollection,
    original: { id: string; updatedAt?: string },
  ): Promise<boolean> {
    const current = replica.store.getState().records[collection][original.id];
    if (!current || !original.updatedAt || isRejected(original.id)) return true;
    if (Date.parse(current.updatedAt) <= Date.parse(original.updatedAt)) return true;
    return askConfirmation({
      title: t(isLive(current) ? 'sync.overwrite.editedTitle' : 'sync.overwrite.deletedTitle'),
      message: t('sync.overwrite.message'),
      confirmLabel: t('sync.conflict.useOwn'),
    });
  }

  function offerUndo(message: string, undo: () => Promise<boolean>): void {
    showToast({ message, action: { label: t('common.undo'), onPress: () => void undo() } });
  }

  return {
    saveRecord,
    deleteRecord,
    reportOutcome,
    offerUndo,
    isUntouched,
    confirmOverwrite,

    /** Saves a form that opened with `original`. An untouched form writes nothing. */
    async saveEdit<C extends SaveableCollection>(
      collection: C,
      original: OpenedRecord<C>,
      fields: RecordFields<C>,
    ) {
      if (isUntouched<C>(original, fields)) return true;
      return (await confirmOverwrite(collection, original)) && saveRecord(collection, fields);
    },

    repeatWrite: (write: Write) => reportOutcome(writer.repeatWrite(write)),

    async createWithUndo<C extends EditableCollection>(
      collection: C,
      fields: RecordFields<C>,
      message: string,
    ) {
      if (!(await saveRecord(collection, fields))) return false;
      haptics.playSuccess();
      offerUndo(message, () => deleteRecord(collection, fields));
      return true;
    },

    async deleteWithUndo<C extends EditableCollection>(collection: C, fields: RecordFields<C>) {
      if (!(await deleteRecord(collection, fields))) return false;
      haptics.playWarning();
      offerUndo(t('common.deleted'), () => saveRecord(collection, fields));
      return true;
    },

    updateAccount: (changes: Schemas['AccountPatch']) =>
      reportOutcome(replica.enqueueWrite({ kind: 'account', changes })),

    updateProfile: (changes: Schemas['ProfilePatch']) =>
      reportOutcome(replica.enqueueWrite({ kind: 'profile', changes })),

    setAiConsent: (granted: boolean) =>
      reportOutcome(
        replica.enqueueWrite({
          kind: 'consent',
          consent: { granted, version: AI_CONSENT_VERSION },
        }),
      ),
  };
}
