import type { RecordOf } from '@/api/types';
import { joinDetails } from '@/domain/text';
import { useRecordTables } from '@/hooks/useRecords';
import type { WritableCollection } from '@/sync/writes/writes';

import type { FormCollection } from '../entries/recordAppearances';
import { hasForm, RECORD_TYPES } from '../entries/recordTypes';
import { useSummaryContext } from '../entries/useSummaryContext';

const PARENT_COLLECTIONS = ['promises', 'goals'] as const;

type WritableRecord = RecordOf<WritableCollection>;

/** Returns a function that builds a title which identifies a record outside its own screen. */
export function useDescribeRecord(): (
  collection: WritableCollection,
  record: WritableRecord,
) => string {
  const context = useSummaryContext();
  const { promises, goals } = useRecordTables(PARENT_COLLECTIONS);
  const { t, format, today } = context;

  function describeFormRecord<C extends FormCollection>(collection: C, record: RecordOf<C>) {
    return RECORD_TYPES[collection].describe(record, context);
  }

  function findTitle(record: WritableRecord): string | undefined {
    if ('title' in record) return record.title;
    if ('barcode' in record) return record.name;
    if ('fact' in record) return record.fact;
    if ('promiseId' in record) return promises[record.promiseId]?.title;
    return 'goalId' in record ? goals[record.goalId]?.title : undefined;
  }

  return (collection, record) =>
    joinDetails(
      hasForm(collection)
        ? describeFormRecord(collection, record as RecordOf<FormCollection>)
        : [
            t(`entries.types.${collection}`),
            findTitle(record),
            'date' in record && format.formatRelativeDate(record.date, today),
          ],
    );
}
