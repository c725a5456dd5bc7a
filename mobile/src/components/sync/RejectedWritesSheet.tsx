import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import { isEntry } from '@/domain/entries';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useQueuedWrites } from '@/hooks/useSyncStatus';
import { closeSheet } from '@/stores/overlays';
import type { QueueItem } from '@/sync/persistedQueue';
import type { Write } from '@/sync/writes';

import { Button } from '../Button';
import { openEntryForm } from '../entries/openEntryForm';
import { Notice } from '../Notice';
import { SheetTitle } from '../overlays/SheetTitle';
import { Text } from '../Text';

export function RejectedWritesSheet() {
  const { t } = useTranslation();
  const writes = useQueuedWrites();
  const hasRejections = writes.some((item) => item.rejection);

  useEffect(() => {
    if (!hasRejections) closeSheet();
  }, [hasRejections]);

  return (
    <>
      <SheetTitle title={t('sync.states.rejected')} />
      <Text tone="textMuted">{t('sync.rejectedHelp')}</Text>
      {writes.map(
        (item) =>
          item.rejection && (
            <RejectedWrite key={item.sequence} item={item} rejection={item.rejection} />
          ),
      )}
    </>
  );
}

function RejectedWrite({ item, rejection }: { item: QueueItem<Write>; rejection: Failure }) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { replica } = useAccountSession();
  const write = item.payload;

  async function retryWrite(): Promise<void> {
    await replica.writeQueue.setRejection(item, null);
    await replica.synchronize();
  }

  return (
    <Notice
      icon="alert-circle-outline"
      area="workout"
      title={write.kind === 'record' ? t(`entries.types.${write.collection}`) : t('sync.settings')}
      message={formatFailure(rejection)}
    >
      <Button
        label={t('common.discard')}
        variant="text"
        tone="workout"
        onPress={() => replica.writeQueue.removeItem(item)}
      />
      <Button label={t('common.retry')} variant="text" tone="workout" onPress={retryWrite} />
      {write.kind === 'record' && isEntry(write) && (
        <Button
          label={t('common.edit')}
          tone="workout"
          isCompact
          onPress={() => openEntryForm(write)}
        />
      )}
    </Notice>
  );
}
