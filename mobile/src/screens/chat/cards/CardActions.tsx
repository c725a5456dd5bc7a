import { useTranslation } from 'react-i18next';

import type { RecordOf } from '@/api/types';
import { Button } from '@/components/ui/Button';
import type { RecordCardData } from '@/domain/chat/cards';
import { canRevert, revertChange, type CardState } from '@/domain/chat/cardState';
import type { RecordsById } from '@/domain/records';
import { useRecordTables } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';
import type { EditableCollection } from '@/sync/writes/writes';
import type { Tone } from '@/theme/theme';

export interface CardActionsProps<C extends EditableCollection> {
  card: RecordCardData;
  collection: C;
  record: RecordOf<C>;
  onEdit(): void;
}

export function CardActions<C extends EditableCollection>(
  props: CardActionsProps<C> & { state: CardState; tone: Tone },
) {
  const { card, collection, record, tone } = props;
  const { t } = useTranslation();
  const writes = useWrites();
  const { haptics } = useServices();
  const table: RecordsById<C> = useRecordTables([collection])[collection];
  const additionalRecords = (card.additionalRecordIds ?? []).flatMap((id) => table[id] ?? []);
  const saveRecord = () => writes.saveRecord(collection, record);

  async function deleteRecords() {
    const records = [record, ...additionalRecords];
    const results = await Promise.all(records.map((item) => writes.deleteRecord(collection, item)));
    if (results.every(Boolean)) haptics.playWarning();
  }

  function restoreRecords() {
    const records = [record, ...additionalRecords];
    return Promise.all(records.map((item) => writes.saveRecord(collection, item)));
  }

  async function confirmDraft() {
    if (await writes.saveRecord(collection, { ...record, isDraft: false })) haptics.playSuccess();
  }

  async function revertRecord() {
    if (await writes.saveRecord(collection, revertChange(card, record))) {
      writes.offerUndo(t('cards.reverted'), saveRecord);
    }
  }

  const textButton = { variant: 'text', tone } as const;
  const editButton = <Button {...textButton} label={t('common.edit')} onPress={props.onEdit} />;
  const revertButton = <Button {...textButton} label={t('cards.revert')} onPress={revertRecord} />;

  switch (props.state) {
    case 'removed':
      return <Button {...textButton} label={t('entries.restore')} onPress={restoreRecords} />;
    case 'deleteRequested':
      return (
        <>
          <Button {...textButton} tone="textMuted" label={t('cards.keep')} onPress={saveRecord} />
          <Button label={t('common.delete')} tone="danger" isCompact onPress={deleteRecords} />
        </>
      );
    case 'draft':
      return (
        <>
          {canRevert(card, record) ? (
            revertButton
          ) : (
            <Button {...textButton} label={t('entries.dismiss')} onPress={deleteRecords} />
          )}
          {editButton}
          <Button label={t('common.confirm')} tone={tone} isCompact onPress={confirmDraft} />
        </>
      );
    case 'updated':
      return (
        <>
          {editButton}
          {revertButton}
        </>
      );
    case 'settled':
      return editButton;
    case 'saved':
      return (
        <>
          {editButton}
          <Button {...textButton} label={t('common.undo')} onPress={deleteRecords} />
        </>
      );
  }
}
