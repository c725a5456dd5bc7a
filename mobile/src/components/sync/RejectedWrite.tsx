import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import type { RecordOf } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { SavedFood } from '@/domain/entries/savedFoods';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';
import type { QueueItem } from '@/sync/persistedQueue';
import type { Write } from '@/sync/writes/writes';

import { ConflictNotice } from './ConflictNotice';
import { SettingConflictNotice } from './SettingConflictNotice';
import { useDescribeRecord } from './useDescribeRecord';
import { openSavedFoodForm } from '../entries/meal/openMealForm';
import type { FormCollection } from '../entries/recordAppearances';
import { hasForm, RECORD_TYPES } from '../entries/recordTypes';

interface RejectedWriteProps {
  item: QueueItem<Write>;
  rejection: Failure;
}

/** Names the record that the server rejected, and opens its form if it has one. */
export function RejectedWrite({ item, rejection }: RejectedWriteProps) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { replica } = useAccountSession();
  const { repeatWrite } = useWrites();
  const describeRecord = useDescribeRecord();
  const write = item.payload;
  const isRecord = write.kind === 'record';

  if (rejection.code === 'write_conflict') {
    return isRecord ? (
      <ConflictNotice item={item} write={write} />
    ) : (
      <SettingConflictNotice item={item} write={write} />
    );
  }
  const openForm = findFormOpener(write);
  return (
    <Notice
      icon="alert-circle-outline"
      area="danger"
      title={isRecord ? describeRecord(write.collection, write.record) : t('sync.settings')}
      message={formatFailure(rejection)}
    >
      <Button
        label={t('common.discard')}
        variant="text"
        tone="workout"
        onPress={() => replica.writeQueue.removeItem(item)}
      />
      <Button
        label={t('common.retry')}
        variant="text"
        tone="workout"
        onPress={() => repeatWrite(write)}
      />
      {openForm && <Button label={t('common.edit')} tone="workout" isCompact onPress={openForm} />}
    </Notice>
  );
}

function findFormOpener(write: Write): (() => void) | null {
  if (write.kind !== 'record') return null;
  if (write.collection === 'savedFoods') return () => openSavedFoodForm(write.record as SavedFood);
  if (!hasForm(write.collection)) return null;
  const { collection } = write;
  return () => openRecordForm(collection, write.record as RecordOf<FormCollection>);
}

function openRecordForm<C extends FormCollection>(collection: C, record: RecordOf<C>): void {
  RECORD_TYPES[collection].openForm({ record });
}
