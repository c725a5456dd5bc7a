import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import type { RecordOf } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { joinDetails } from '@/domain/text';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import type { QueueItem } from '@/sync/persistedQueue';
import type { Write } from '@/sync/writes';

import type { FormCollection } from '../entries/recordAppearances';
import { hasForm, RECORD_TYPES } from '../entries/recordTypes';
import { useSummaryContext } from '../entries/useSummaryContext';

interface RejectedWriteProps {
  item: QueueItem<Write>;
  rejection: Failure;
}

/** Names the record that the server rejected, and opens its form if it has one. */
export function RejectedWrite(props: RejectedWriteProps) {
  const { t } = useTranslation();
  const write = props.item.payload;
  if (write.kind !== 'record') {
    return <RejectionNotice {...props} titleParts={[t('sync.settings')]} />;
  }
  if (!hasForm(write.collection)) {
    return <RejectionNotice {...props} titleParts={[t(`entries.types.${write.collection}`)]} />;
  }
  const record = write.record as RecordOf<FormCollection>;
  return <RejectedRecord {...props} collection={write.collection} record={record} />;
}

function RejectedRecord<C extends FormCollection>({
  collection,
  record,
  ...props
}: RejectedWriteProps & { collection: C; record: RecordOf<C> }) {
  const { describe, openForm } = RECORD_TYPES[collection];
  const titleParts = describe(record, useSummaryContext());
  return <RejectionNotice {...props} titleParts={titleParts} onEdit={() => openForm({ record })} />;
}

function RejectionNotice({
  item,
  rejection,
  titleParts,
  onEdit,
}: RejectedWriteProps & { titleParts: string[]; onEdit?(): void }) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { replica } = useAccountSession();

  async function retryWrite(): Promise<void> {
    await replica.writeQueue.setRejection(item, null);
    await replica.synchronize();
  }

  return (
    <Notice
      icon="alert-circle-outline"
      area="danger"
      title={joinDetails(titleParts)}
      message={formatFailure(rejection)}
    >
      <Button
        label={t('common.discard')}
        variant="text"
        tone="workout"
        onPress={() => replica.writeQueue.removeItem(item)}
      />
      <Button label={t('common.retry')} variant="text" tone="workout" onPress={retryWrite} />
      {onEdit && <Button label={t('common.edit')} tone="workout" isCompact onPress={onEdit} />}
    </Notice>
  );
}
