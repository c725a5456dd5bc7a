import { useTranslation } from 'react-i18next';

import { useHealthSourceName } from '@/components/health/useHealthConnection';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { getEntryTime, type Entry } from '@/domain/entries/entries';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import { useWrites } from '@/hooks/useWrites';

import { EntryValue } from './EntryValue';
import { openEntryForm } from './openEntryForm';
import { getEntryIcon, RECORD_APPEARANCES } from './recordAppearances';
import { useEntrySummary } from './useEntrySummary';

/** A tap edits the entry, and a swipe offers to delete it. */
export function EntryRow({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { deleteWithUndo } = useWrites();
  const summary = useEntrySummary(entry);
  const sourceName = useHealthSourceName(entry.record.source);
  const syncState = useRecordSyncState(entry.record.id);
  return (
    <SwipeRow onDelete={() => deleteWithUndo(entry.collection, entry.record)}>
      <ListRow
        area={RECORD_APPEARANCES[entry.collection].area}
        icon={getEntryIcon(entry)}
        title={summary.title}
        subtitle={joinDetails([
          formatTime(getEntryTime(entry), entry.record.timezone),
          ...summary.details,
          sourceName,
          entry.record.isDraft && t('entries.draft'),
          syncState !== 'synced' && t(`sync.states.${syncState}`),
        ])}
        subtitleTone={syncState === 'rejected' ? 'danger' : 'textMuted'}
        accessory={<EntryValue value={summary.value} unit={summary.unit} />}
        onPress={() => openEntryForm(entry)}
      />
    </SwipeRow>
  );
}
