import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EntryValue } from '@/components/entries/EntryValue';
import { openEntryForm } from '@/components/entries/openEntryForm';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { joinDetails, useEntrySummary } from '@/components/entries/useEntrySummary';
import { getEntryTime, type Entry } from '@/domain/entries';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import { useWrites } from '@/hooks/useWrites';

import { CardStatus } from './CardStatus';
import { RecordCardFrame } from './RecordCardFrame';

export function EntryCard({ entry }: { entry: Entry }) {
  const { collection, record } = entry;
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormat();
  const { saveRecord, deleteRecord } = useWrites();
  const today = useToday();
  const summary = useEntrySummary(entry);
  const { area, icon } = RECORD_APPEARANCES[collection];
  const timeText =
    record.localDate === today
      ? formatTime(getEntryTime(entry), record.timezone)
      : formatRelativeDate(record.localDate, today);
  const row = {
    area,
    icon,
    title: summary.title,
    subtitle: joinDetails([...summary.details, timeText]),
    accessory: <EntryValue value={summary.value} unit={summary.unit} />,
  };
  const textButton = { variant: 'text', tone: area } as const;
  const removeEntry = () => deleteRecord(collection, record);
  const editButton = (
    <Button {...textButton} label={t('common.edit')} onPress={() => openEntryForm(entry)} />
  );

  if (record.deletedAt) {
    return (
      <RecordCardFrame
        {...row}
        state="removed"
        status={<CardStatus icon="close-circle-outline" text={t('entries.removed')} />}
      >
        <Button
          {...textButton}
          label={t('entries.restore')}
          onPress={() => saveRecord(collection, record)}
        />
      </RecordCardFrame>
    );
  }
  if (record.isDraft) {
    return (
      <RecordCardFrame {...row} state="draft" status={<CardStatus text={t('entries.draft')} />}>
        <Button {...textButton} label={t('entries.dismiss')} onPress={removeEntry} />
        {editButton}
        <Button
          label={t('common.confirm')}
          tone={area}
          isCompact
          onPress={() => saveRecord(collection, { ...record, isDraft: false })}
        />
      </RecordCardFrame>
    );
  }
  return (
    <RecordCardFrame {...row} state="saved" status={<SavedStatus entry={entry} />}>
      {editButton}
      <Button {...textButton} label={t('common.undo')} onPress={removeEntry} />
    </RecordCardFrame>
  );
}

function SavedStatus({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { formatGrams } = useFormat();
  const syncState = useRecordSyncState(entry.record.id);
  if (syncState !== 'synced') {
    return <CardStatus icon="cloud-off-outline" text={t(`sync.states.${syncState}`)} />;
  }
  if (entry.collection !== 'meals') {
    return <CardStatus icon="check-circle" iconTone="success" text={t('entries.saved')} />;
  }
  const macros = {
    protein: formatGrams(entry.record.proteinG),
    carbs: formatGrams(entry.record.carbsG),
    fat: formatGrams(entry.record.fatG),
  };
  return <CardStatus text={t('entries.macros', macros)} />;
}
