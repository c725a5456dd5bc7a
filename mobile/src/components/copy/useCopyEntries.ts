import { useTranslation } from 'react-i18next';

import { resolveCopyTime, type CopyableEntry, type CopyDestination } from '@/domain/entries/copies';
import { getEntryTime } from '@/domain/entries/entries';
import { useAccountSession } from '@/hooks/useAuth';
import { useDiaryZone } from '@/hooks/useClock';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

import { useCopyText } from './useCopyText';
import { useNewEntryFields } from '../entries/useNewEntry';
import { useOfferEndFast } from '../fasting/useOfferEndFast';

/**
 * Returns a function that logs `sources` again with their stored values, under one Undo. It
 * resolves to the copies, or to an empty list if the device could not store all of them.
 */
export function useCopyEntries() {
  const { t } = useTranslation();
  const { clock } = useAccountSession();
  const { haptics } = useServices();
  const { saveRecord, deleteRecord, offerUndo } = useWrites();
  const { describeTitle } = useCopyText();
  const zone = useDiaryZone();
  const buildEntryFields = useNewEntryFields();
  const offerEndFast = useOfferEndFast();

  function buildCopy(source: CopyableEntry, { date, mealType }: CopyDestination): CopyableEntry {
    const time = resolveCopyTime(source, date, clock.getTime(), zone);
    const fields = buildEntryFields(time);
    if (source.collection !== 'meals') {
      const record = { ...source.record, ...fields, at: time.toISOString() };
      return { ...source, record } as CopyableEntry;
    }
    const record = {
      ...source.record,
      ...fields,
      eatenAt: time.toISOString(),
      mealType: mealType ?? source.record.mealType,
      photoId: null,
    };
    return { ...source, record };
  }

  async function deleteCopies(copies: CopyableEntry[]): Promise<boolean> {
    for (const { collection, record } of copies) {
      if (!(await deleteRecord(collection, record))) return false;
    }
    return true;
  }

  return async (sources: CopyableEntry[], destination: CopyDestination) => {
    const copies: CopyableEntry[] = [];
    for (const source of sources) {
      const copy = buildCopy(source, destination);
      if (!(await saveRecord(copy.collection, copy.record))) {
        await deleteCopies(copies);
        return [];
      }
      copies.push(copy);
    }
    haptics.playSuccess();
    offerUndo(t('entries.added', { name: describeTitle(copies) }), () => deleteCopies(copies));
    const lastMeal = copies.filter(({ collection }) => collection === 'meals').at(-1);
    if (lastMeal) void offerEndFast(getEntryTime(lastMeal));
    return copies;
  };
}
