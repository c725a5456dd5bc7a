import { isEqual } from 'date-fns/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordOf } from '@/api/types';
import type { EntryCollection } from '@/domain/collections';
import type { LocalDate } from '@/domain/dates';
import { getDiaryDate, moveToDiaryDate } from '@/domain/diary/diaryDate';
import { getEntryTime, type Entry } from '@/domain/entries/entries';
import type { RecordFields } from '@/domain/records';
import { useAccountSession } from '@/hooks/useAuth';
import { useDiaryZone } from '@/hooks/useClock';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';
import { closeSheet } from '@/stores/overlays';

import { useNewEntryFields } from './useNewEntry';
import { useOfferEndFast } from '../fasting/useOfferEndFast';

export interface EntryFormProps<C extends EntryCollection> {
  /** The entry to edit. Without it, the form creates one on `date`. */
  record?: RecordOf<C>;
  date?: LocalDate;
}

/** What every entry form does besides its own fields: identity, time, saving and deleting. */
export function useEntryEditor<C extends EntryCollection>(
  collection: C,
  { record, date }: EntryFormProps<C>,
) {
  const { t } = useTranslation();
  const { clock } = useAccountSession();
  const { haptics } = useServices();
  const writes = useWrites();
  const buildEntryFields = useNewEntryFields();
  const offerEndFast = useOfferEndFast();
  const [openedAt] = useState(() => clock.getTime());
  // The id is fixed when the form opens, so a double tap on Save writes one entry.
  const [newFields] = useState(() => buildEntryFields(openedAt));
  const { id, timezone, source } = record ?? newFields;
  const zone = useDiaryZone(timezone);
  const initialTime = record
    ? new Date(getEntryTime({ collection, record } as Entry))
    : moveToDiaryDate(openedAt, date ?? newFields.localDate, zone);

  return {
    collection,
    timezone,
    source,
    initialTime,

    /** Saving a draft's form confirms it. */
    buildSharedFields: (at: Date) => ({
      id,
      timezone,
      source,
      localDate: record && isEqual(at, initialTime) ? record.localDate : getDiaryDate(at, zone),
      isDraft: false,
    }),

    /** Returns whether the entry was saved. */
    async saveEntry(fields: RecordFields<C>, name: string): Promise<boolean> {
      const isSaved = record
        ? await writes.saveEdit(collection, record, fields)
        : await writes.createWithUndo(collection, fields, t('entries.added', { name }));
      if (!isSaved) return false;
      closeSheet();
      if (record) haptics.playSuccess();
      else if (collection === 'meals')
        void offerEndFast(getEntryTime({ collection, record: fields } as Entry));
      return true;
    },

    deleteEntry:
      record &&
      (async () => {
        if (await writes.deleteWithUndo(collection, record)) closeSheet();
      }),
  };
}
