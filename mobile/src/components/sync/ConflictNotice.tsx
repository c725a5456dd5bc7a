import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isLive } from '@/domain/records';
import { useAccountSession } from '@/hooks/useAuth';
import { useRecord } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import type { QueueItem } from '@/sync/persistedQueue';
import { isDeletion, type RecordWrite, type Write } from '@/sync/writes';

import { useDescribeRecord } from './useDescribeRecord';

interface ConflictNoticeProps {
  item: QueueItem<Write>;
  write: RecordWrite;
}

/** Shows this device's version of a record beside the one that replaced it, and offers both. */
export function ConflictNotice({ item, write }: ConflictNoticeProps) {
  const { t } = useTranslation();
  const { replica } = useAccountSession();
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
    <Notice icon="cellphone-link" area="goal" title={title} message={describeConflict()}>
      <Button
        label={t('sync.conflict.keepOther')}
        variant="text"
        tone="goal"
        onPress={() => replica.writeQueue.removeItem(item)}
      />
      <Button
        label={t(isDeletion(write) ? 'sync.conflict.deleteAgain' : 'sync.conflict.useOwn')}
        tone="goal"
        isCompact
        onPress={() => repeatWrite(write)}
      />
    </Notice>
  );
}
