import { useTranslation } from 'react-i18next';

import type { RecordOf, Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';
import type { EditableCollection } from '@/sync/writes';
import type { Tone } from '@/theme/theme';

import { getPreviousRecord, type CardState } from './cardState';

export interface CardActionsProps<C extends EditableCollection> {
  card: Schemas['MessageCard'];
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
  const saveRecord = () => writes.saveRecord(collection, record);

  async function deleteRecord() {
    if (await writes.deleteRecord(collection, record)) haptics.playWarning();
  }

  async function confirmDraft() {
    if (await writes.saveRecord(collection, { ...record, isDraft: false })) haptics.playSuccess();
  }

  async function revertChange() {
    if (await writes.saveRecord(collection, getPreviousRecord(card, record))) {
      writes.offerUndo(t('cards.reverted'), saveRecord);
    }
  }

  const textButton = { variant: 'text', tone } as const;
  const editButton = <Button {...textButton} label={t('common.edit')} onPress={props.onEdit} />;
  const revertButton = <Button {...textButton} label={t('cards.revert')} onPress={revertChange} />;

  switch (props.state) {
    case 'removed':
      return <Button {...textButton} label={t('entries.restore')} onPress={saveRecord} />;
    case 'deleteRequested':
      return (
        <>
          <Button {...textButton} tone="textMuted" label={t('cards.keep')} onPress={saveRecord} />
          <Button label={t('common.delete')} tone="danger" isCompact onPress={deleteRecord} />
        </>
      );
    case 'draft':
      return (
        <>
          {card.outcome === 'updated' ? (
            revertButton
          ) : (
            <Button {...textButton} label={t('entries.dismiss')} onPress={deleteRecord} />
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
    case 'saved':
      return (
        <>
          {editButton}
          <Button {...textButton} label={t('common.undo')} onPress={deleteRecord} />
        </>
      );
  }
}
