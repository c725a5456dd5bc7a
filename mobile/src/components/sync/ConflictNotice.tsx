import { useTranslation } from 'react-i18next';

import { isLive } from '@/domain/records';
import { useRecord } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import type { QueueItem } from '@/sync/persistedQueue';
import { isDeletion, type RecordWrite, type Write } from '@/sync/writes/writes';

import { ConflictChoice } from './ConflictChoice';
import { useDescribeRecord } from './useDescribeRecord';

interface ConflictNoticeProps {
  item: QueueItem<Write>;
  write: RecordWrite;
}

/** Shows this device's version of a record beside the one that replaced it, and offers both. */
export function ConflictNotice({ item, write }: ConflictNoticeProps) {
  const { t } = useTranslation();
  const { repeatWrite } = useWrites();
  const describeRecord = useDescribeRecord();
  const current = useRecord(write.collection, write.record.id);
  const title = describeRecord(write.collection, write.record);

  function describeConflict(): string {
    if (isDeletion(write)) return t('sync.conflict.editedAfterDeletion');
    if (current && !isLive(current)) return t('sync.conflict.deleted');
    const summary = current ? describeRecord(write.collection, current) : title;
    return summary === title ? t('errors.write_conflict') : t('sync.conflict.edited', { summary });
  }

  return (
    <ConflictChoice
      item={item}
      title={title}
      message={describeConflict()}
      repeatLabel={t(isDeletion(write) ? 'sync.conflict.deleteAgain' : 'sync.conflict.useOwn')}
      onRepeat={() => repeatWrite(write)}
    />
  );
}
