import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_YEAR } from '@/api/generated/constants';
import type { RecordOf } from '@/api/types';
import type { LocalDate } from '@/domain/dates';
import { deriveDailyId, isLive, type RecordFields } from '@/domain/records';
import { useAccount } from '@/hooks/useAccount';
import { useCollectionToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { useRejectedRecord } from '@/hooks/useRejectedRecord';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';
import type { EditableCollection } from '@/sync/writes/writes';

/** The `updatedAt` of a date without a record: any stored version is newer. */
const MISSING_RECORD_VERSION = new Date(0).toISOString();

interface DailyEditorOptions {
  /** Defaults to today. */
  initialDate?: LocalDate;
  earliestDate?: LocalDate;
  /** The first argument of `deriveDailyId`. Defaults to the user's id. */
  ownerId?: string;
}

export interface DailyEditor<C extends EditableCollection> {
  collection: C;
  today: LocalDate;
  date: LocalDate;
  setDate(date: LocalDate): void;
  dateError: string | undefined;
  /** The id of the record of `date`, whether or not it exists. */
  id: string;
  record: RecordOf<C> | undefined;
  /** True after an attempt to save an empty form for a date without a record. */
  wasSavedEmpty: boolean;
  /** Closes the sheet on success. Null represents an empty form, which deletes `record`. */
  saveFields(fields: RecordFields<C> | null): Promise<boolean>;
}

/** Edits the one record of a date. Picking another date switches to that date's record. */
export function useDailyEditor<C extends EditableCollection>(
  collection: C,
  { initialDate, earliestDate = `${MIN_YEAR}-01-01`, ownerId }: DailyEditorOptions,
): DailyEditor<C> {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const writes = useWrites();
  const today = useCollectionToday(collection);
  const userId = useAccount((account) => account.id);
  const [date, setDate] = useState(initialDate ?? today);
  const [wasSavedEmpty, setWasSavedEmpty] = useState(false);
  const id = deriveDailyId(ownerId ?? userId, collection, date);
  const storedRecord = useRecord(collection, id);
  const record =
    useRejectedRecord<C>(id) ?? (storedRecord && isLive(storedRecord) ? storedRecord : undefined);
  const openedVersion = useOpenedVersion(id, storedRecord?.updatedAt);
  const confirmOverwrite = () => writes.confirmOverwrite(collection, openedVersion);

  function getDateError(): string | undefined {
    if (date > today) return t('cycle.form.futureDate');
    if (date >= earliestDate) return undefined;
    return t('validation.beforeDate', { date: formatDate(earliestDate, { dateStyle: 'medium' }) });
  }

  async function writeFields(fields: RecordFields<C> | null): Promise<boolean> {
    setWasSavedEmpty(!record && !fields);
    if (!fields) {
      if (!record || !(await confirmOverwrite())) return false;
      return writes.deleteWithUndo(collection, record);
    }
    if (record && writes.isUntouched<C>(record, fields)) return true;
    if (!(await confirmOverwrite())) return false;
    if (record) return writes.saveRecord(collection, fields);
    const name = t(`entries.types.${collection}`);
    return writes.createWithUndo(collection, fields, t('entries.added', { name }));
  }

  const dateError = getDateError();

  async function saveFields(fields: RecordFields<C> | null): Promise<boolean> {
    const isSaved = dateError === undefined && (await writeFields(fields));
    if (isSaved) closeSheet();
    return isSaved;
  }

  return { collection, today, date, setDate, dateError, id, record, wasSavedEmpty, saveFields };
}

/** Returns the `updatedAt` that the record had when the form first showed `id`. */
function useOpenedVersion(id: string, updatedAt = MISSING_RECORD_VERSION) {
  const [openedVersion, setOpenedVersion] = useState({ id, updatedAt });
  if (openedVersion.id !== id) setOpenedVersion({ id, updatedAt });
  return openedVersion;
}
