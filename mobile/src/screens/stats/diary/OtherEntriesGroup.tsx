import { useTranslation } from 'react-i18next';

import { openCopySheet } from '@/components/copy/CopySheet';
import { EntryRow } from '@/components/entries/EntryRow';
import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import type { LocalDate } from '@/domain/dates';
import { isCopyable } from '@/domain/entries/copies';
import { listDayEntries } from '@/domain/entries/entries';
import { listEndedFasts } from '@/domain/fasting/fasting';
import { selectTrackedEntries } from '@/domain/profile/tracking';
import { useEntryLists, useRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

import { DiaryGroup } from './DiaryGroup';
import { FastEntryRow } from './FastEntryRow';

/** Returns the day's entries that are not meals, and the fasts that ended on it. */
export function useOtherEntries(date: LocalDate) {
  const tracking = useTracking();
  const lists = selectTrackedEntries(useEntryLists(), tracking);
  const entries = listDayEntries({ ...lists, meals: [] }, date);
  const fasts = listEndedFasts(useRecords('fasts')).filter(
    (fast) => tracking.fasting && fast.localDate === date,
  );
  return { entries, fasts };
}

export function OtherEntriesGroup({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { entries, fasts } = useOtherEntries(date);
  const copyableEntries = entries.filter(isCopyable);
  return (
    <DiaryGroup
      title={t('diary.otherEntries')}
      addLabel={t('common.add')}
      onAdd={() => openQuickAdd(date)}
      onCopy={
        copyableEntries.length > 0 ? () => openCopySheet({ entries: copyableEntries }) : undefined
      }
      rows={[
        ...entries.map((entry) => <EntryRow key={entry.record.id} entry={entry} />),
        ...fasts.map((fast) => <FastEntryRow key={fast.id} fast={fast} />),
      ]}
    />
  );
}
